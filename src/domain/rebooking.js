import {addDays} from 'date-fns/addDays';
import {toLocalDate} from './dates';
import {MAX_LENGTH} from './limits';
import {getNextOccurrence} from './recurrence';
import {groupReminders} from './reminders';
import {normalizeText, truncateText} from './text';

const REBOOK_PREFIX = /^rebook:?\s+(?=\S)/i;

export const REMINDER_SUGGESTIONS = [
  {
    title: 'Air-conditioning service',
    repeat: 'yearly',
    tradeId: 'air-conditioning',
  },
  {title: 'Pest inspection', repeat: 'yearly', tradeId: 'pest-control'},
  {title: 'Gutter clean', repeat: 'sixMonthly', tradeId: 'roofer'},
  {title: 'Test smoke alarms', repeat: 'sixMonthly', tradeId: 'electrician'},
];

const buildRebookTitle = subject =>
  truncateText(`Rebook ${subject}`, MAX_LENGTH.title);

/** A job and a reminder are about the same work when their keys are equal. */
const getWorkKey = ({title}) =>
  normalizeText(buildRebookTitle(title.replace(REBOOK_PREFIX, '')));

const buildDueAt = (localDate, hour) =>
  `${localDate}T${String(hour).padStart(2, '0')}:00:00`;

/** `firstTrade` is ignored when the tradie has no trades. */
export const getDefaultReminderTitle = (tradie, firstTrade) =>
  buildRebookTitle(tradie.tradeIds.length > 0 ? firstTrade.name : tradie.name);

export const getDefaultDueAt = (hour, now) =>
  buildDueAt(toLocalDate(addDays(now, 1)), hour);

/** Returns the Job Form values for the work that `reminder` was about. */
export const draftJobFromReminder = reminder => ({
  tradieId: reminder.tradieId,
  title: reminder.title.replace(REBOOK_PREFIX, ''),
});

/** Returns the Reminder Form values for the next anniversary of `job`. */
export const draftReminderFromJob = (job, hour, now) => ({
  tradieId: job.tradieId,
  title: buildRebookTitle(job.title),
  dueAt: getNextOccurrence(
    {dueAt: buildDueAt(job.date, hour), repeat: 'yearly'},
    now,
  ),
  repeat: 'yearly',
});

/**
 * Returns what to offer after `job` is logged: `{type: 'complete', reminder}`
 * for an overdue reminder of its tradie, `{type: 'none'}` when this work
 * already has an upcoming reminder, and otherwise `{type: 'rebook'}`.
 */
export const chooseJobFollowUp = (job, reminders, now) => {
  const {overdue, upcoming} = groupReminders(
    reminders.filter(reminder => reminder.tradieId === job.tradieId),
    now,
  );
  const isSameWork = reminder => getWorkKey(reminder) === getWorkKey(job);

  if (upcoming.some(isSameWork) && !overdue.some(isSameWork)) {
    return {type: 'none'};
  }
  return overdue.length > 0
    ? {type: 'complete', reminder: overdue.find(isSameWork) ?? overdue[0]}
    : {type: 'rebook'};
};
