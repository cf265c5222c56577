import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import {
  createDefaulted,
  createOptional,
  createRequiredText,
  timestampSchema,
} from './fields';

export const SCHEMA_VERSION = 1;

export const currencySymbolSchema = createRequiredText(
  MAX_LENGTH.currencySymbol,
  'Enter a symbol, like $ or £',
).regex(/^\D*$/, "A symbol can't contain digits");

export const settingsSchema = z.object({
  schemaVersion: createDefaulted(z.literal(SCHEMA_VERSION), SCHEMA_VERSION),
  currencySymbol: createDefaulted(currencySymbolSchema, '$'),
  defaultReminderHour: createDefaulted(z.int().min(0).max(23), 9),
  lastExportedAt: createOptional(timestampSchema),
  backupPromptDismissedAt: createOptional(timestampSchema),
  hasSeenHibernationNotice: createDefaulted(z.boolean(), false),
});
