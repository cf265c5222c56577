import * as actions from '~redux/actions';
import {
  buildJobFields,
  buildReminderFields,
  buildTradieFields,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {installFakeClock, launchWithData} from '../../support/store/testApp';

installFakeClock();

describe('a change queued behind the deletion of its tradie', () => {
  it.each([
    actions.updateTradie({id: 'sam', fields: {isFavourite: true}}),
    actions.addJob({id: 'new', fields: buildJobFields({tradieId: 'sam'})}),
    actions.updateJob({id: 'drain', fields: {rating: 1}}),
    actions.updateJob({id: 'window', fields: {tradieId: 'sam'}}),
    actions.addReminder({
      id: 'new',
      fields: buildReminderFields({tradieId: 'sam'}),
    }),
    actions.updateReminder({id: 'upcoming', fields: buildReminderFields()}),
    actions.updateReminder({
      id: 'overdue',
      fields: buildReminderFields({tradieId: 'sam'}),
    }),
    actions.markReminderDone({id: 'upcoming'}),
    actions.markReminderSnoozed({id: 'upcoming'}),
    actions.reopenReminder({id: 'upcoming'}),
    actions.restoreReminder(LINKED_COLLECTIONS.reminders[0]),
  ])('is rejected for $type of $payload.id', async change => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    app.commitChange(actions.deleteTradie({id: 'sam'}));

    await expect(app.commitChange(change)).rejects.toThrow(
      'has no record with id',
    );
  });
});

describe('a change queued behind the deletion of its trade', () => {
  const fields = buildTradieFields({tradeIds: ['glazier']});

  it.each([
    actions.addTradies([{id: 'new', ...fields}]),
    actions.updateTradie({id: 'sam', fields}),
    actions.renameTrade({id: 'glazier', name: 'Glass'}),
  ])('is rejected for $type', async change => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    app.commitChange(actions.deleteTrade({id: 'glazier'}));

    await expect(app.commitChange(change)).rejects.toThrow('id glazier');
  });
});

describe('a change to the trades', () => {
  it.each([
    ['already has the name', actions.addTrade({id: 'new', name: 'GLAZIER'})],
    [
      'already has the name',
      actions.renameTrade({id: 'fencer', name: 'plumber'}),
    ],
    ['No custom trade', actions.renameTrade({id: 'plumber', name: 'Drainer'})],
    ['No custom trade', actions.deleteTrade({id: 'plumber'})],
  ])('is rejected with %j for %j', async (expectedMessage, change) => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await expect(app.commitChange(change)).rejects.toThrow(expectedMessage);
  });
});
