import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {isUnderWarranty} from '~domain/jobs';
import {formatInteger} from '~domain/money';
import {hasPassed} from '~domain/recurrence';

const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;

// Each takes ISO text: a local date, a local date and time, or a timestamp.
export const formatDate = text => format(parseISO(text), 'd MMM yyyy');
export const formatDateWithWeekday = text =>
  format(parseISO(text), 'EEE d MMM yyyy');
export const formatDayAndMonth = text => format(parseISO(text), 'd MMM');
export const formatMonth = text => format(parseISO(text), 'MMMM yyyy');
export const formatShortMonth = text => format(parseISO(text), 'MMM yyyy');
export const formatTime = text => format(parseISO(text), 'h:mm aaa');

export const formatHour = hour =>
  `${hour % 12 || 12}:00 ${hour < 12 ? 'am' : 'pm'}`;

export const formatCount = (count, noun) =>
  `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;

export const formatRating = rating => rating.toFixed(1);

/** Joins the non-empty `parts` for display. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the non-empty `parts` for a screen reader. */
export const joinLabel = (...parts) => parts.filter(Boolean).join(', ');

export const formatRecordCounts = ({tradies, jobs, reminders}) =>
  `${formatCount(tradies.length, 'tradie')}, ${formatCount(
    jobs.length,
    'job',
  )}` + ` and ${formatCount(reminders.length, 'reminder')}`;

const formatDayCount = dayCount => {
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return formatCount(dayCount, 'day');
  }
  return dayCount < 2 * DAYS_PER_YEAR
    ? formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month')
    : formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year');
};

export const formatReminderStatus = ({status, dueAt}, now) => {
  if (status === 'done') {
    return 'Done';
  }
  const dayCount = differenceInCalendarDays(parseISO(dueAt), now);
  if (hasPassed(dueAt, now)) {
    return dayCount === 0 ? 'Due now' : `${formatDayCount(-dayCount)} overdue`;
  }
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${formatDayCount(dayCount)}`;
};

export const formatTimeSince = (timestamp, now) => {
  const dayCount = Math.max(
    0,
    differenceInCalendarDays(now, parseISO(timestamp)),
  );
  return ['today', 'yesterday'][dayCount] ?? `${formatDayCount(dayCount)} ago`;
};

export const formatInitials = name => {
  const initials = name
    .split(/[\s("“+-]+/)
    .map(word => word.replace(/^['‘]+/, ''))
    .filter(Boolean)
    .map(word => [...word][0]);
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0] ?? ''}${lastInitial}`.toUpperCase();
};

/** Returns null when the business name only repeats the tradie's name. */
export const getDistinctBusinessName = ({name, businessName}) =>
  businessName === name ? null : businessName;

/** Returns null unless `job` is under warranty at `now`. */
export const formatWarranty = (job, now) =>
  isUnderWarranty(job, now)
    ? `Under warranty until ${formatDate(job.warrantyEndDate)}`
    : null;

export const formatContactDetails = tradie =>
  joinDetails(
    getDistinctBusinessName(tradie),
    tradie.phones[0]?.number ?? tradie.email,
  );
