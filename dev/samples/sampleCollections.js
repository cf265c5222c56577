import {addDays} from 'date-fns/addDays';
import {addYearsToLocalDate, toLocalDate} from '~domain/dates';
import {
  buildCollections,
  buildJob,
  buildPhones,
  buildReminder,
  buildTrade,
  buildTradie,
} from './builders';
import {SAMPLE_JOB_ROWS} from './sampleJobs';
import {SAMPLE_TRADIE_ROWS} from './sampleTradies';

// Columns: tradieId, days until due, title, repeat, status.
const SAMPLE_REMINDER_ROWS = [
  ['mia', -3, 'Termite inspection', 'yearly', 'upcoming'],
  ['dev', 12, 'Rebook Air-conditioning', 'yearly', 'upcoming'],
  ['hamish', 62, 'Gutter clean', 'sixMonthly', 'upcoming'],
  ['sam', 360, 'Rebook Plumber', 'yearly', 'upcoming'],
  ['aisha', -26, 'Test smoke alarms', 'none', 'done'],
];

/** Returns one household's records, dated relative to `now`. */
export const createSampleCollections = now => {
  const createdAt = addDays(now, -200).toISOString();
  const timestamps = {createdAt, updatedAt: createdAt};

  const tradies = SAMPLE_TRADIE_ROWS.map(
    ([id, name, businessName, tradeIds, number, fields]) =>
      buildTradie({
        id,
        name,
        businessName,
        tradeIds,
        phones: buildPhones(number),
        ...fields,
        ...timestamps,
      }),
  );

  const jobs = SAMPLE_JOB_ROWS.map(
    ([
      tradieId,
      daysAgo,
      title,
      costCents,
      rating,
      siteName,
      {warrantyYears, ...fields} = {},
    ]) => {
      const date = toLocalDate(addDays(now, -daysAgo));
      const warrantyEndDate =
        warrantyYears && addYearsToLocalDate(date, warrantyYears);
      return buildJob({
        tradieId,
        date,
        title,
        costCents,
        rating,
        siteName,
        warrantyEndDate,
        ...fields,
        ...timestamps,
      });
    },
  );

  const reminders = SAMPLE_REMINDER_ROWS.map(
    ([tradieId, dayCount, title, repeat, status]) => {
      const dueAt = `${toLocalDate(addDays(now, dayCount))}T09:00:00`;
      return buildReminder({
        tradieId,
        dueAt,
        title,
        repeat,
        status,
        ...timestamps,
      });
    },
  );

  return buildCollections({
    customTrades: [buildTrade({id: 'glazier', name: 'Glazier', ...timestamps})],
    tradies,
    jobs,
    reminders,
    settings: {lastExportedAt: addDays(now, -12).toISOString()},
  });
};
