import {MAX_LENGTH} from './limits';

const EMAIL_PATTERN = /^[^\s@<>,;:]+@[^\s@<>,;:.]+(\.[^\s@<>,;:.]+)+$/;

export const isValidEmail = text =>
  text.length <= MAX_LENGTH.email && EMAIL_PATTERN.test(text);
