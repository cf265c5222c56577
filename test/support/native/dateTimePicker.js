import {NativeModules} from 'react-native';
import {createNativeError, createNativeState} from './state';

/**
 * The Android dialogs; the iOS picker is a view. While one is open, `dialog` is
 * `{mode, options, confirm(date), cancel()}`.
 */
export const nativeDateTimePicker = createNativeState(() => ({
  dialog: null,
  shouldFail: false,
}));

const createPickerModule = mode => ({
  open: options =>
    new Promise(resolve => {
      if (nativeDateTimePicker.shouldFail) {
        throw createNativeError('E_NO_ACTIVITY', 'Not attached to an Activity');
      }
      const closeDialog = result => {
        nativeDateTimePicker.dialog = null;
        resolve(result);
      };
      nativeDateTimePicker.dialog = {
        mode,
        options,
        confirm: date =>
          closeDialog({action: `${mode}SetAction`, timestamp: date.getTime()}),
        cancel: () => closeDialog({action: 'dismissedAction'}),
      };
    }),

  dismiss: async () => {
    const isOpen = nativeDateTimePicker.dialog?.mode === mode;
    if (isOpen) {
      nativeDateTimePicker.dialog.cancel();
    }
    return isOpen;
  },
});

NativeModules.RNCDatePicker = createPickerModule('date');
NativeModules.RNCTimePicker = createPickerModule('time');
// The library requires these on import; the app does not open them.
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};
