import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

export const createHapticService = () => ({
  triggerImpact: () => trigger(HapticFeedbackTypes.impactMedium),
});
