import {groupBy} from './collections';
import {getSiteKey, listSiteSpellings} from './jobs';
import {memoizeByObject} from './memoize';
import {buildSearchText} from './search';
import {getTradeSearchText} from './tradieSearch';

const MONTHS_PER_YEAR = 12;

const getJobYear = job => job.date.slice(0, 4);

const getJobMonth = job => job.date.slice(0, 7);

const sumCostCents = jobs =>
  jobs.reduce((sum, job) => sum + (job.costCents ?? 0), 0);

export const sumTotalCents = groups =>
  groups.reduce((sum, group) => sum + group.totalCents, 0);

const getJobSearchText = memoizeByObject(job =>
  buildSearchText([job.title, job.description, job.qualityNote, job.siteName]),
);

const getTradieNameSearchText = memoizeByObject(tradie =>
  buildSearchText([tradie.name, tradie.businessName]),
);

/** Returns all the text that a Job Log search matches for one job. */
export const buildJobLogSearchText = ({job, tradie, trade}) =>
  `${getJobSearchText(job)}\n${getTradieNameSearchText(
    tradie,
  )}\n${getTradeSearchText(trade)}`;

export const listJobYears = jobs => [...new Set(jobs.map(getJobYear))];

/** A null `year` keeps every job. */
export const filterJobsByYear = (jobs, year) =>
  year === null ? jobs : jobs.filter(job => job.date.startsWith(year));

/** A null `siteName` keeps every job. */
export const filterJobsBySite = (jobs, siteName) => {
  if (siteName === null) {
    return jobs;
  }
  const siteKey = getSiteKey(siteName);
  const spellings = new Set(
    listSiteSpellings(jobs).filter(name => getSiteKey(name) === siteKey),
  );
  return jobs.filter(job => spellings.has(job.siteName));
};

const totalByMonthOfYear = (months, year) =>
  Array.from({length: MONTHS_PER_YEAR}, (_, monthIndex) => {
    const period = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    const totalCents = sumTotalCents(
      months.filter(({month}) => month === period),
    );
    return {period, totalCents};
  });

const totalByYear = months =>
  [...groupBy(months, ({month}) => month.slice(0, 4))]
    .map(([period, group]) => ({period, totalCents: sumTotalCents(group)}))
    .reverse();

const totalByTrade = (jobs, getJobTrade) =>
  [...groupBy(jobs, getJobTrade)]
    .map(([trade, group]) => ({trade, totalCents: sumCostCents(group)}))
    .filter(({totalCents}) => totalCents > 0)
    .sort((left, right) => right.totalCents - left.totalCents);

/**
 * Groups and totals `jobs`, which are sorted newest first. `periodTotals` has
 * the months of `year`, or the years with jobs when `year` is null.
 */
export const buildJobLog = ({jobs, year, getJobTrade}) => {
  const months = [...groupBy(jobs, getJobMonth)].map(([month, group]) => ({
    month,
    jobs: group,
    totalCents: sumCostCents(group),
  }));
  return {
    jobCount: jobs.length,
    totalCents: sumTotalCents(months),
    months,
    periodTotals:
      year === null ? totalByYear(months) : totalByMonthOfYear(months, year),
    tradeTotals: totalByTrade(jobs, getJobTrade),
  };
};
