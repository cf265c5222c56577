import {buildReminder} from '~dev/samples/builders';
import {
  fillFields,
  getControl,
  getTitle,
  installApp,
  isDatePickerOpen,
  launchApp,
  listAlerts,
  listHeadings,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
  setAppState,
  suspendCalls,
  tapNotification,
} from '../support/app';

const RECORDS = {
  tradies: [SAM, PRIYA],
  reminders: [
    buildReminder({id: 'linked', title: 'Check taps', tradieId: 'sam'}),
    buildReminder({id: 'unlinked'}),
  ],
};

describe.each([
  ['linked', 'Sam Reed'],
  ['unlinked', 'Reminders'],
  ['deleted', 'Reminders'],
])('a tap for the %s reminder opens %s', (reminderId, expectedTitle) => {
  it('from the foreground', async () => {
    const app = await renderApp(RECORDS);

    await tapNotification(app, reminderId);

    expect(getTitle()).toBe(expectedTitle);
  });

  it('from the background', async () => {
    const app = await renderApp(RECORDS);
    await setAppState('background');

    await tapNotification(app, reminderId);
    await setAppState('active');

    expect(getTitle()).toBe(expectedTitle);
  });

  it('from a cold start with slow storage', async () => {
    const app = await installApp(RECORDS);
    const resumeReads = suspendCalls(app.asyncStorage, 'getItem');

    app.notifications.pressNotification(reminderId);
    await launchApp(app);
    await resumeReads();

    expect(getTitle()).toBe(expectedTitle);
  });
});

describe('a tap in a running app', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(RECORDS);
  });

  it('opens Reminders once the tradie is deleted', async () => {
    await pressControl('Sam Reed', 'More actions', 'Delete tradie', 'Delete');

    await tapNotification(app, 'linked');

    expect(getTitle()).toBe('Reminders');
  });

  it("adds no screen when that tradie's Detail is open", async () => {
    await pressControl('Sam Reed');

    await tapNotification(app, 'linked');
    await pressControl('Back');

    expect(getTitle()).toBe('Pegboard');
  });

  it("keeps another tradie's Detail to go back to", async () => {
    await pressControl('Priya Nair');

    await tapNotification(app, 'linked');
    await pressControl('Back');

    expect(getTitle()).toBe('Priya Nair');
  });

  it.each([
    ['a sheet', ['Filter by trade']],
    ['a dialog', ['Priya Nair', 'More actions', 'Delete tradie']],
    [
      'a dialog over a sheet',
      ['Add tradie', 'Manual', 'Choose trades', 'Add custom trade'],
    ],
  ])('cancels %s', async (overlayName, labels) => {
    await pressControl(...labels);

    await tapNotification(app, 'linked');

    expect(getTitle()).toBe('Sam Reed');
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('cancels the date picker', async () => {
    await pressControl('Priya Nair', 'Add job', 'Date');

    await tapNotification(app, 'linked');

    expect(isDatePickerOpen()).toBe(false);
  });

  it('leaves sheets usable after closing one', async () => {
    await pressControl('Add tradie');
    await tapNotification(app, 'linked');

    await pressControl('More actions', 'Add a job');

    expect(getTitle()).toBe('New job');
  });

  describe('over a changed form', () => {
    beforeEach(async () => {
      await pressControl('Priya Nair', 'Add job');
      await fillFields({Title: 'New fan'});
    });

    it('keeps the input to go back to', async () => {
      await tapNotification(app, 'linked');
      await pressControl('Back');

      expect(getControl('Title')).toHaveDisplayValue('New fan');
    });

    it('keeps the input when the discard prompt was open', async () => {
      await pressControl('Close form');

      await tapNotification(app, 'linked');
      await pressControl('Back');

      expect(getControl('Title')).toHaveDisplayValue('New fan');
    });

    it('closes the form, not the opened screen, when a slow save ends', async () => {
      const resumeWrites = suspendCalls(app.asyncStorage, 'setMany');
      await pressControl('Save job');
      await tapNotification(app, 'linked');

      await resumeWrites();

      expect(getTitle()).toBe('Sam Reed');
      await pressControl('Back');
      expect(getTitle()).toBe('Priya Nair');
    });
  });

  it('saves a new reminder unlinked after its tradie is deleted above the form', async () => {
    await pressControl('Sam Reed', 'Add reminder');
    await tapNotification(app, 'linked');
    await pressControl('More actions', 'Delete tradie', 'Delete');

    await pressControl('Save reminder');

    expect(listAlerts()).toEqual(['Reminder set for 10 Jan 2027']);
  });

  it.each([
    ['Edit tradie', 'Save tradie'],
    ['Add job', 'Save job'],
    ['Check taps', 'Save reminder'],
  ])(
    'survives deleting the tradie above the form opened by %s',
    async (openLabel, saveLabel) => {
      await pressControl('Sam Reed', openLabel);
      await tapNotification(app, 'linked');
      await pressControl('More actions', 'Delete tradie', 'Delete');

      await pressControl(saveLabel, 'Cancel');

      expect(listHeadings()).toContain('Tradie deleted');
    },
  );
});
