import {
  buildJobLog,
  buildJobLogSearchText,
  filterJobsBySite,
  filterJobsByYear,
  listJobYears,
} from '~domain/jobLog';
import {listSiteNames, sortJobsNewestFirst} from '~domain/jobs';
import {memoizeByObject} from '~domain/memoize';
import {filterByQuery} from '~domain/search';
import {
  selectJobs,
  selectTradesLookup,
  selectTradies,
  selectTradiesById,
} from './collections';
import {createSelector} from './createSelector';

const selectSortedJobs = createSelector([selectJobs], sortJobsNewestFirst);

export const selectJobYears = createSelector([selectSortedJobs], listJobYears);

export const selectSiteNames = createSelector(
  [selectSortedJobs],
  listSiteNames,
);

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

const selectFilteredJobs = createSelector(
  [selectSortedJobs, selectYear, (state, filters) => filters.siteName],
  (jobs, year, siteName) =>
    filterJobsBySite(filterJobsByYear(jobs, year), siteName),
);

const selectMatchingJobs = createSelector(
  [
    selectFilteredJobs,
    (state, filters) => filters.query,
    selectJobSearchLookup,
  ],
  filterByQuery,
);

/** Takes `(state, {year, siteName, query})`. */
export const selectJobLog = createSelector(
  [selectMatchingJobs, selectYear, selectJobTradeLookup],
  (jobs, year, getJobTrade) => buildJobLog({jobs, year, getJobTrade}),
);
