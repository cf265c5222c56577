import {parseISO} from 'date-fns/parseISO';
import {buildReminder} from '~dev/samples/builders';
import {
  advanceTime,
  doublePressControl,
  getControl,
  listAlerts,
  listHeadings,
  listLabels,
  performAccessibilityAction,
  pressControl,
  pressSwipeAction,
  queryControl,
  renderApp,
  resumeApp,
  SAM,
  suspendCalls,
} from '../support/app';

const openReminders = async (fields, options) => {
  const reminder = buildReminder({
    id: 'pool',
    title: 'Pool service',
    dueAt: '2027-01-20T09:00:00',
    ...fields,
  });
  const app = await renderApp({reminders: [reminder], ...options});
  await pressControl('Reminders');
  return app;
};

const chooseMenuAction = label =>
  pressControl('Actions for Pool service', label);

const listRows = () => listLabels(/^Pool service, /);

const ACTION_CASES = [
  ['Done', ['Pool service, 20 Jan 2027, Done']],
  ['Snooze 1 week', ['Pool service, 27 Jan 2027, In 18 days']],
  ['Delete', []],
];

it('groups reminders into Overdue, Upcoming and Done', async () => {
  const reminders = [
    {dueAt: '2026-06-01T09:00:00', status: 'done'},
    {dueAt: '2027-01-10T09:00:00'},
    {dueAt: '2027-01-06T09:00:00'},
  ].map(fields => buildReminder({title: 'Pool service', ...fields}));
  await renderApp({reminders});

  await pressControl('Reminders');

  expect(listHeadings()).toEqual(['Reminders', 'Overdue', 'Upcoming', 'Done']);
  expect(listRows()).toEqual([
    'Pool service, 6 Jan 2027, 3 days overdue',
    'Pool service, 10 Jan 2027, Tomorrow',
    'Pool service, 1 Jun 2026, Done',
  ]);
});

describe.each([
  ['a swipe', label => pressSwipeAction('Pool service', label)],
  ['the row menu', chooseMenuAction],
  [
    'a screen reader',
    label => performAccessibilityAction('Pool service', label),
  ],
])('%s', (inputName, chooseAction) => {
  it.each(ACTION_CASES)('performs %s', async (label, expectedRows) => {
    await openReminders();

    await chooseAction(label);

    expect(listRows()).toEqual(expectedRows);
  });

  it('reopens a done reminder', async () => {
    await openReminders({status: 'done'});

    await chooseAction('Reopen');

    expect(listHeadings()).toEqual(['Reminders', 'Upcoming']);
  });
});

describe('swipe actions', () => {
  it('are hidden from screen readers until the row is swiped', async () => {
    await openReminders();

    expect(queryControl('Delete')).not.toBeOnTheScreen();
  });

  it('give haptic feedback on opening and on the tap', async () => {
    const app = await openReminders();

    await pressSwipeAction('Pool service', 'Done');

    expect(app.haptics.impactCount).toBe(2);
  });
});

it.each(['Done', 'Snooze 1 week', 'Delete'])(
  'restores the reminder and its notification on Undo of %s',
  async label => {
    const app = await openReminders();
    await chooseMenuAction(label);

    await pressControl('Undo');

    expect(listRows()).toEqual(['Pool service, 20 Jan 2027, In 11 days']);
    expect(app.notifications.scheduled.get('pool').timestamp).toBe(
      parseISO('2027-01-20T09:00:00').getTime(),
    );
  },
);

it.each(['Done', 'Delete'])('cancels the notification on %s', async label => {
  const app = await openReminders();

  await chooseMenuAction(label);

  expect(app.notifications.scheduled.size).toBe(0);
});

it('leaves the row unchanged when the write fails', async () => {
  const app = await openReminders();
  app.asyncStorage.shouldFailWrites = true;

  await chooseMenuAction('Done');

  expect(listAlerts()).toEqual(["Couldn't save"]);
  expect(listRows()).toEqual(['Pool service, 20 Jan 2027, In 11 days']);
});

describe('a row moves to Overdue', () => {
  it('when its time passes on screen', async () => {
    await openReminders({}, {now: '2027-01-20T08:59:50'});
    expect(listHeadings()).toEqual(['Reminders', 'Upcoming']);

    await advanceTime(10_000);

    expect(listHeadings()).toEqual(['Reminders', 'Overdue']);
  });

  it('when its time passes in the background', async () => {
    await openReminders();

    jest.setSystemTime(parseISO('2027-01-21T12:00:00'));
    await resumeApp();

    expect(listHeadings()).toEqual(['Reminders', 'Overdue']);
  });
});

describe('Done on Detail', () => {
  let app;

  beforeEach(async () => {
    const reminder = buildReminder({
      title: 'Mow',
      tradieId: 'sam',
      dueAt: '2027-01-20T09:00:00',
      repeat: 'monthly',
    });
    app = await renderApp({tradies: [SAM], reminders: [reminder]});
    await pressControl('Sam Reed');
  });

  it('says when a repeating reminder is next due', async () => {
    await pressControl('Mark Mow done');

    expect(listAlerts()).toEqual(['Next due 20 Feb 2027']);
  });

  it('advances one interval on a double tap', async () => {
    await doublePressControl('Mark Mow done');

    expect(getControl('Mow')).toHaveTextContent(/20 Feb 2027/);
  });

  it('advances one interval when tapped again during a slow write', async () => {
    const resumeWrites = suspendCalls(app.asyncStorage, 'setMany');

    await pressControl('Mark Mow done', 'Mark Mow done');
    await resumeWrites();

    expect(getControl('Mow')).toHaveTextContent(/20 Feb 2027/);
  });
});
