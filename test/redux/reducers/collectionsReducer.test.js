import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTradie,
} from '~dev/samples/builders';
import * as actions from '~redux/actions';
import {
  buildJobFields,
  buildReminderFields,
  buildTradieFields,
  getIds,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {
  installFakeClock,
  launchWithData,
  NOW,
} from '../../support/store/testApp';

installFakeClock();

const updatedAt = NOW.toISOString();
const NEW_RECORD = {id: 'new', createdAt: updatedAt, updatedAt};
const [sam, jo] = LINKED_COLLECTIONS.tradies;
const [drain] = LINKED_COLLECTIONS.jobs;
const [upcoming] = LINKED_COLLECTIONS.reminders;

const applyChanges = async (...changes) => {
  const app = await launchWithData(LINKED_COLLECTIONS);
  await Promise.all(changes.map(app.commitChange));
  return app.getCollections();
};

describe('tradies', () => {
  it('adds a complete record', async () => {
    const {tradies} = await applyChanges(
      actions.addTradies([{id: 'new', ...buildTradieFields()}]),
    );

    expect(tradies).toEqual([sam, jo, buildTradie(NEW_RECORD)]);
  });

  it('updates the given fields and updatedAt of one record', async () => {
    const {tradies} = await applyChanges(
      actions.updateTradie({id: 'sam', fields: {isFavourite: true}}),
    );

    expect(tradies).toEqual([{...sam, isFavourite: true, updatedAt}, jo]);
  });

  it('deletes a tradie with its jobs and reminders', async () => {
    expect(await applyChanges(actions.deleteTradie({id: 'sam'}))).toMatchObject(
      {
        tradies: [{id: 'jo'}],
        jobs: [{id: 'window'}],
        reminders: [{id: 'overdue'}],
      },
    );
  });
});

describe('jobs', () => {
  it('adds a complete record', async () => {
    const {jobs} = await applyChanges(
      actions.addJob({id: 'new', fields: buildJobFields()}),
    );

    expect(jobs.at(-1)).toEqual(buildJob(NEW_RECORD));
  });

  it.each([{tradieId: 'jo'}, {rating: null}])(
    'applies the edit %j',
    async fields => {
      const {jobs} = await applyChanges(
        actions.updateJob({id: 'drain', fields}),
      );

      expect(jobs[0]).toEqual({...drain, ...fields, updatedAt});
    },
  );

  it('deletes one job', async () => {
    const {jobs} = await applyChanges(actions.deleteJob({id: 'heater'}));

    expect(getIds(jobs)).toEqual(['drain', 'window']);
  });
});

describe('reminders', () => {
  const {id} = upcoming;

  it('adds a complete record', async () => {
    const {reminders} = await applyChanges(
      actions.addReminder({id: 'new', fields: buildReminderFields()}),
    );

    expect(reminders.at(-1)).toEqual(buildReminder(NEW_RECORD));
  });

  it.each([
    {change: actions.markReminderDone({id}), expected: {status: 'done'}},
    {
      change: actions.markReminderSnoozed({id}),
      expected: {dueAt: '2027-03-17T09:00:00', repeatDayOfMonth: 17},
    },
    {
      change: actions.updateReminder({
        id,
        fields: {dueAt: '2027-05-31T08:00:00'},
      }),
      expected: {dueAt: '2027-05-31T08:00:00', repeatDayOfMonth: 31},
    },
  ])('applies $change.type', async ({change, expected}) => {
    const {reminders} = await applyChanges(change);

    expect(reminders[0]).toEqual({...upcoming, ...expected, updatedAt});
  });

  it('reopens a done reminder', async () => {
    const {reminders} = await applyChanges(
      actions.markReminderDone({id}),
      actions.reopenReminder({id}),
    );

    expect(reminders[0].status).toBe('upcoming');
  });

  it.each([
    actions.markReminderDone({id}),
    actions.markReminderSnoozed({id}),
    actions.deleteReminder({id}),
  ])('undoes $type with a new updatedAt', async change => {
    const {reminders} = await applyChanges(
      change,
      actions.restoreReminder(upcoming),
    );

    expect(reminders.filter(reminder => reminder.id === id)).toEqual([
      {...upcoming, updatedAt},
    ]);
  });
});

describe('trades', () => {
  it('adds a custom trade after the others', async () => {
    const {trades} = await applyChanges(
      actions.addTrade({id: 'new', name: 'Arborist'}),
    );

    expect(trades.at(-1)).toEqual({
      id: 'new',
      name: 'Arborist',
      isBuiltIn: false,
      sortOrder: 16,
      updatedAt,
    });
  });

  it.each(['Fencing', 'FENCER'])('renames Fencer to %s', async name => {
    const {trades} = await applyChanges(
      actions.renameTrade({id: 'fencer', name}),
    );

    expect(trades.at(-1)).toMatchObject({id: 'fencer', name, updatedAt});
  });

  it('removes a deleted trade from its tradies', async () => {
    const {trades, tradies} = await applyChanges(
      actions.deleteTrade({id: 'glazier'}),
    );

    expect(getIds(trades)).not.toContain('glazier');
    expect(tradies).toEqual([
      {...sam, tradeIds: ['plumber'], updatedAt},
      {...jo, tradeIds: [], updatedAt},
    ]);
  });
});

describe('settings', () => {
  it('keeps the settings that are not given', async () => {
    const {settings} = await applyChanges(
      actions.updateSettings({currencySymbol: '£'}),
    );

    expect(settings).toEqual({
      ...LINKED_COLLECTIONS.settings,
      currencySymbol: '£',
    });
  });
});

describe('mergeBackup', () => {
  it('adds the imported records to the local ones', async () => {
    const backup = buildCollections({tradies: [buildTradie({id: 'new'})]});

    const {tradies} = await applyChanges(actions.mergeBackup(backup));

    expect(getIds(tradies)).toEqual(['sam', 'jo', 'new']);
  });
});
