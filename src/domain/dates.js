import {addYears} from 'date-fns/addYears';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

export const EPOCH_TIMESTAMP = new Date(0).toISOString();

// Local dates and times are stored without an offset, so they keep their
// wall-clock value in any time zone, and they sort as strings. Read them with
// date-fns parseISO: `new Date('2027-01-09')` is midnight UTC, not local.

export const toLocalDate = date => lightFormat(date, 'yyyy-MM-dd');

export const toLocalDateTime = date =>
  lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");

/** Returns `localDateTime` on the calendar day of `date`, at the same time. */
export const replaceDate = (localDateTime, date) =>
  `${toLocalDate(date)}T${localDateTime.split('T')[1]}`;

/** Returns `localDateTime` at the hour and minute of `date`, on the same day. */
export const replaceTime = (localDateTime, date) =>
  `${localDateTime.split('T')[0]}T${lightFormat(date, 'HH:mm')}:00`;

export const addYearsToLocalDate = (localDate, yearCount) =>
  toLocalDate(addYears(parseISO(localDate), yearCount));
