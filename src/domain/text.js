const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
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
  // Decomposition can produce capitals, as from the styled letters of "𝐒𝐚𝐦".
  return lowerCaseText
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter]);
};

/** Messaging apps put zero-width and direction marks around copied text. */
export const removeInvisibleCharacters = text =>
  text.replace(INVISIBLE_CHARACTERS, '');

export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
