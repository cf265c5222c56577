import {NativeModules, Platform} from 'react-native';
import {createNativeError, createNativeState} from './state';

// The Jest preset replaces Linking's JavaScript with stubs.
jest.unmock('react-native/Libraries/Linking/Linking');

export const nativeLinking = createNativeState(() => ({
  handledSchemes: ['http', 'https', 'mailto', 'sms', 'tel'],
  openedUrls: [],
  settingsOpenCount: 0,
}));

const MODULE_NAME = Platform.select({
  android: 'IntentAndroid',
  ios: 'LinkingManager',
});

NativeModules[MODULE_NAME] = {
  openURL: async url => {
    const [scheme] = url.split(':');
    if (!nativeLinking.handledSchemes.includes(scheme)) {
      throw createNativeError('EUNSPECIFIED', `Unable to open URL: ${url}`);
    }
    nativeLinking.openedUrls.push(url);
    return true;
  },
  openSettings: async () => {
    nativeLinking.settingsOpenCount += 1;
  },
  getInitialURL: async () => null,
  addListener: () => {},
  removeListeners: () => {},
};
