import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import {isReservedTradeName, UNASSIGNED_TRADE} from '../trades';
import {EPOCH_TIMESTAMP} from '../dates';
import {
  createDefaulted,
  createRequiredText,
  idSchema,
  timestampSchema,
} from './fields';

export const tradeNameSchema = createRequiredText(
  MAX_LENGTH.tradeName,
  'Enter a name for the trade',
).refine(
  name => !isReservedTradeName(name),
  '“Unassigned” is kept for tradies with no trade',
);

export const tradeSchema = z.object({
  id: idSchema.refine(id => id !== UNASSIGNED_TRADE.id),
  name: tradeNameSchema,
  isBuiltIn: z.boolean(),
  sortOrder: z.number(),
  updatedAt: createDefaulted(timestampSchema, EPOCH_TIMESTAMP),
});
