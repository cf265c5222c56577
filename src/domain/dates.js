import {lightFormat} from 'date-fns/lightFormat';

// Local dates and times are stored without an offset, so they keep their
// wall-clock value in any time zone, and they sort as strings. Read them with
// date-fns parseISO: `new Date('2027-01-09')` is midnight UTC, not local.

export const toLocalDate = date => lightFormat(date, 'yyyy-MM-dd');

export const toLocalDateTime = date =>
  lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
