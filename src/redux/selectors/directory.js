import {
  buildDirectorySections,
  filterByTrades,
  sortByName,
  sortTradies,
} from '~domain/directory';
import {summarizeJobs} from '~domain/jobs';
import {memoizeByObject, memoizeWithDependency} from '~domain/memoize';
import {filterByQuery} from '~domain/search';
import {
  buildDirectorySearchText,
  findSearchExcerpt,
} from '~domain/tradieSearch';
import {flattenSections} from '~utils/sections';
import {
  selectQuery,
  selectSortOrder,
  selectTradeFilter,
} from '../reducers/directorySlice';
import {
  selectJobsLookup,
  selectTradesLookup,
  selectTradesWithUnassigned,
  selectTradies,
} from './collections';
import {createSelector} from './createSelector';

export const selectTradiesByName = createSelector([selectTradies], sortByName);

/** Returns `buildText(tradie, jobs)`, whose cache outlives a change to other jobs. */
const selectSearchTextBuilder = createSelector(
  [selectTradesLookup],
  getTrades =>
    memoizeWithDependency((tradie, jobs) =>
      buildDirectorySearchText({tradie, trades: getTrades(tradie), jobs}),
    ),
);

/** Returns `getSearchText(tradie)`, which builds each text on first use and caches it. */
export const selectTradieSearchLookup = createSelector(
  [selectSearchTextBuilder, selectJobsLookup],
  (buildText, getJobs) =>
    memoizeByObject(tradie => buildText(tradie, getJobs(tradie))),
);

const selectSortedTradies = createSelector(
  [selectTradiesByName, selectSortOrder, selectJobsLookup],
  (tradies, sortOrder, getJobs) =>
    sortTradies(tradies, sortOrder, tradie => summarizeJobs(getJobs(tradie))),
);

const selectSearchResults = createSelector(
  [selectSortedTradies, selectQuery, selectTradieSearchLookup],
  filterByQuery,
);

export const selectVisibleTradies = createSelector(
  [selectSearchResults, selectTradeFilter],
  filterByTrades,
);

export const selectVisibleCount = state => selectVisibleTradies(state).length;

export const selectFilterTrades = createSelector(
  [selectTradesWithUnassigned, selectTradeFilter],
  (trades, tradeFilter) =>
    trades.filter(trade => tradeFilter.includes(trade.id)),
);

export const selectDirectoryRows = createSelector(
  [
    selectVisibleTradies,
    selectSortOrder,
    selectFilterTrades,
    selectTradesWithUnassigned,
  ],
  (tradies, sortOrder, filterTrades, allTrades) => {
    const trades = filterTrades.length > 0 ? filterTrades : allTrades;
    return flattenSections(
      buildDirectorySections({tradies, sortOrder, trades}),
    );
  },
);

export const selectSearchExcerpt = (state, tradie) => {
  const query = selectQuery(state);
  if (query === '') {
    return null;
  }
  const trades = selectTradesLookup(state)(tradie);
  const jobs = selectJobsLookup(state)(tradie);
  return findSearchExcerpt({tradie, trades, jobs}, query);
};
