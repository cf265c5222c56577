import {toLocalDate} from './dates';
import {createIncrementalGroupBy} from './incrementalGroupBy';
import {memoizeByObject} from './memoize';
import {collapseWhitespace, normalizeText} from './text';
import {compareAscending} from './sorting';

export const groupJobsByTradieId = memoizeByObject(
  createIncrementalGroupBy(job => job.tradieId),
);

export const sortJobsNewestFirst = jobs =>
  [...jobs].sort((left, right) =>
    left.date === right.date
      ? compareAscending(right.createdAt, left.createdAt)
      : compareAscending(right.date, left.date),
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
