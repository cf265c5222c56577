import {createIncrementalGroupBy} from '~domain/incrementalGroupBy';
import {
  buildJobLog,
  buildJobLogSearchText,
  filterMonthsBySite,
  filterMonthsByYear,
  getJobMonth,
  listMonths,
  listSiteNames,
  listYears,
  searchMonths,
  sumCostsByTrade,
} from '~domain/jobLog';
import {memoizeByObject} from '~domain/memoize';
import {
  selectJobs,
  selectTradesLookup,
  selectTradies,
  selectTradiesById,
} from './collections';
import {createSelector} from './createSelector';

const selectJobsByMonth = createSelector(
  [selectJobs],
  createIncrementalGroupBy(getJobMonth),
);

const selectMonths = createSelector([selectJobsByMonth], listMonths);

export const selectJobYears = createSelector([selectMonths], listYears);

export const selectSiteNames = createSelector([selectMonths], listSiteNames);

/** Returns `getJobTrade(job)`: a job counts under its tradie's first trade. */
const selectJobTradeLookup = createSelector(
  [selectTradies, selectTradesLookup],
  (tradies, getTrades) => {
    const tradesByTradieId = new Map(
      tradies.map(tradie => [tradie.id, getTrades(tradie)[0]]),
    );
    return job => tradesByTradieId.get(job.tradieId);
  },
);

/** Returns `getTradeTotals(jobs)`, which is cached for a month that has not changed. */
const selectTradeTotalsLookup = createSelector(
  [selectJobTradeLookup],
  getJobTrade => memoizeByObject(jobs => sumCostsByTrade(jobs, getJobTrade)),
);

/** Returns `getSearchText(job)`, which builds each text on first use and caches it. */
export const selectJobSearchLookup = createSelector(
  [selectTradiesById, selectJobTradeLookup],
  (tradiesById, getJobTrade) =>
    memoizeByObject(job =>
      buildJobLogSearchText({
        job,
        tradie: tradiesById.get(job.tradieId),
        trade: getJobTrade(job),
      }),
    ),
);

const selectYear = (state, filters) => filters.year;

const selectFilteredMonths = createSelector(
  [selectMonths, selectYear, (state, filters) => filters.siteName],
  (months, year, siteName) =>
    filterMonthsBySite(filterMonthsByYear(months, year), siteName),
);

const selectMatchingMonths = createSelector(
  [
    selectFilteredMonths,
    (state, filters) => filters.query,
    selectJobSearchLookup,
  ],
  searchMonths,
);

/** Takes `(state, {year, siteName, query})`. */
export const selectJobLog = createSelector(
  [selectMatchingMonths, selectYear, selectTradeTotalsLookup],
  (months, year, getTradeTotals) => buildJobLog({months, year, getTradeTotals}),
);
