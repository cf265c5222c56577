import {fireEvent, screen} from '@testing-library/react-native';
import {buildJob, buildPhones, buildReminder} from '~dev/samples/builders';
import {
  getControl,
  getTitle,
  listAlerts,
  listLabels,
  longPressControl,
  performAccessibilityAction,
  pressControl,
  renderApp,
  SAM,
} from '../support/app';

const FULL_TRADIE = {
  ...SAM,
  businessName: 'Reed & Sons',
  tradeIds: ['plumber', 'roofer'],
  email: 'sam@reed.example',
  website: 'https://reed.example',
  address: 'Newtown',
  notes: 'Ring before 8',
};

const openDetail = async (tradie, records) => {
  const app = await renderApp({tradies: [tradie], ...records});
  await pressControl(tradie.name);
  return app;
};

describe('the profile', () => {
  it('shows every saved field', async () => {
    await openDetail(FULL_TRADIE);

    [
      'Sam Reed',
      'Reed & Sons',
      'Plumber',
      'Roofer',
      '0400 000 111',
      'sam@reed.example',
      'reed.example',
      'Newtown',
      'Ring before 8',
    ].forEach(text => expect(screen.getByText(text)).toBeVisible());
  });

  it('lists jobs newest first', async () => {
    const jobs = ['2026-05-01', '2026-12-01', '2025-07-01'].map(date =>
      buildJob({title: 'Drain', date}),
    );

    await openDetail(SAM, {jobs});

    expect(listLabels(/^Drain/)).toEqual([
      'Drain, 1 Dec 2026',
      'Drain, 1 May 2026',
      'Drain, 1 Jul 2025',
    ]);
  });

  it("lists only this tradie's active reminders", async () => {
    const reminders = [
      buildReminder({title: 'Check taps', tradieId: 'sam'}),
      buildReminder({title: 'Check tank', tradieId: 'sam', status: 'done'}),
      buildReminder({title: 'Check alarms'}),
    ];

    await openDetail(SAM, {reminders});

    expect(listLabels(/^Check/)).toEqual(['Check taps, 10 Mar 2027, 9:00 am']);
  });

  it('shows the end of long notes only after "Show more"', async () => {
    await openDetail({...SAM, notes: `${'Reliable. '.repeat(40)}Cash only`});
    expect(screen.queryByText(/Cash only/)).not.toBeOnTheScreen();

    fireEvent.press(screen.getByText('Show more'));

    expect(screen.getByText(/Cash only/)).toBeVisible();
  });
});

describe.each([
  ['Call', 'tel:0400000111', "Couldn't open the phone app"],
  ['Text', 'sms:0400000111', "Couldn't open messages"],
  ['Email', 'mailto:sam@reed.example', "Couldn't open an email app"],
  ['Website', 'https://reed.example', "Couldn't open the browser"],
])('%s', (label, expectedUrl, expectedError) => {
  it('hands off to the system', async () => {
    const app = await openDetail(FULL_TRADIE);

    await pressControl(label);

    expect(app.links.openedUrls).toEqual([expectedUrl]);
  });

  it('reports a failed hand-off', async () => {
    const app = await openDetail(FULL_TRADIE);
    app.links.shouldFail = true;

    await pressControl(label);

    expect(listAlerts()).toEqual([expectedError]);
  });

  it('is disabled without a value', async () => {
    await openDetail({...SAM, phones: []});

    expect(getControl(label)).toBeDisabled();
  });
});

describe('with several numbers', () => {
  const tradie = {...SAM, phones: buildPhones('0400 000 111', '02 5550 1234')};

  it.each([
    ['Call', 'tel:0255501234'],
    ['Text', 'sms:0255501234'],
  ])('%s uses the chosen one', async (label, expectedUrl) => {
    const app = await openDetail(tradie);

    await pressControl(label, '02 5550 1234');

    expect(app.links.openedUrls).toEqual([expectedUrl]);
  });

  it('closing the menu calls none', async () => {
    const app = await openDetail(tradie);

    await pressControl('Call', 'Close');

    expect(app.links.openedUrls).toEqual([]);
  });
});

describe('copying', () => {
  it('copies a number on a long press, without calling it', async () => {
    const app = await openDetail(SAM);

    await longPressControl('0400 000 111');

    expect(app.clipboard.text).toBe('0400 000 111');
    expect(app.links.openedUrls).toEqual([]);
    expect(listAlerts()).toEqual(['Copied']);
  });

  it('is available to a screen reader', async () => {
    const app = await openDetail(FULL_TRADIE);

    await performAccessibilityAction('reed.example', 'Copy');

    expect(app.clipboard.text).toBe('https://reed.example');
  });
});

describe('deleting', () => {
  let app;

  beforeEach(async () => {
    app = await openDetail(SAM, {
      jobs: [buildJob(), buildJob()],
      reminders: [buildReminder({tradieId: 'sam'})],
    });
    await pressControl('More actions', 'Delete tradie');
  });

  it('says what else will be deleted', () => {
    expect(screen.getByText(/their 2 jobs and 1 reminder/)).toBeVisible();
  });

  it('changes nothing on Cancel', async () => {
    await pressControl('Cancel');

    expect(getTitle()).toBe('Sam Reed');
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('keeps the tradie and the notification when the write fails', async () => {
    app.asyncStorage.shouldFailWrites = true;

    await pressControl('Delete');

    expect(listAlerts()).toEqual(["Couldn't save"]);
    expect(getTitle()).toBe('Sam Reed');
    expect(app.notifications.scheduled.size).toBe(1);
  });
});
