import {sortJobsNewestFirst} from './jobs';
import {memoizeByObject} from './memoize';
import {
  buildPhoneSearchText,
  buildSearchText,
  extractExcerpt,
  getSearchTerms,
} from './search';
import {normalizeText} from './text';

/** Returns the search text of the tradie's own fields. */
export const buildTradieSearchText = tradie =>
  buildSearchText([
    tradie.name,
    tradie.businessName,
    ...tradie.phones.map(phone => buildPhoneSearchText(phone.number)),
    tradie.address,
    tradie.notes,
  ]);

// The plural also contains the singular, so "plumbers" and "plumber" both match.
export const getTradeSearchText = memoizeByObject(trade =>
  normalizeText(`${trade.name}s`),
);

/** Returns all the text that a Directory search matches for one tradie. */
export const buildDirectorySearchText = ({tradie, trades, jobs}) =>
  [buildTradieSearchText(tradie), buildSearchText(jobs.map(job => job.title))]
    .concat(trades.map(getTradeSearchText))
    .join('\n');

const listHiddenFields = ({tradie, trades, jobs}) => [
  ...trades.slice(1).map(trade => ({
    field: 'trade',
    text: trade.name,
    searchText: getTradeSearchText(trade),
  })),
  ...sortJobsNewestFirst(jobs).map(job => ({
    field: 'job',
    text: job.title,
    job,
  })),
  {field: 'notes', text: tradie.notes},
  {field: 'address', text: tradie.address ?? ''},
  ...tradie.phones.map(({number}) => ({
    field: 'phone',
    text: number,
    searchText: buildPhoneSearchText(number),
  })),
];

/**
 * Explains a match that the name, business and first trade do not. Returns
 * `{field, text, job}` for the field with the most terms of `query`, or null.
 */
export const findSearchExcerpt = ({tradie, trades, jobs}, query) => {
  const visibleText = buildSearchText([
    tradie.name,
    tradie.businessName,
    trades[0].name,
  ]);
  const terms = getSearchTerms(query).filter(
    term => !visibleText.includes(term),
  );
  if (terms.length === 0) {
    return null;
  }
  const countTerms = ({text, searchText = normalizeText(text)}) =>
    terms.filter(term => searchText.includes(term)).length;
  const best = listHiddenFields({tradie, trades, jobs})
    .map(candidate => ({...candidate, termCount: countTerms(candidate)}))
    .reduce((left, right) => (right.termCount > left.termCount ? right : left));
  if (best.termCount === 0) {
    return null;
  }
  return {
    field: best.field,
    text: best.field === 'notes' ? extractExcerpt(best.text, terms) : best.text,
    job: best.job,
  };
};
