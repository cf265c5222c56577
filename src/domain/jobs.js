import {toLocalDate} from './dates';
import {memoizeByObject} from './memoize';
import {collapseWhitespace, compareAscending, normalizeText} from './text';

export const sortJobsNewestFirst = jobs =>
  [...jobs].sort(
    (left, right) =>
      compareAscending(right.date, left.date) ||
      compareAscending(right.createdAt, left.createdAt),
  );

/**
 * Returns the derived figures of one tradie's jobs. Each average covers only
 * the jobs that have that value, and a figure is null when no job has it.
 */
export const summarizeJobs = memoizeByObject(jobs => {
  let ratingCount = 0;
  let ratingSum = 0;
  let costCount = 0;
  let costSum = 0;
  let lastJobDate = null;
  jobs.forEach(({rating, costCents, date}) => {
    if (rating !== null) {
      ratingCount += 1;
      ratingSum += rating;
    }
    if (costCents !== null) {
      costCount += 1;
      costSum += costCents;
    }
    if (lastJobDate === null || date > lastJobDate) {
      lastJobDate = date;
    }
  });
  return {
    jobCount: jobs.length,
    ratingCount,
    averageRating:
      ratingCount > 0 ? Math.round((ratingSum * 10) / ratingCount) / 10 : null,
    totalCostCents: costCount > 0 ? costSum : null,
    averageCostCents: costCount > 0 ? Math.round(costSum / costCount) : null,
    lastJobDate,
  };
});

export const findLatestQualityNote = jobs =>
  sortJobsNewestFirst(jobs).find(job => job.qualityNote)?.qualityNote ?? null;

export const isUnderWarranty = (job, now) =>
  job.warrantyEndDate !== null && job.warrantyEndDate >= toLocalDate(now);

/** Two site names are the same site when their keys are equal. */
export const getSiteKey = siteName =>
  normalizeText(collapseWhitespace(siteName));

/** Returns every spelling of every site in `jobs`, in order of first use. */
export const listSiteSpellings = jobs =>
  [...new Set(jobs.map(job => job.siteName))].filter(Boolean);

/** Returns each site in `jobs` once, spelled as in its first job. */
export const listSiteNames = jobs => {
  const namesByKey = new Map();
  listSiteSpellings(jobs).forEach(siteName => {
    const key = getSiteKey(siteName);
    namesByKey.set(key, namesByKey.get(key) ?? siteName);
  });
  return [...namesByKey.values()];
};
