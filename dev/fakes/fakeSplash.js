export const createFakeSplash = () => {
  const fake = {
    isVisible: true,
    hide: async () => {
      fake.isVisible = false;
    },
  };
  return fake;
};
