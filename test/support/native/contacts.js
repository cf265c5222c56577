import {NativeModules, Platform} from 'react-native';
import {createNativeError, createNativeState} from './state';

/**
 * `status` is 'undefined', 'authorized', 'limited' (iOS only) or 'denied', as in
 * react-native-contacts. `promptResult` is the status after a prompt.
 */
export const nativeContacts = createNativeState(() => ({
  contacts: [],
  status: 'undefined',
  promptResult: 'authorized',
  promptCount: 0,
  shouldFail: false,
}));

const createPendingPromise = () => new Promise(() => {});

const isReadable = () =>
  ['authorized', 'limited'].includes(nativeContacts.status);

const showPrompt = () => {
  nativeContacts.promptCount += 1;
  nativeContacts.status = nativeContacts.promptResult;
};

NativeModules.RCTContacts = {
  checkPermission: async () =>
    Platform.OS === 'ios' &&
    ['undefined', 'limited'].includes(nativeContacts.status)
      ? createPendingPromise()
      : nativeContacts.status,

  requestPermission: async () => {
    if (Platform.OS === 'android') {
      return createPendingPromise();
    }
    if (nativeContacts.status === 'undefined') {
      showPrompt();
    }
    return nativeContacts.status;
  },

  getAllWithoutPhotos: async () => {
    if (!isReadable() || nativeContacts.shouldFail) {
      throw createNativeError('Error', 'Contact store is unavailable');
    }
    return nativeContacts.contacts;
  },
};

NativeModules.PermissionsAndroid = {
  checkPermission: async () => isReadable(),

  // Unlike iOS, Android prompts again after a denial.
  requestPermission: async permission => {
    if (permission !== 'android.permission.READ_CONTACTS') {
      return 'never_ask_again';
    }
    if (!isReadable()) {
      showPrompt();
    }
    return isReadable() ? 'granted' : 'denied';
  },
};
