export const createClockService = () => ({getNow: () => new Date()});
