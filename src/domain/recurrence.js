import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';
import {setDate} from 'date-fns/setDate';
import {replaceDate, toLocalDateTime} from './dates';

const REPEAT_MONTHS = {monthly: 1, quarterly: 3, sixMonthly: 6, yearly: 12};
const SNOOZE_DAYS = 7;

export const getDayOfMonth = dueAt => parseISO(dueAt).getDate();

export const getRepeatDayOfMonth = ({repeatDayOfMonth, dueAt}) =>
  repeatDayOfMonth ?? getDayOfMonth(dueAt);

export const hasPassed = (dueAt, now) => dueAt <= toLocalDateTime(now);

/** Returns the first occurrence after both `dueAt` and `now`. `repeat` is not 'none'. */
export const getNextOccurrence = (reminder, now) => {
  const {dueAt, repeat} = reminder;
  const repeatDayOfMonth = getRepeatDayOfMonth(reminder);
  let occurrence = dueAt;
  do {
    const month = addMonths(parseISO(occurrence), REPEAT_MONTHS[repeat]);
    const day = Math.min(repeatDayOfMonth, getDaysInMonth(month));
    occurrence = replaceDate(dueAt, setDate(month, day));
  } while (hasPassed(occurrence, now));
  return occurrence;
};

export const completeReminder = (reminder, now) => {
  const updatedAt = now.toISOString();
  if (reminder.repeat === 'none') {
    return {...reminder, status: 'done', updatedAt};
  }
  return {
    ...reminder,
    dueAt: getNextOccurrence(reminder, now),
    repeatDayOfMonth: getRepeatDayOfMonth(reminder),
    updatedAt,
  };
};

export const snoozeReminder = (reminder, now) => {
  const snoozeFrom = date =>
    replaceDate(reminder.dueAt, addDays(date, SNOOZE_DAYS));
  const snoozedDueAt = snoozeFrom(parseISO(reminder.dueAt));
  const dueAt = hasPassed(snoozedDueAt, now) ? snoozeFrom(now) : snoozedDueAt;
  return {
    ...reminder,
    dueAt,
    repeatDayOfMonth: getDayOfMonth(dueAt),
    updatedAt: now.toISOString(),
  };
};

/**
 * Applies form `fields`. A new calendar day resets `repeatDayOfMonth`, and a
 * new `dueAt` reopens a done reminder.
 */
export const editReminder = (reminder, fields) => {
  const isSameDay = fields.dueAt.slice(0, 10) === reminder.dueAt.slice(0, 10);
  return {
    ...reminder,
    ...fields,
    repeatDayOfMonth: isSameDay
      ? reminder.repeatDayOfMonth
      : getDayOfMonth(fields.dueAt),
    status: fields.dueAt === reminder.dueAt ? reminder.status : 'upcoming',
  };
};
