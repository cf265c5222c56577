import {buildJob} from '~dev/samples/builders';
import {groupBy} from '~domain/grouping';
import {
  buildJobLog,
  filterMonthsBySite,
  filterMonthsByYear,
  getJobMonth,
  listMonths,
  listSiteNames,
  listYears,
  searchMonths,
  sumCostsByTrade,
} from '~domain/jobLog';

const TRADES_BY_TRADIE_ID = {
  sam: {name: 'Plumber'},
  jo: {name: 'Tiler'},
  kim: {name: 'Roofer'},
};

const jobs = [
  ['a', '2027-01-04', 'sam', 10000, 'Flat'],
  ['b', '2026-12-31', 'jo', 50000, 'Beach House'],
  ['c', '2026-12-01', 'kim', null, null],
  ['d', '2026-01-01', 'sam', 2550, 'beach  house'],
].map(([id, date, tradieId, costCents, siteName]) =>
  buildJob({id, date, tradieId, costCents, siteName}),
);

const months = listMonths(groupBy([...jobs].reverse(), getJobMonth));

/** Returns the job ids of each month as one string. */
const listJobIds = groups =>
  groups.map(group => group.jobs.map(({id}) => id).join(''));

const buildLog = year =>
  buildJobLog({
    months: filterMonthsByYear(months, year),
    year,
    getTradeTotals: monthJobs =>
      sumCostsByTrade(monthJobs, job => TRADES_BY_TRADIE_ID[job.tradieId]),
  });

describe('listYears', () => {
  it('lists each year once', () => {
    expect(listYears(months)).toEqual(['2027', '2026']);
  });
});

describe('listSiteNames', () => {
  it('lists each site once, in its newest spelling', () => {
    expect(listSiteNames(months)).toEqual(['Flat', 'Beach House']);
  });
});

describe('filterMonthsByYear', () => {
  it.each([
    [null, ['a', 'bc', 'd']],
    ['2026', ['bc', 'd']],
    ['2025', []],
  ])('applies the year %j', (year, expectedIds) => {
    expect(listJobIds(filterMonthsByYear(months, year))).toEqual(expectedIds);
  });
});

describe('filterMonthsBySite', () => {
  it.each([
    [null, ['a', 'bc', 'd']],
    ['Beach House', ['b', 'd']],
    ['Beach', []],
  ])('applies the site %j', (siteName, expectedIds) => {
    expect(listJobIds(filterMonthsBySite(months, siteName))).toEqual(
      expectedIds,
    );
  });
});

describe('searchMonths', () => {
  it('drops the months with no match', () => {
    expect(listJobIds(searchMonths(months, 'c', job => job.id))).toEqual(['c']);
  });
});

describe('buildJobLog', () => {
  it('counts a job with no cost without changing the total', () => {
    expect(buildLog(null)).toMatchObject({jobCount: 4, totalCents: 62550});
  });

  it('groups the jobs by month, newest first', () => {
    expect(buildLog(null).months).toEqual([
      {month: '2027-01', jobs: [jobs[0]], totalCents: 10000},
      {month: '2026-12', jobs: [jobs[1], jobs[2]], totalCents: 50000},
      {month: '2026-01', jobs: [jobs[3]], totalCents: 2550},
    ]);
  });

  it('totals all time by year, oldest first', () => {
    expect(buildLog(null).periodTotals).toEqual([
      {period: '2026', totalCents: 52550},
      {period: '2027', totalCents: 10000},
    ]);
  });

  it('totals a year by each of its twelve months', () => {
    const totals = buildLog('2026').periodTotals.map(
      ({totalCents}) => totalCents,
    );

    expect(totals).toEqual([2550, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 50000]);
  });

  it('totals the trades that have a cost, largest first', () => {
    expect(buildLog(null).tradeTotals).toEqual([
      {trade: {name: 'Tiler'}, totalCents: 50000},
      {trade: {name: 'Plumber'}, totalCents: 12550},
    ]);
  });

  it('returns zero totals for a year with no jobs', () => {
    expect(buildLog('2025')).toMatchObject({
      jobCount: 0,
      totalCents: 0,
      months: [],
      tradeTotals: [],
    });
  });
});
