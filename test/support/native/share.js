import {NativeModules} from 'react-native';
import {readFileUri} from './fileSystem';
import {createNativeState} from './state';

/** `sharedFiles` holds `{fileName, text, type}`. */
export const nativeShare = createNativeState(() => ({
  sharedFiles: [],
  shouldCancel: false,
}));

NativeModules.RNShare = {
  getConstants: () => ({}),

  isBase64File: async url => url.startsWith('data:'),

  // The library passes `url` on Android and `urls` on iOS.
  open: async ({url, urls = [url], type}) => {
    if (nativeShare.shouldCancel) {
      return {success: false, message: 'CANCELED'};
    }
    nativeShare.sharedFiles.push({...readFileUri(urls[0]), type});
    return {success: true, message: 'OK'};
  },
};
