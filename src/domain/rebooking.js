import {addDays} from 'date-fns/addDays';
import {toLocalDate} from './dates';
import {MAX_LENGTH} from './limits';
import {getNextOccurrence} from './recurrence';
import {groupReminders, isDueSoon} from './reminders';
import {normalizeText, truncateText} from './text';
import {UNASSIGNED_TRADE} from './trades';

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

const GENERIC_TRADE_IDS = [UNASSIGNED_TRADE.id, 'other'];

export const getDefaultReminderTitle = (tradie, firstTrade) =>
  buildRebookTitle(
    GENERIC_TRADE_IDS.includes(firstTrade.id) ? tradie.name : firstTrade.name,
  );

export const getDefaultDueAt = (hour, now) =>
  buildDueAt(toLocalDate(addDays(now, 1)), hour);

/** Returns the Job Form values for the work that `reminder` was about. */
export const draftJobFromReminder = (reminder, tradie, firstTrade) => {
  const subject = reminder.title.replace(REBOOK_PREFIX, '');
  // The subject of a default title is a trade or a person rather than work.
  const isDefaultTitle =
    reminder.title === getDefaultReminderTitle(tradie, firstTrade);
  return {
    tradieId: tradie.id,
    title: isDefaultTitle ? `${subject} visit` : subject,
  };
};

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
 * for a reminder that it may fulfil, `{type: 'none'}` when this work already has
 * a distant reminder, and otherwise `{type: 'rebook'}`.
 */
export const chooseJobFollowUp = (job, reminders, now) => {
  const {overdue, upcoming} = groupReminders(
    reminders.filter(reminder => reminder.tradieId === job.tradieId),
    now,
  );
  const isSameWork = reminder => getWorkKey(reminder) === getWorkKey(job);
  const reminder = [...overdue, ...upcoming].find(isSameWork) ?? overdue[0];

  if (!reminder) {
    return {type: 'rebook'};
  }
  return isDueSoon(reminder, now)
    ? {type: 'complete', reminder}
    : {type: 'none'};
};
