import {buildJob, buildReminder} from '~dev/samples/builders';
import {
  doublePressControl,
  fillFields,
  getControl,
  getTitle,
  listAlerts,
  listLabels,
  pressControl,
  queryControl,
  readCollection,
  renderApp,
  SAM,
} from '../support/app';

const OVERDUE_REMINDER = buildReminder({
  title: 'Rebook Tank flush',
  tradieId: 'sam',
  dueAt: '2027-01-05T09:00:00',
  repeat: 'yearly',
});

const openDetail = async records => {
  const app = await renderApp({
    tradies: [SAM],
    settings: {hasSeenHibernationNotice: true},
    ...records,
  });
  await pressControl('Sam Reed');
  return app;
};

const logJob = async title => {
  await pressControl('Add job');
  await fillFields({Title: title});
  await pressControl('Save job');
};

describe('after Done', () => {
  it("logs a rated job and keeps next year's reminder with no typing", async () => {
    const app = await renderApp({
      tradies: [SAM],
      reminders: [OVERDUE_REMINDER],
    });

    await pressControl('Reminders', 'Actions for Rebook Tank flush', 'Done');
    await pressControl('Log job', '5 stars', 'Save job');

    expect(await readCollection(app, 'jobs')).toMatchObject([
      {tradieId: 'sam', title: 'Tank flush', date: '2027-01-09', rating: 5},
    ]);
    expect(getControl('Rebook Tank flush, Sam Reed, 5 Jan 2028')).toBeVisible();
  });

  it('offers no second reminder for the logged job', async () => {
    await openDetail({reminders: [OVERDUE_REMINDER]});

    await pressControl('Mark Rebook Tank flush done', 'Log job', 'Save job');

    expect(listAlerts()).toEqual(['Job saved']);
    expect(queryControl('Remind me to rebook')).not.toBeOnTheScreen();
  });

  it('offers no second reminder for a retitled job', async () => {
    await openDetail({reminders: [OVERDUE_REMINDER]});
    await pressControl('Mark Rebook Tank flush done', 'Log job');
    await fillFields({Title: 'New anode'});

    await pressControl('Save job');

    expect(queryControl('Remind me to rebook')).not.toBeOnTheScreen();
  });

  it('offers no "Log job" for a reminder without a tradie', async () => {
    await renderApp({reminders: [buildReminder()]});

    await pressControl('Reminders', 'Actions for Termite inspection', 'Done');

    expect(listLabels(/^(Log job|Undo)$/)).toEqual(['Undo']);
  });

  it('opens a prefilled form although another job is being edited', async () => {
    await openDetail({reminders: [OVERDUE_REMINDER], jobs: [buildJob()]});
    await pressControl(
      'Mark Rebook Tank flush done',
      'Blocked drain',
      'Edit job',
    );

    await pressControl('Log job');

    expect(getControl('Title')).toHaveDisplayValue('Tank flush');
  });

  it('opens one form on a double tap of "Log job"', async () => {
    await openDetail({reminders: [OVERDUE_REMINDER]});
    await pressControl('Mark Rebook Tank flush done');

    await doublePressControl('Log job');
    await pressControl('Cancel');

    expect(getTitle()).toBe('Sam Reed');
  });
});

describe('after saving a job', () => {
  it('sets a reminder a year on with no typing', async () => {
    await openDetail();
    await logJob('Tank flush');

    await pressControl('Remind me to rebook', 'Save reminder');

    expect(listLabels(/^Rebook/)).toEqual([
      'Rebook Tank flush, 9 Jan 2028, 9:00 am · Yearly',
    ]);
  });

  it('opens a prefilled form although another reminder is being edited', async () => {
    await openDetail({reminders: [buildReminder({tradieId: 'sam'})]});
    await logJob('Tank flush');
    await pressControl('Termite inspection');

    await pressControl('Remind me to rebook');

    expect(getControl('Title')).toHaveDisplayValue('Rebook Tank flush');
  });

  it("completes the tradie's overdue reminder without offering another job", async () => {
    await openDetail({reminders: [OVERDUE_REMINDER]});
    await logJob('Tank flush');

    await pressControl('Mark reminder done');

    expect(listAlerts()).toEqual(['Next due 5 Jan 2028']);
    expect(queryControl('Log job')).not.toBeOnTheScreen();
  });
});

describe('the empty Reminders screen', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Reminders');
  });

  it('suggests the common reminders', () => {
    expect(listLabels(/, (Yearly|6-monthly)$/)).toEqual([
      'Air-conditioning service, Yearly',
      'Pest inspection, Yearly',
      'Gutter clean, 6-monthly',
      'Test smoke alarms, 6-monthly',
    ]);
  });

  it('prefills the form from a suggestion', async () => {
    await pressControl('Gutter clean');

    expect(getControl('Title')).toHaveDisplayValue('Gutter clean');
    expect(getControl('6-monthly')).toBeChecked();
  });
});
