import {hasPassed} from '~domain/recurrence';
import {reminderFieldsSchema} from '~domain/schemas/reminder';

export const REPEAT_LABELS = {
  none: 'None',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  sixMonthly: '6-monthly',
  yearly: 'Yearly',
};

/** A past time is valid only if it is the `savedDueAt` of the reminder being edited. */
export const createReminderFormSchema = ({savedDueAt, now}) =>
  reminderFieldsSchema.refine(
    ({dueAt}) => dueAt === savedDueAt || !hasPassed(dueAt, now),
    {
      path: ['dueAt'],
      error: 'Choose a time in the future',
    },
  );
