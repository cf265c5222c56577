import {groupBy} from './grouping';
import {getSiteKey, sortJobsNewestFirst} from './jobs';
import {memoizeByObject} from './memoize';
import {buildSearchText, createQueryFilter} from './search';
import {compareDescending} from './sorting';
import {getTradeSearchText} from './tradieSearch';

// The Job Log is a list of `{month, jobs}`, newest first. Results are memoized
// by `jobs`, so saving a job recomputes only its month.

const MONTHS_PER_YEAR = 12;

export const getJobMonth = job => job.date.slice(0, 7);

const getYear = ({month}) => month.slice(0, 4);

const sortMonthJobs = memoizeByObject(sortJobsNewestFirst);

export const listMonths = jobsByMonth =>
  [...jobsByMonth.keys()]
    .sort(compareDescending)
    .map(month => ({month, jobs: sortMonthJobs(jobsByMonth.get(month))}));

export const listYears = months => [...new Set(months.map(getYear))];

const listMonthSiteSpellings = memoizeByObject(jobs =>
  [...new Set(jobs.map(job => job.siteName))].filter(Boolean),
);

/** Returns a Map from site key to its spellings, most recently used first. */
const groupSiteSpellings = months =>
  groupBy(
    [...new Set(months.flatMap(({jobs}) => listMonthSiteSpellings(jobs)))],
    getSiteKey,
  );

/** Returns each site once, spelled as in its newest job. */
export const listSiteNames = months =>
  [...groupSiteSpellings(months).values()].map(spellings => spellings[0]);

/** Applies `filterJobs(jobs)` to each month, and drops the months left empty. */
const filterMonths = (months, filterJobs) =>
  months
    .map(({month, jobs}) => ({month, jobs: filterJobs(jobs)}))
    .filter(({jobs}) => jobs.length > 0);

/** A null `year` keeps every job. */
export const filterMonthsByYear = (months, year) =>
  year === null ? months : months.filter(month => getYear(month) === year);

/** A null `siteName` keeps every job. */
export const filterMonthsBySite = (months, siteName) => {
  if (siteName === null) {
    return months;
  }
  const spellings = new Set(
    groupSiteSpellings(months).get(getSiteKey(siteName)),
  );
  return filterMonths(months, jobs =>
    jobs.filter(job => spellings.has(job.siteName)),
  );
};

const getTradieNameSearchText = memoizeByObject(tradie =>
  buildSearchText([tradie.name, tradie.businessName]),
);

/** Returns all the text that a Job Log search matches for one job. */
export const buildJobLogSearchText = ({job, tradie, trade}) =>
  [
    buildSearchText([
      job.title,
      job.description,
      job.qualityNote,
      job.siteName,
    ]),
    getTradieNameSearchText(tradie),
    getTradeSearchText(trade),
  ].join('\n');

export const searchMonths = (months, query, getSearchText) =>
  filterMonths(months, createQueryFilter(query, getSearchText));

export const sumTotalCents = groups =>
  groups.reduce((sum, group) => sum + group.totalCents, 0);

/** Returns `{trade, totalCents}` for each trade of `jobs`. */
export const sumCostsByTrade = (jobs, getJobTrade) =>
  [...groupBy(jobs, getJobTrade)].map(([trade, group]) => ({
    trade,
    totalCents: group.reduce((sum, job) => sum + (job.costCents ?? 0), 0),
  }));

const totalByMonthOfYear = (months, year) =>
  Array.from({length: MONTHS_PER_YEAR}, (_, monthIndex) => {
    const period = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    const totalCents = sumTotalCents(
      months.filter(({month}) => month === period),
    );
    return {period, totalCents};
  });

const totalByYear = months =>
  [...groupBy(months, getYear)]
    .map(([period, group]) => ({period, totalCents: sumTotalCents(group)}))
    .reverse();

const mergeTradeTotals = tradeTotals =>
  [...groupBy(tradeTotals, ({trade}) => trade)]
    .map(([trade, group]) => ({trade, totalCents: sumTotalCents(group)}))
    .filter(({totalCents}) => totalCents > 0)
    .sort((left, right) => right.totalCents - left.totalCents);

/**
 * Totals `months`; `getTradeTotals(jobs)` returns their sumCostsByTrade.
 * `periodTotals` has the months of `year`, or the years with jobs when `year` is null.
 */
export const buildJobLog = ({months, year, getTradeTotals}) => {
  const totalledMonths = months.map(({month, jobs}) => ({
    month,
    jobs,
    totalCents: sumTotalCents(getTradeTotals(jobs)),
  }));
  return {
    jobCount: months.reduce((count, {jobs}) => count + jobs.length, 0),
    totalCents: sumTotalCents(totalledMonths),
    months: totalledMonths,
    periodTotals:
      year === null
        ? totalByYear(totalledMonths)
        : totalByMonthOfYear(totalledMonths, year),
    tradeTotals: mergeTradeTotals(
      months.flatMap(({jobs}) => getTradeTotals(jobs)),
    ),
  };
};
