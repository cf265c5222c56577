import {Linking} from 'react-native';

export const createLinkService = () => ({
  // openURL rejects when no app handles `url`. canOpenURL is not used, because
  // it works only for schemes declared in the native manifests.
  openUrl: async url => {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
});
