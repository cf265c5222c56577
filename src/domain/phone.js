import {
  getCountries,
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

export const PHONE_LABELS = ['Mobile', 'Work', 'Home', 'After hours', 'Other'];

const CALLING_CODES = new Set(
  getCountries().map(country => getCountryCallingCode(country)),
);
const LEADING_PLUS = /^[^\d]*[+＋]/;
// The exit codes of Australia, North America and most other countries.
const EXIT_CODE = /^(0011|011|00)/;
const EXTENSION = /(?:ext\.?|extension|x|[#,;])\s*\d{1,6}#?$/i;
// After eight digits, a word, a bracket or a spaced slash starts a remark or a
// second number: "0400 000 111 (after 5pm)".
const NUMBER_BEFORE_REMARK = /^((?:\D*\d){8}.*?)(?:[a-z(#,;]| \/)/i;
// "(0)" marks a trunk prefix that is omitted after a calling code.
const OPTIONAL_TRUNK_PREFIX = /(\d\D*)\(0\)/;
const NON_ASCII = /[\u0080-\uffff]/;
const SUFFIX_LENGTH = 6;

/** Returns the digits of `number` as ASCII, whatever script they were typed in. */
export const getPhoneDigits = number =>
  NON_ASCII.test(number) ? parseDigits(number) : number.replace(/\D/g, '');

/** Returns the digits of `number` without an extension or remark, keeping a leading plus. */
export const getDialString = number => {
  const mainNumber =
    NUMBER_BEFORE_REMARK.exec(number)?.[1] ?? number.replace(EXTENSION, '');
  const digits = getPhoneDigits(
    mainNumber.replace(OPTIONAL_TRUNK_PREFIX, '$1'),
  );
  return LEADING_PLUS.test(mainNumber) ? `+${digits}` : digits;
};

/** Returns the digits after "+<calling code>", or null if `number` has no such prefix. */
export const getNationalDigits = number => {
  if (!LEADING_PLUS.test(number)) {
    return null;
  }
  const digits = getPhoneDigits(number);
  const codeLength = [1, 2, 3].find(length =>
    CALLING_CODES.has(digits.slice(0, length)),
  );
  return codeLength ? digits.slice(codeLength).replace(/^0/, '') : null;
};

/** Returns the trailing digits that every form of `number` has in common. */
export const getPhoneSuffix = number =>
  getPhoneDigits(number).slice(-SUFFIX_LENGTH);

const parseInternationalNumber = number => {
  const dialString = getDialString(number);
  if (dialString.startsWith('+')) {
    return parsePhoneNumberFromString(dialString);
  }
  // Without a plus, the leading digits are a calling code only if the rest is valid.
  const parsed = parsePhoneNumberFromString(
    `+${dialString.replace(EXIT_CODE, '')}`,
  );
  return parsed?.isValid() ? parsed : undefined;
};

const isInternationalFormOf = (candidate, number) => {
  const international = parseInternationalNumber(candidate);
  if (!international) {
    return false;
  }
  const parsed = parsePhoneNumberFromString(getDialString(number), {
    defaultCallingCode: international.countryCallingCode,
  });
  return parsed?.number === international.number;
};

/** True for equal digits, and for the national and international forms of one number. */
export const isSamePhoneNumber = (left, right) => {
  const suffix = getPhoneSuffix(left);
  if (suffix === '' || suffix !== getPhoneSuffix(right)) {
    return false;
  }
  return (
    getPhoneDigits(left) === getPhoneDigits(right) ||
    isInternationalFormOf(left, right) ||
    isInternationalFormOf(right, left)
  );
};
