import fc from 'fast-check';
import {REMINDER_REPEATS} from '~domain/schemas/reminder';
import * as actions from '~redux/actions';
import {collectionsArbitrary, createText} from '../arbitraries';
import {
  buildJobFields,
  buildReminderFields,
  buildTradieFields,
  LINKED_COLLECTIONS,
} from './records';

// Each takes generated values and the records on the user's screen, and returns
// a change, or undefined when the record that it needs does not exist.
const CHANGE_BUILDERS = {
  addTradie: ({id, text, trade}) =>
    actions.addTradies([
      {id, ...buildTradieFields({name: text, tradeIds: [trade.id]})},
    ]),
  updateTradie: ({tradie, text, trade}) =>
    tradie &&
    actions.updateTradie({
      id: tradie.id,
      fields: {name: text, tradeIds: [trade.id]},
    }),
  deleteTradie: ({tradie}) => tradie && actions.deleteTradie({id: tradie.id}),
  addJob: ({id, tradie, text}) =>
    tradie &&
    actions.addJob({
      id,
      fields: buildJobFields({tradieId: tradie.id, title: text}),
    }),
  updateJob: ({job, tradie, text}) =>
    job &&
    actions.updateJob({id: job.id, fields: {tradieId: tradie.id, title: text}}),
  deleteJob: ({job}) => job && actions.deleteJob({id: job.id}),
  addReminder: ({id, tradie, text, dueAt, repeat}) =>
    actions.addReminder({
      id,
      fields: buildReminderFields({
        tradieId: tradie?.id,
        title: text,
        dueAt,
        repeat,
      }),
    }),
  updateReminder: ({reminder, tradie, dueAt, repeat}) =>
    reminder &&
    actions.updateReminder({
      id: reminder.id,
      fields: buildReminderFields({tradieId: tradie?.id, dueAt, repeat}),
    }),
  markDone: ({reminder}) =>
    reminder && actions.markReminderDone({id: reminder.id}),
  markSnoozed: ({reminder}) =>
    reminder && actions.markReminderSnoozed({id: reminder.id}),
  reopenReminder: ({reminder}) =>
    reminder && actions.reopenReminder({id: reminder.id}),
  deleteReminder: ({reminder}) =>
    reminder && actions.deleteReminder({id: reminder.id}),
  restoreReminder: ({reminder}) =>
    reminder && actions.restoreReminder(reminder),
  addTrade: ({id, tradeName}) => actions.addTrade({id, name: tradeName}),
  renameTrade: ({trade, tradeName}) =>
    actions.renameTrade({id: trade.id, name: tradeName}),
  deleteTrade: ({trade}) => actions.deleteTrade({id: trade.id}),
  updateSettings: ({recordIndex}) =>
    actions.updateSettings({defaultReminderHour: recordIndex}),
  mergeBackup: ({backup}) => actions.mergeBackup(backup),
  replaceCollections: ({backup}) => actions.replaceCollections(backup),
};

export const userActionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(CHANGE_BUILDERS)),
  // A small range makes concurrent actions meet on one record.
  recordIndex: fc.nat(2),
  text: createText(80),
  tradeName: fc.constantFrom('Glazier', 'glazier', 'Arborist', 'Plumber'),
  dueAt: fc.constantFrom(
    '2027-01-01T09:00:00',
    '2027-01-10T09:00:00',
    '2027-01-31T17:30:00',
    '2027-10-03T02:30:00',
  ),
  repeat: fc.constantFrom(...REMINDER_REPEATS),
});

export const backupArbitrary = fc.oneof(
  fc.constant(LINKED_COLLECTIONS),
  collectionsArbitrary,
);

/** Returns the change for `userAction` on a screen that shows `collections`. */
export const buildChange = (userAction, {collections, backup, id}) => {
  const pickRecord = records =>
    records.at(-1 - (userAction.recordIndex % records.length));
  return CHANGE_BUILDERS[userAction.name]({
    ...userAction,
    id,
    backup,
    tradie: pickRecord(collections.tradies),
    trade: pickRecord(collections.trades),
    job: pickRecord(collections.jobs),
    reminder: pickRecord(collections.reminders),
  });
};
