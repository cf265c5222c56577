import {getDialString} from './phone';

// Linking.openURL does not encode, so only digits or encoded text reach a URL.

export const buildCallUrl = number => `tel:${getDialString(number)}`;

export const buildTextUrl = number => `sms:${getDialString(number)}`;

export const buildEmailUrl = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
