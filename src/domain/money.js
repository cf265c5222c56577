import {parseDigits} from 'libphonenumber-js/min';
import {MAX_COST_CENTS} from './limits';
import {removeInvisibleCharacters} from './text';

const CURRENCY_CODE = '(?:AUD|CAD|EUR|GBP|NZD|USD)';
const CURRENCY_SIGN = '(?:(?:A|AU|C|CA|NZ|US)?\\$|[€£¥₹])';
const CURRENCY = `(?:${CURRENCY_CODE} ?${CURRENCY_SIGN}?|${CURRENCY_SIGN})`;
const CURRENCY_AFFIXES = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'gi');

// Each format captures the whole units, then the decimal digits. "1.250"
// matches none: it is 1250 in some countries and 1.25 in others.
const AMOUNT_FORMATS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250.50 or 1250,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.250.000
];

// Arabic and Persian decimal keypads type these digits and this separator.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]+/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
// NFKC would turn the price "12⁹⁹" into 1299.
const SUPERSCRIPT_DIGIT = /[⁰¹²³⁴-⁹]/;

const normalizeAmount = text =>
  removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, digits => parseDigits(digits))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim()
    .replace(CURRENCY_AFFIXES, '');

/** Returns `text` as integer cents of any size, or null if it is not an amount. */
export const parseAmountCents = text => {
  const amount = normalizeAmount(text);
  const format = AMOUNT_FORMATS.find(pattern => pattern.test(amount));
  if (!format || !/\d/.test(amount) || SUPERSCRIPT_DIGIT.test(text)) {
    return null;
  }
  const [, units, decimals = ''] = amount.match(format);
  return Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
};

/** Returns `text` as integer cents, or null if it is not an amount up to MAX_COST_CENTS. */
export const parseCostCents = text => {
  const cents = parseAmountCents(text);
  return cents !== null && cents <= MAX_COST_CENTS ? cents : null;
};

export const formatInteger = integer =>
  String(integer).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatAmount = cents =>
  `${formatInteger(Math.floor(cents / 100))}.${String(cents % 100).padStart(
    2,
    '0',
  )}`;

export const formatMoney = (cents, currencySymbol) => {
  const separator = /[a-z]{2}$/i.test(currencySymbol) ? '\u00a0' : '';
  return `${currencySymbol}${separator}${formatAmount(cents)}`;
};
