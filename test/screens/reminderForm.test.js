import {screen} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {buildReminder, buildTradie} from '~dev/samples/builders';
import {
  fillFields,
  getActiveLayer,
  getControl,
  listAlerts,
  listLabels,
  pickDate,
  pressControl,
  PRIYA,
  readCollection,
  renderApp,
  SAM,
} from '../support/app';

const openReminders = async ({settings, ...options} = {}) => {
  const app = await renderApp({
    tradies: [SAM, PRIYA, buildTradie({name: 'Tom Walsh'})],
    settings: {hasSeenHibernationNotice: true, ...settings},
    ...options,
  });
  await pressControl('Reminders');
  return app;
};

const openNewReminder = async options => {
  const app = await openReminders(options);
  await pressControl('Add reminder');
  return app;
};

describe('the title', () => {
  it('defaults to the first trade when opened from Detail', async () => {
    await renderApp({tradies: [{...SAM, tradeIds: ['roofer', 'plumber']}]});

    await pressControl('Sam Reed', 'Add reminder');

    expect(getControl('Title')).toHaveDisplayValue('Rebook Roofer');
  });

  it('defaults to the name of a tradie with no trade', async () => {
    await openNewReminder();

    await pressControl('Choose a tradie', 'Tom Walsh');

    expect(getControl('Title')).toHaveDisplayValue('Rebook Tom Walsh');
  });

  it('follows a change of tradie', async () => {
    await openNewReminder();

    await pressControl('Choose a tradie', 'Sam Reed', 'Tradie', 'Priya Nair');

    expect(getControl('Title')).toHaveDisplayValue('Rebook Electrician');
  });

  it('keeps typed text when a tradie is chosen', async () => {
    await openNewReminder();
    await fillFields({Title: 'Check the tank'});

    await pressControl('Choose a tradie', 'Sam Reed');

    expect(getControl('Title')).toHaveDisplayValue('Check the tank');
  });
});

it('searches the tradie picker', async () => {
  await openNewReminder();
  await pressControl('Choose a tradie');

  await fillFields({'Find a tradie': 'electrician'});

  expect(getActiveLayer().getByRole('radio')).toHaveAccessibleName(
    /^Priya Nair/,
  );
});

describe('a new reminder', () => {
  it('is due tomorrow at the default hour from Settings', async () => {
    await openNewReminder({settings: {defaultReminderHour: 18}});

    expect(listLabels(/^(Due date|Time), /)).toEqual([
      'Due date, Sun 10 Jan 2027',
      'Time, 6:00 pm',
    ]);
  });

  it('shows the next occurrence of a repeat', async () => {
    await openNewReminder();

    await pickDate('Due date', '2027-01-31');
    await pressControl('Monthly');

    expect(screen.getByText('After that: 28 Feb 2027')).toBeVisible();
  });

  it('schedules one notification at the picked date and time', async () => {
    const app = await openNewReminder();
    await pressControl('Choose a tradie', 'Sam Reed');
    await pickDate('Due date', '2027-06-15');
    await pickDate('Time', '2027-01-09T14:30');

    await pressControl('Save reminder');

    expect([...app.notifications.scheduled.values()]).toMatchObject([
      {
        title: 'Rebook Plumber',
        timestamp: parseISO('2027-06-15T14:30:00').getTime(),
      },
    ]);
  });

  it('is rejected with a past time', async () => {
    const app = await openNewReminder();
    await fillFields({Title: 'Check the tank'});
    await pickDate('Due date', '2027-01-09');

    await pressControl('Save reminder');

    expect(listAlerts()).toEqual(['Choose a time in the future']);
    expect(app.asyncStorage.writeCount).toBe(0);
  });
});

describe('a saved reminder', () => {
  const editReminder = async fields => {
    const app = await openReminders({
      reminders: [buildReminder({id: 'termites', ...fields})],
    });
    await pressControl('Termite inspection');
    return app;
  };

  it('can be retitled while overdue', async () => {
    await editReminder({dueAt: '2027-01-06T09:00:00'});
    await fillFields({Title: 'Pest check'});

    await pressControl('Save reminder');

    expect(getControl('Pest check, 6 Jan 2027, 3 days overdue')).toBeVisible();
  });

  it('moves its notification to a new date', async () => {
    const app = await editReminder();
    await pickDate('Due date', '2027-06-15');

    await pressControl('Save reminder');

    expect([...app.notifications.scheduled.values()]).toMatchObject([
      {timestamp: parseISO('2027-06-15T09:00:00').getTime()},
    ]);
  });

  it('is saved although scheduling fails', async () => {
    const app = await editReminder();
    app.notifications.failingIds.add('termites');
    await fillFields({Title: 'Pest check'});

    await pressControl('Save reminder');

    expect(listAlerts()).toEqual(['Reminder saved']);
  });

  it('can be unlinked from its tradie', async () => {
    const app = await editReminder({tradieId: 'sam'});

    await pressControl('Unlink tradie', 'Save reminder');

    expect(await readCollection(app, 'reminders')).toMatchObject([
      {tradieId: null},
    ]);
  });
});
