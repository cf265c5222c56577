import {buildCollections, buildReminder} from '~dev/samples/builders';
import * as actions from '~redux/actions';
import {selectNotificationPermission} from '~redux/reducers/notificationsSlice';
import {
  refreshNotificationPermission,
  requestNotificationPermission,
  syncNotifications,
} from '~redux/thunks/notifications';
import {
  buildReminderFields,
  getIds,
  LINKED_COLLECTIONS,
} from '../../support/store/records';
import {
  createApp,
  flushPromises,
  installFakeClock,
  launchApp,
  launchWithData,
} from '../../support/store/testApp';

installFakeClock();

const AFTER_DUE_TIME = new Date('2027-03-10T10:00:00');

const getScheduledIds = app => [...app.notifications.scheduled.keys()];

const commitAndSync = async (app, change) => {
  await app.commitChange(change);
  await flushPromises();
};

const buildYearlySeries = length =>
  Array.from({length}, (_, index) =>
    buildReminder({dueAt: `${2028 + index}-01-01T09:00:00`}),
  );

describe('syncNotifications', () => {
  it('schedules the future reminders on launch', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    expect(getScheduledIds(app)).toEqual(['upcoming']);
  });

  it('cancels nothing before the data has loaded', async () => {
    const app = createApp(await launchWithData(LINKED_COLLECTIONS));

    await app.dispatch(syncNotifications());

    expect(getScheduledIds(app)).toEqual(['upcoming']);
  });

  it.each([
    {
      change: actions.addReminder({id: 'new', fields: buildReminderFields()}),
      expectedIds: ['upcoming', 'new'],
    },
    {
      change: actions.markReminderDone({id: 'overdue'}),
      expectedIds: ['upcoming', 'overdue'],
    },
    {
      change: actions.markReminderSnoozed({id: 'overdue'}),
      expectedIds: ['upcoming', 'overdue'],
    },
    {change: actions.markReminderDone({id: 'upcoming'}), expectedIds: []},
    {change: actions.deleteReminder({id: 'upcoming'}), expectedIds: []},
    {change: actions.deleteTradie({id: 'sam'}), expectedIds: []},
    {change: actions.replaceCollections(buildCollections()), expectedIds: []},
  ])(
    'schedules $expectedIds after $change.type',
    async ({change, expectedIds}) => {
      const app = await launchWithData(LINKED_COLLECTIONS);

      await commitAndSync(app, change);

      expect(getScheduledIds(app)).toEqual(expectedIds);
    },
  );

  it('updates the body when the tradie is renamed', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await commitAndSync(
      app,
      actions.updateTradie({id: 'sam', fields: {name: 'Samuel'}}),
    );

    expect(app.notifications.scheduled.get('upcoming').body).toContain(
      'Samuel',
    );
  });

  it('schedules the soonest 50, soonest first', async () => {
    const series = buildYearlySeries(52);

    const app = await launchWithData(
      buildCollections({reminders: [...series].reverse()}),
    );

    expect(getScheduledIds(app)).toEqual(getIds(series.slice(0, 50)));
  });

  it('schedules the 51st when an earlier one is deleted', async () => {
    const reminders = buildYearlySeries(51);
    const app = await launchWithData(buildCollections({reminders}));

    await commitAndSync(app, actions.deleteReminder({id: reminders[0].id}));

    expect(getScheduledIds(app)).toEqual(getIds(reminders.slice(1)));
  });

  it('keeps the undelivered trigger of an overdue reminder', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    jest.setSystemTime(AFTER_DUE_TIME);

    expect(getScheduledIds(await launchApp(app))).toEqual(['upcoming']);
  });

  it('cancels the next occurrence when Done is undone', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    await commitAndSync(app, actions.markReminderDone({id: 'overdue'}));

    await commitAndSync(
      app,
      actions.restoreReminder(LINKED_COLLECTIONS.reminders[1]),
    );

    expect(getScheduledIds(app)).toEqual(['upcoming']);
  });

  it('dismisses a displayed notification when its reminder is done', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    jest.setSystemTime(AFTER_DUE_TIME);
    app.notifications.deliverNotification('upcoming');

    await commitAndSync(app, actions.markReminderDone({id: 'upcoming'}));

    expect(app.notifications.displayed.size).toBe(0);
  });

  it('keeps 09:00 after a change of time zone', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    global.setTimeZone('Europe/London');

    await app.dispatch(syncNotifications());

    expect(app.notifications.scheduled.get('upcoming').timestamp).toBe(
      Date.parse('2027-03-10T09:00:00Z'),
    );
  });

  it('schedules the others when one fails', async () => {
    const reminders = buildYearlySeries(3);
    const app = await launchWithData();
    app.notifications.failingIds.add(reminders[0].id);

    await commitAndSync(
      app,
      actions.mergeBackup(buildCollections({reminders})),
    );

    expect(getScheduledIds(app)).toEqual(getIds(reminders.slice(1)));
  });

  it('schedules when the existing triggers cannot be listed', async () => {
    const app = await launchWithData();
    jest
      .spyOn(app.notifications, 'getTriggers')
      .mockRejectedValue(new Error('List failed'));

    await commitAndSync(app, actions.mergeBackup(LINKED_COLLECTIONS));

    expect(getScheduledIds(app)).toEqual(['upcoming']);
  });

  it('does not delay a save while scheduling is pending', async () => {
    const app = await launchWithData();
    app.notifications.scheduleNotification = () => new Promise(() => {});

    await app.commitChange(
      actions.addReminder({id: 'new', fields: buildReminderFields()}),
    );

    expect(getIds(app.getCollections().reminders)).toEqual(['new']);
  });
});

describe('requestNotificationPermission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('records the answer %s', async (answer, expected) => {
    const app = await launchWithData();
    app.notifications.requestResult = answer;

    expect(await app.dispatch(requestNotificationPermission())).toBe(expected);
    expect(app.selectValue(selectNotificationPermission)).toBe(answer);
  });

  it('recreates triggers that the system discarded', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.notifications.scheduled.clear();

    await app.dispatch(requestNotificationPermission());
    await flushPromises();

    expect(getScheduledIds(app)).toEqual(['upcoming']);
  });

  it('resolves to false when the request fails', async () => {
    const app = await launchWithData();
    jest
      .spyOn(app.notifications, 'requestPermission')
      .mockRejectedValue(new Error('Request failed'));

    expect(await app.dispatch(requestNotificationPermission())).toBe(false);
  });
});

describe('refreshNotificationPermission', () => {
  it('reads a change made in system Settings', async () => {
    const app = await launchWithData();
    app.notifications.permission = 'denied';

    await app.dispatch(refreshNotificationPermission());

    expect(app.selectValue(selectNotificationPermission)).toBe('denied');
  });
});
