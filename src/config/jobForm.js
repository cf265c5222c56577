import {z} from 'zod';
import {addYearsToLocalDate, toLocalDate} from '~domain/dates';
import {MAX_COST_CENTS} from '~domain/limits';
import {formatAmount, parseAmountCents, parseCostCents} from '~domain/money';
import {createOptional} from '~domain/schemas/fields';
import {jobFieldsSchema} from '~domain/schemas/job';

export const RATING_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

export const WARRANTY_YEAR_COUNTS = [1, 2, 5];

/** Returns the warranty end for `newDate`. Only a shortcut's length moves with the job. */
export const moveWarrantyEndDate = ({date, warrantyEndDate}, newDate) => {
  const yearCount = WARRANTY_YEAR_COUNTS.find(
    count => addYearsToLocalDate(date, count) === warrantyEndDate,
  );
  return yearCount ? addYearsToLocalDate(newDate, yearCount) : warrantyEndDate;
};

const describeCostError = text => {
  if (parseAmountCents(text) !== null) {
    return `The most you can enter is ${formatAmount(MAX_COST_CENTS)}`;
  }
  if (/^\D*[-−][^a-z]/i.test(text)) {
    return "A cost can't be negative";
  }
  return /\.\d{3,}\s*$/.test(text)
    ? 'Use at most 2 decimal places'
    : 'Enter an amount like 120.50';
};

const createCostSchema = currencySymbol =>
  z.string().transform((typedText, context) => {
    const text = typedText.trim();
    const costCents =
      parseCostCents(text) ??
      (text.startsWith(currencySymbol) || text.endsWith(currencySymbol)
        ? parseCostCents(text.replace(currencySymbol, ''))
        : null);
    if (costCents === null) {
      context.addIssue(describeCostError(text));
    }
    return costCents;
  });

export const createJobFormSchema = currencySymbol =>
  jobFieldsSchema
    .omit({costCents: true})
    .extend({cost: createOptional(createCostSchema(currencySymbol))})
    .refine(
      ({date, warrantyEndDate}) =>
        warrantyEndDate === null || warrantyEndDate >= date,
      {
        path: ['warrantyEndDate'],
        error: "The warranty can't end before the job",
      },
    )
    .transform(({cost, ...fields}) => ({...fields, costCents: cost}));

/** `job` may be a record or any subset of its fields that includes `tradieId`. */
export const getJobFormValues = (job, now) => ({
  tradieId: job.tradieId,
  title: job.title ?? '',
  date: job.date ?? toLocalDate(now),
  // Ungrouped, because deleting the end of "1,250.00" would leave the valid "1,25".
  cost: Number.isInteger(job.costCents) ? (job.costCents / 100).toFixed(2) : '',
  description: job.description ?? '',
  rating: job.rating ?? null,
  qualityNote: job.qualityNote ?? '',
  siteName: job.siteName ?? '',
  warrantyEndDate: job.warrantyEndDate ?? null,
});
