import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTrade,
  buildTradie,
} from '~dev/samples/builders';
import {jobFieldsSchema} from '~domain/schemas/job';
import {reminderFieldsSchema} from '~domain/schemas/reminder';
import {tradieFieldsSchema} from '~domain/schemas/tradie';

// Each returns the fields that its form submits.
export const buildTradieFields = fields =>
  tradieFieldsSchema.parse(buildTradie(fields));
export const buildJobFields = fields => jobFieldsSchema.parse(buildJob(fields));
export const buildReminderFields = fields =>
  reminderFieldsSchema.parse(buildReminder(fields));

export const getIds = records => records.map(({id}) => id);

/** Sam has two jobs and an upcoming reminder; Jo has one job and an overdue reminder. */
export const LINKED_COLLECTIONS = buildCollections({
  customTrades: [
    buildTrade({id: 'glazier', name: 'Glazier'}),
    buildTrade({id: 'fencer', name: 'Fencer', sortOrder: 15}),
  ],
  tradies: [
    buildTradie({
      id: 'sam',
      name: 'Sam Reed',
      tradeIds: ['plumber', 'glazier'],
    }),
    buildTradie({id: 'jo', name: 'Jo Walsh', tradeIds: ['glazier']}),
  ],
  jobs: [
    buildJob({id: 'drain', date: '2026-03-01', rating: 4, costCents: 12050}),
    buildJob({
      id: 'heater',
      title: 'Hot water',
      rating: 5,
      costCents: 8000,
      siteName: 'Flat',
    }),
    buildJob({
      id: 'window',
      tradieId: 'jo',
      title: 'New pane',
      date: '2026-08-01',
      rating: 3,
      costCents: 30000,
      siteName: 'Flat',
    }),
  ],
  reminders: [
    buildReminder({id: 'upcoming', tradieId: 'sam'}),
    buildReminder({
      id: 'overdue',
      tradieId: 'jo',
      dueAt: '2027-01-05T09:00:00',
      repeat: 'yearly',
    }),
  ],
});
