import {NativeModules} from 'react-native';
import {createNativeState} from './state';

export const nativeHaptics = createNativeState(() => ({triggeredTypes: []}));

NativeModules.RNHapticFeedback = {
  trigger: type => {
    nativeHaptics.triggeredTypes.push(type);
  },
};
