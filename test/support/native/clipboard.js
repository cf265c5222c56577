import {NativeModules, Platform} from 'react-native';
import {createNativeState} from './state';

/** A null `text` is a non-text item, such as an image. */
export const nativeClipboard = createNativeState(() => ({text: ''}));

NativeModules.RNCClipboard = {
  getString: async () =>
    nativeClipboard.text ?? Platform.select({android: 'null', ios: ''}),
  setString: text => {
    nativeClipboard.text = text;
  },
  addListener: () => {},
  removeListeners: () => {},
};
