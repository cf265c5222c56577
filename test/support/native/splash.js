import {NativeModules} from 'react-native';
import {createNativeState} from './state';

export const nativeSplash = createNativeState(() => ({isVisible: true}));

NativeModules.RNBootSplash = {
  hide: async () => {
    nativeSplash.isVisible = false;
  },
};
