const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

// These letters have no Unicode decomposition to a base letter.
const BASE_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Returns `text` in lower case, without accents or apostrophes. */
export const normalizeText = text => {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '');
  if (!NON_ASCII.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter]);
};

export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();

/** Orders two strings by code unit, or two numbers by value. */
export const compareAscending = (left, right) => {
  if (left < right) {
    return -1;
  }
  return left > right ? 1 : 0;
};
