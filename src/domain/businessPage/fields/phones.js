import {MAX_LENGTH} from '../../limits';
import {getPhoneDigits, groupDistinctPhones} from '../../phone';
import {getCaption} from '../caption';
import {findMatches} from '../findMatches';

const SEPARATOR = '[ ().\\u2010-\\u2013-]{0,3}';
const NUMBER_FORMATS = [
  // International, outside North America.
  `\\(?\\+[2-9](?:${SEPARATOR}\\d){7,11}\\d`,
  // National with a trunk prefix, as in Australia and the UK.
  `\\(?0[1-9](?:${SEPARATOR}\\d){7,8}\\d`,
  // North American.
  `(?:\\+?1${SEPARATOR}|\\()?[2-9]\\d\\d${SEPARATOR}\\d{3}${SEPARATOR}\\d{4}`,
  // Australian 1300 and 1800.
  `1[38]00(?:${SEPARATOR}\\d){6}`,
];
const NUMBER_IN_TEXT = new RegExp(
  `(^|[^\\w+/=#$£])(${NUMBER_FORMATS.join('|')})(?![\\w@]|/7)`,
  'g',
);
const DIALABLE_NUMBER = /^[\d +()./\u2010-\u2013-]+((ext\.?|x) ?\d+)?$/i;
const DIGIT_COUNT = /^(13\d{4}|\d{7,15})$/;
const PLACEHOLDER_DIGITS = /23456789|5551234567|(\d)\1{6}/;
const DATE = /^\d\d[.-]\d\d[.-](19|20)\d\d/;

const NON_PHONE_CAPTION =
  /(^|[^\w/])(f|fax|abn|acn|vat|lic|licen[cs]e|reg|registration|company(?= n)|e\.g)\W*(no|number)?\W*$/i;
const AFTER_HOURS_CAPTION = /\b(after|out of)[ -]hours\W*$/i;
const MOBILE_CAPTION = /\b(m|mob|mobile|cell)\W*$/i;
// Australian and UK mobile ranges. North American numbers have none.
const MOBILE_DIGITS = /^((0|610?)4\d{8}|(0|440?)7\d{9})$/;

const getPhoneLabel = (digits, caption) => {
  if (AFTER_HOURS_CAPTION.test(caption)) {
    return 'After hours';
  }
  return MOBILE_DIGITS.test(digits) || MOBILE_CAPTION.test(caption)
    ? 'Mobile'
    : 'Work';
};

const removeUnpairedParenthesis = number =>
  /\(.*\)/.test(number) ? number : number.replace(/[()]/, '');

/** Returns `{number, caption}` for each number of a known format in `text`. */
export const findPhoneNumbers = text =>
  findMatches(text, NUMBER_IN_TEXT).map(match => {
    const [, boundary, number] = match;
    return {number, caption: getCaption(text, match.index + boundary.length)};
  });

/** Returns `{label, number}`, or null for a fax, licence or placeholder number. */
export const createPhone = ({number, caption = ''}) => {
  if (number.length > MAX_LENGTH.phoneNumber || !DIALABLE_NUMBER.test(number)) {
    return null;
  }
  const digits = getPhoneDigits(number);
  if (
    !DIGIT_COUNT.test(digits) ||
    PLACEHOLDER_DIGITS.test(digits) ||
    DATE.test(number) ||
    NON_PHONE_CAPTION.test(caption)
  ) {
    return null;
  }
  return {
    label: getPhoneLabel(digits, caption),
    number: removeUnpairedParenthesis(number),
  };
};

const hasSeparators = ({number}) => /[^\d+]/.test(number);

/** Returns the first distinct `phones`, each in its first spelling with separators. */
export const getDistinctPhones = phones =>
  groupDistinctPhones(phones).map(
    spellings => spellings.find(hasSeparators) ?? spellings[0],
  );
