import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';
import {toLocalDateTime} from '../dates';
import {MAX_LENGTH} from '../limits';
import {getRepeatDayOfMonth} from '../recurrence';
import {
  createOptional,
  createRequiredText,
  idSchema,
  timestampSchema,
} from './fields';

export const REMINDER_REPEATS = [
  'none',
  'monthly',
  'quarterly',
  'sixMonthly',
  'yearly',
];
export const REMINDER_STATUSES = ['upcoming', 'done'];

const LOCAL_DATE_TIME = /T\d\d:\d\d:\d\d$/;

// A value that is already local is kept as text: a round trip through Date
// would move a time that this zone skips at the start of daylight saving.
const dueAtSchema = z.iso
  .datetime({offset: true, local: true})
  .transform(text =>
    LOCAL_DATE_TIME.test(text) ? text : toLocalDateTime(parseISO(text)),
  );

/** The fields that the user edits. */
export const reminderFieldsSchema = z.object({
  title: createRequiredText(MAX_LENGTH.title, 'Title is required'),
  tradieId: createOptional(idSchema),
  dueAt: dueAtSchema,
  repeat: z.enum(REMINDER_REPEATS),
});

export const reminderSchema = z
  .object({
    id: idSchema,
    ...reminderFieldsSchema.shape,
    repeatDayOfMonth: createOptional(z.int().min(1).max(31)),
    status: z.enum(REMINDER_STATUSES),
    createdAt: timestampSchema,
    updatedAt: createOptional(timestampSchema),
  })
  .transform(reminder => ({
    ...reminder,
    repeatDayOfMonth: getRepeatDayOfMonth(reminder),
    updatedAt: reminder.updatedAt ?? reminder.createdAt,
  }));
