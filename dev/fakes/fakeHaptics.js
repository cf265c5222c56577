export const createFakeHaptics = () => {
  const fake = {
    impactCount: 0,
    triggerImpact: () => {
      fake.impactCount += 1;
    },
  };
  return fake;
};
