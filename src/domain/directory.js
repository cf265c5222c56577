import {compareDescending, sortByKey} from './sorting';
import {normalizeText} from './text';
import {getEffectiveTradeIds} from './trades';

/** Sorts by `name`, ignoring case and accents. */
export const sortByName = records =>
  sortByKey(records, record => normalizeText(record.name));

/** Reorders `tradies`, which are sorted by name. Ties keep that order, and nulls go last. */
export const sortTradies = (tradies, sortOrder, getJobSummary) => {
  const sortDescending = (items, field, nullKey) =>
    sortByKey(
      items,
      tradie => getJobSummary(tradie)[field] ?? nullKey,
      compareDescending,
    );

  switch (sortOrder) {
    case 'rating':
      return sortDescending(
        sortDescending(tradies, 'jobCount'),
        'averageRating',
        0,
      );
    case 'lastJob':
      return sortDescending(tradies, 'lastJobDate', '');
    default:
      return tradies;
  }
};

/** Keeps the tradies with any of `tradeIds`. An empty list keeps all of them. */
export const filterByTrades = (tradies, tradeIds) => {
  const isSelected = id => tradeIds.includes(id);
  return tradeIds.length === 0
    ? tradies
    : tradies.filter(tradie => getEffectiveTradeIds(tradie).some(isSelected));
};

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
