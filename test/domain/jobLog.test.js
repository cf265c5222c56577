import {buildJob} from '~dev/samples/builders';
import {
  buildJobLog,
  filterJobsBySite,
  filterJobsByYear,
  listJobYears,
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

const joinIds = records => records.map(({id}) => id).join('');

const buildLog = year =>
  buildJobLog({
    jobs: filterJobsByYear(jobs, year),
    year,
    getJobTrade: job => TRADES_BY_TRADIE_ID[job.tradieId],
  });

describe('listJobYears', () => {
  it('lists each year once', () => {
    expect(listJobYears(jobs)).toEqual(['2027', '2026']);
  });
});

describe('filterJobsByYear', () => {
  it.each([
    [null, 'abcd'],
    ['2026', 'bcd'],
    ['2025', ''],
  ])('applies the year %j', (year, expectedIds) => {
    expect(joinIds(filterJobsByYear(jobs, year))).toBe(expectedIds);
  });
});

describe('filterJobsBySite', () => {
  it.each([
    [null, 'abcd'],
    ['Beach House', 'bd'],
    ['Beach', ''],
  ])('applies the site %j', (siteName, expectedIds) => {
    expect(joinIds(filterJobsBySite(jobs, siteName))).toBe(expectedIds);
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
