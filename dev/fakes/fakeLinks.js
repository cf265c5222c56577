/** `shouldFail` simulates a phone with no app to handle the request. */
export const createFakeLinks = () => {
  const fake = {
    openedUrls: [],
    settingsOpenCount: 0,
    shouldFail: false,

    openUrl: async url => {
      if (fake.shouldFail) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      fake.openedUrls.push(url);
    },

    openSettings: async () => {
      if (fake.shouldFail) {
        throw new Error('Unable to open app settings');
      }
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
};
