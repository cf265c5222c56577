import {getNationalDigits, getPhoneDigits} from './phone';
import {normalizeText} from './text';

const WORD_SEPARATORS =
  /[\s,.;:!?()/+"“”\u200e\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]+/;
const MIN_PHONE_DIGITS = 7;
const MIN_INTERNATIONAL_DIGITS = 11;
const MIN_NATIONAL_DIGITS = 3;
const EXCERPT_LEADING_WORDS = 3;
const EXCERPT_WORDS = 24;

/** Returns the digit strings under which the typed `number` may be stored. */
const getPhoneTerms = number => {
  const digits = getPhoneDigits(number);
  const nationalDigits = getNationalDigits(
    digits.length >= MIN_INTERNATIONAL_DIGITS ? `+${digits}` : number,
  );
  return nationalDigits?.length >= MIN_NATIONAL_DIGITS
    ? [digits, nationalDigits]
    : [digits];
};

/**
 * Returns the interpretations of `query`, each a list of terms. A numeric query
 * is a phone number, and if short may also be separate numbers in an address.
 */
const interpretQuery = query => {
  const words = normalizeText(query).split(WORD_SEPARATORS).filter(Boolean);
  const characters = words.join('');
  if (
    characters === '' ||
    getPhoneDigits(characters).length < characters.length
  ) {
    return [words];
  }
  const phoneInterpretations = getPhoneTerms(query).map(term => [term]);
  return characters.length >= MIN_PHONE_DIGITS || words.length === 1
    ? phoneInterpretations
    : [...phoneInterpretations, words];
};

const lastScansByItems = new WeakMap();

/** While a term is being typed, scans only the matches of the previous keystroke. */
const filterByTerm = (items, term, getSearchText) => {
  const lastScan = lastScansByItems.get(items);
  const isRefinement =
    lastScan?.getSearchText === getSearchText && term.includes(lastScan.term);
  if (isRefinement && term === lastScan.term) {
    return lastScan.matches;
  }
  const matches = (isRefinement ? lastScan.matches : items).filter(item =>
    getSearchText(item).includes(term),
  );
  lastScansByItems.set(items, {term, getSearchText, matches});
  return matches;
};

const filterByTerms = (items, terms, getSearchText) =>
  terms.reduce(
    (matches, term) => filterByTerm(matches, term, getSearchText),
    items,
  );

/**
 * Returns a function that keeps the items that match `query`.
 * `getSearchText(item)` returns normalized text.
 */
export const createQueryFilter = (query, getSearchText) => {
  if (query.trim() === '') {
    return items => items;
  }
  const interpretations = interpretQuery(query);
  return items => {
    const results = interpretations.map(terms =>
      filterByTerms(items, terms, getSearchText),
    );
    if (results.length === 1) {
      return results[0];
    }
    const matches = new Set(results.flat());
    return items.filter(item => matches.has(item));
  };
};

export const filterByQuery = (items, query, getSearchText) =>
  createQueryFilter(query, getSearchText)(items);

export const getSearchTerms = query => interpretQuery(query).flat();

/** Returns the normalized text of `values`, which may include nulls. */
export const buildSearchText = values => normalizeText(values.join('\n'));

/** Returns the digits of `number`, and its national form if it is international. */
export const buildPhoneSearchText = number => {
  const nationalDigits = getNationalDigits(number);
  const digits = getPhoneDigits(number);
  return nationalDigits ? `${digits} 0${nationalDigits}` : digits;
};

/** Returns the part of `text` that starts just before the first of `terms`. */
export const extractExcerpt = (text, terms) => {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex(word =>
    terms.some(term => normalizeText(word).includes(term)),
  );
  const start = Math.max(0, matchIndex - EXCERPT_LEADING_WORDS);
  const end = start + EXCERPT_WORDS;
  return [
    start > 0 ? '…' : '',
    words.slice(start, end).join(' '),
    end < words.length ? '…' : '',
  ].join('');
};
