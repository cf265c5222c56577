import {
  getCountries,
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import {MAX_PHONE_COUNT} from './limits';

export const PHONE_LABELS = ['Mobile', 'Work', 'Home', 'After hours', 'Other'];

const CALLING_CODES = new Set(
  getCountries().map(country => getCountryCallingCode(country)),
);
const LEADING_PLUS = /^[^\d]*[+＋]/;
// The exit codes of Australia, North America and most other countries.
const EXIT_CODE = /^(0011|011|00)/;
const EXTENSION = /(?:ext\.?|extension|x|[#,;])\s*\d{1,6}#?$/i;
const PLAIN_NUMBER = /^[\d +-]*$/;
const BRACKETED_REMARK = /\([^()a-z]*[a-z][^()]*\)/gi;
// What can follow the eighth digit without being part of the number.
const REMARK_STARTS = [
  /[a-z(#,;]/, // 0400 000 111 ask for Jo
  / [-–] \d{1,2} ?[a-z/]/, // 0400 000 111 - 24 hrs
  / \/|\/(?:\D*\d){8}/, // 5550 1234/0400 000 111
];
const NUMBER_BEFORE_REMARK = new RegExp(
  `^((?:\\D*\\d){8}.*?)(?:${REMARK_STARTS.map(({source}) => source).join(
    '|',
  )})`,
  'i',
);
// "1300 PLUMBER" or "1-800-FIX-TAPS".
const PHONEWORD =
  /^(?:1[38]00|(?:\+?1[ -]?)?8\d\d)[ -]?(?:\d[ -]?){0,3}[a-z][a-z\d -]*$/i;
const KEYPAD_LETTERS = [
  '',
  '',
  'abc',
  'def',
  'ghi',
  'jkl',
  'mno',
  'pqrs',
  'tuv',
  'wxyz',
];
// "(0)" marks a trunk prefix that is omitted after a calling code.
const OPTIONAL_TRUNK_PREFIX = /(\d\D*)\(0\)/;
const NON_ASCII = /[\u0080-\uffff]/;
const SUFFIX_LENGTH = 6;

/** Returns the digits of `number` as ASCII, whatever script they were typed in. */
export const getPhoneDigits = number =>
  NON_ASCII.test(number) ? parseDigits(number) : number.replace(/\D/g, '');

const getKeypadDigit = letter =>
  KEYPAD_LETTERS.findIndex(letters => letters.includes(letter.toLowerCase()));

const extractMainNumber = number => {
  if (PLAIN_NUMBER.test(number)) {
    return number;
  }
  const text = number.replace(BRACKETED_REMARK, '').trim();
  if (PHONEWORD.test(text)) {
    return text.replace(/[a-z]/gi, getKeypadDigit);
  }
  return NUMBER_BEFORE_REMARK.exec(text)?.[1] ?? text.replace(EXTENSION, '');
};

/** Returns the digits of `number` without an extension or remark, keeping a leading plus. */
export const getDialString = number => {
  const mainNumber = extractMainNumber(number);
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
  getPhoneDigits(extractMainNumber(number)).slice(-SUFFIX_LENGTH);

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
    getDialString(left) === getDialString(right) ||
    isInternationalFormOf(left, right) ||
    isInternationalFormOf(right, left)
  );
};

/** Groups `phones` by number, in order, for the first MAX_PHONE_COUNT distinct numbers. */
export const groupDistinctPhones = phones => {
  const groups = [];
  phones.forEach(phone => {
    const group = groups.find(([first]) =>
      isSamePhoneNumber(first.number, phone.number),
    );
    if (group) {
      group.push(phone);
    } else if (groups.length < MAX_PHONE_COUNT) {
      groups.push([phone]);
    }
  });
  return groups;
};
