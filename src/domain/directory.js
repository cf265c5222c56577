import {compareAscending, normalizeText} from './text';
import {getEffectiveTradeIds} from './trades';

/** Sorts stably, calling `getKey` once per item instead of once per comparison. */
const sortByKey = (items, getKey, compareKeys) =>
  items
    .map(item => ({item, key: getKey(item)}))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({item}) => item);

/** Sorts by `name`, ignoring case and accents. */
export const sortByName = records =>
  sortByKey(records, record => normalizeText(record.name), compareAscending);

// Each comparator takes two results of summarizeJobs and puts null values last.
const SUMMARY_COMPARATORS = {
  rating: (left, right) =>
    (right.averageRating ?? 0) - (left.averageRating ?? 0) ||
    right.jobCount - left.jobCount,
  lastJob: (left, right) =>
    compareAscending(right.lastJobDate ?? '', left.lastJobDate ?? ''),
};

/** Reorders `tradies`, which are sorted by name. Ties keep that order. */
export const sortTradies = (tradies, sortOrder, getJobSummary) =>
  sortOrder in SUMMARY_COMPARATORS
    ? sortByKey(tradies, getJobSummary, SUMMARY_COMPARATORS[sortOrder])
    : tradies;

/** Keeps the tradies with any of `tradeIds`. An empty list keeps all of them. */
export const filterByTrades = (tradies, tradeIds) =>
  tradeIds.length === 0
    ? tradies
    : tradies.filter(tradie =>
        getEffectiveTradeIds(tradie).some(id => tradeIds.includes(id)),
      );

/** Returns one section per trade. A tradie appears under each of its trades. */
const groupByTrade = (tradies, trades) => {
  const sections = new Map(
    trades.map(({id, name}) => [
      id,
      {id: `trade:${id}`, title: name, records: []},
    ]),
  );
  tradies.forEach(tradie =>
    getEffectiveTradeIds(tradie).forEach(id =>
      sections.get(id)?.records.push(tradie),
    ),
  );
  return [...sections.values()];
};

/**
 * Returns the non-empty sections `{id, title, records}` of the Directory, with
 * favourites first. `title` is null when the list needs no heading.
 */
export const buildDirectorySections = ({tradies, sortOrder, trades}) => {
  const favourites = tradies.filter(tradie => tradie.isFavourite);
  const otherSections =
    sortOrder === 'trade'
      ? groupByTrade(tradies, trades)
      : [
          {
            id: 'others',
            title: favourites.length > 0 ? 'Everyone else' : null,
            records: tradies.filter(tradie => !tradie.isFavourite),
          },
        ];
  return [
    {id: 'favourites', title: 'Favourites', records: favourites},
    ...otherSections,
  ].filter(section => section.records.length > 0);
};
