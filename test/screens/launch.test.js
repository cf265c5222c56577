import {screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {buildReminder} from '~dev/samples/builders';
import {darkColors, lightColors} from '~theme/colors';
import {
  advanceTime,
  buildBackupText,
  chooseShareSheet,
  getTitle,
  installApp,
  launchApp,
  listAlerts,
  listHeadings,
  listLabels,
  listTradieNames,
  pressControl,
  PRIYA,
  readCollection,
  renderApp,
  restartApp,
  resumeApp,
  SAM,
  suspendCalls,
} from '../support/app';

describe('a readable store', () => {
  it('hides the splash once loaded', async () => {
    const app = await renderApp({tradies: [SAM]});

    expect(app.splash.isVisible).toBe(false);
  });

  it('is not written on launch', async () => {
    const app = await renderApp({tradies: [SAM]});

    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('replaces the splash with a loading state while reads are slow', async () => {
    const app = await installApp({tradies: [SAM]});
    suspendCalls(app.asyncStorage, 'getItem');

    await launchApp(app);
    await advanceTime(1500);

    expect(app.splash.isVisible).toBe(false);
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it.each([
    ['a restart', restartApp],
    ['a return to the foreground', resumeApp],
  ])('reschedules a lost notification on %s', async (eventName, reopenApp) => {
    const app = await renderApp({reminders: [buildReminder({id: 'termites'})]});
    app.notifications.scheduled.clear();

    await reopenApp(app);

    expect([...app.notifications.scheduled.keys()]).toEqual(['termites']);
  });
});

it('reschedules 09:00 as 09:00 local after a time-zone change', async () => {
  const app = await renderApp({
    reminders: [buildReminder({id: 'termites', dueAt: '2027-03-10T09:00:00'})],
  });
  global.setTimeZone('Europe/London');

  await resumeApp();

  expect(app.notifications.scheduled.get('termites').timestamp).toBe(
    Date.parse('2027-03-10T09:00:00Z'),
  );
});

describe('a store whose reads fail', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({tradies: [SAM], reminders: [buildReminder()]});
    app.asyncStorage.shouldFailReads = true;
    await restartApp(app);
  });

  it('keeps the scheduled notifications', async () => {
    await resumeApp();

    expect(app.notifications.scheduled.size).toBe(1);
  });

  it('says so when Retry fails', async () => {
    await pressControl('Retry');

    expect(listAlerts()).toEqual(["Still can't read your data"]);
  });

  it('opens when Retry succeeds', async () => {
    app.asyncStorage.shouldFailReads = false;

    await pressControl('Retry');

    expect(listTradieNames()).toEqual(['Sam Reed']);
  });

  it('removes the error of an earlier Retry once it opens', async () => {
    await pressControl('Retry');
    app.asyncStorage.shouldFailReads = false;

    await pressControl('Retry');

    expect(listAlerts()).toEqual([]);
  });

  it('says that there is nothing to copy', async () => {
    await pressControl('Start again with no data', 'Save a copy');
    await chooseShareSheet();

    expect(
      screen.getByText(/None of the saved data can be read/),
    ).toBeVisible();
  });
});

describe('a store with a missing chunk', () => {
  let app;

  beforeEach(async () => {
    app = await installApp({tradies: [SAM]});
    app.asyncStorage.values.delete('jobs:0');
    app.backupFiles.textToPick = buildBackupText({tradies: [PRIYA]});
    await launchApp(app);
  });

  it('shows the error screen and is not written', () => {
    expect(listHeadings()).toContain("Couldn't open your data");
    expect(app.splash.isVisible).toBe(false);
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('exports the readable documents before a reset', async () => {
    await pressControl('Start again with no data', 'Save a copy');
    await chooseShareSheet();

    expect(app.backupFiles.exportedFiles[0].text).toContain('Sam Reed');
    expect(getTitle()).toBe('Start again?');
  });

  it('stops the reset when that export is cancelled', async () => {
    app.backupFiles.shouldCancel = true;

    await pressControl('Start again with no data', 'Save a copy');
    await chooseShareSheet();

    expect(listHeadings()).toContain("Couldn't open your data");
  });

  it('is readable after a confirmed reset', async () => {
    await pressControl('Start again with no data', 'Continue without a copy');

    await pressControl('Erase and start again');
    await restartApp(app);

    expect(listHeadings()).toContain('No tradies yet');
  });

  it('offers Replace but not Merge', async () => {
    await pressControl('Restore from a backup', 'Continue without a copy');

    expect(listLabels(/Replace|Merge/)).toEqual(['Replace everything']);
  });

  it("opens with a backup's tradies after a confirmed Replace", async () => {
    await pressControl('Restore from a backup', 'Continue without a copy');

    await pressControl('Replace everything');

    expect(listTradieNames()).toEqual(['Priya Nair']);
  });
});

it('only asks for an update when the store has a newer schemaVersion', async () => {
  const app = await installApp({tradies: [SAM]});
  await app.storage.writeDocuments({settings: '{"schemaVersion": 2}'});

  await launchApp(app);

  expect(listHeadings()).toContain('Update Pegboard');
  expect(screen.queryAllByRole('button')).toHaveLength(0);
  expect(await readCollection(app, 'settings')).toEqual({schemaVersion: 2});
});

describe('the system colour scheme', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('selects the %s palette', async (colorScheme, colors) => {
    useColorScheme.mockReturnValue(colorScheme);

    await renderApp();

    expect(screen.getByText('No tradies yet')).toHaveStyle({
      color: colors.text,
    });
  });
});
