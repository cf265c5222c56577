import {buildJob} from '~dev/samples/builders';
import {
  findLatestQualityNote,
  isUnderWarranty,
  sortJobsNewestFirst,
  summarizeJobs,
} from '~domain/jobs';

const buildJobs = (field, values) =>
  values.map(value => buildJob({[field]: value}));

describe('sortJobsNewestFirst', () => {
  it('orders by date, then by creation time', () => {
    const jobs = Object.freeze([
      buildJob({
        id: 'c',
        date: '2026-01-01',
        createdAt: '2027-01-03T00:00:00Z',
      }),
      buildJob({
        id: 'b',
        date: '2026-06-01',
        createdAt: '2027-01-01T00:00:00Z',
      }),
      buildJob({
        id: 'a',
        date: '2026-06-01',
        createdAt: '2027-01-02T00:00:00Z',
      }),
    ]);

    expect(sortJobsNewestFirst(jobs).map(({id}) => id)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });
});

describe('summarizeJobs', () => {
  it('returns null figures for no jobs', () => {
    expect(summarizeJobs([])).toEqual({
      jobCount: 0,
      ratingCount: 0,
      averageRating: null,
      totalCostCents: null,
      averageCostCents: null,
      lastJobDate: null,
    });
  });

  it.each([
    [[4, 5, null], 4.5, 2],
    [[4, 4, 5], 4.3, 3],
    [[4, 5, 5], 4.7, 3],
    [[4, 4, 4, 5], 4.3, 4],
    [[null], null, 0],
  ])('averages the ratings %j as %j', (ratings, averageRating, ratingCount) => {
    expect(summarizeJobs(buildJobs('rating', ratings))).toMatchObject({
      averageRating,
      ratingCount,
    });
  });

  it.each([
    [[12050, 8000, null], 20050, 10025],
    [[0, 101], 101, 51],
    [[0], 0, 0],
    [[null], null, null],
  ])(
    'totals the costs %j as %j with the average %j',
    (costs, totalCostCents, averageCostCents) => {
      expect(summarizeJobs(buildJobs('costCents', costs))).toMatchObject({
        totalCostCents,
        averageCostCents,
      });
    },
  );

  it('returns the latest date, whatever the stored order', () => {
    const jobs = buildJobs('date', ['2025-01-01', '2026-06-01', '2026-01-01']);

    expect(summarizeJobs(jobs).lastJobDate).toBe('2026-06-01');
  });
});

describe('findLatestQualityNote', () => {
  it('skips newer jobs with no note', () => {
    const jobs = [
      buildJob({date: '2024-01-01', qualityNote: 'Late'}),
      buildJob({date: '2025-01-01', qualityNote: 'Tidy'}),
      buildJob({date: '2026-01-01'}),
    ];

    expect(findLatestQualityNote(jobs)).toBe('Tidy');
  });

  it('returns null when no job has a note', () => {
    expect(findLatestQualityNote([buildJob()])).toBeNull();
  });
});

describe('isUnderWarranty', () => {
  it.each([
    ['2027-01-09', '2027-01-09T23:59:00', true],
    ['2027-01-09', '2027-01-10T07:30:00', false],
    [null, '2027-01-09T12:00:00', false],
  ])('with the end date %s at %s is %s', (warrantyEndDate, now, expected) => {
    expect(isUnderWarranty({warrantyEndDate}, new Date(now))).toBe(expected);
  });
});
