import {z} from 'zod';
import {MAX_COST_CENTS, MAX_LENGTH} from '../limits';
import {
  createOptional,
  createOptionalText,
  createRequiredText,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fields';

/** The fields that the user edits. */
export const jobFieldsSchema = z.object({
  tradieId: idSchema,
  date: localDateSchema,
  title: createRequiredText(MAX_LENGTH.title, 'Title is required'),
  description: createOptionalText(MAX_LENGTH.notes),
  costCents: createOptional(z.int().min(0).max(MAX_COST_CENTS)),
  rating: createOptional(z.int().min(1).max(5)),
  qualityNote: createOptionalText(MAX_LENGTH.notes),
  siteName: createOptionalText(MAX_LENGTH.siteName),
  warrantyEndDate: createOptional(localDateSchema),
});

export const jobSchema = z
  .object({
    id: idSchema,
    ...jobFieldsSchema.shape,
    createdAt: timestampSchema,
    updatedAt: createOptional(timestampSchema),
  })
  .transform(job => (job.updatedAt ? job : {...job, updatedAt: job.createdAt}));
