import {screen} from '@testing-library/react-native';
import {buildJob, buildReminder, buildTrade} from '~dev/samples/builders';
import {
  deleteAllData,
  exportBackup,
  fillFields,
  getControl,
  getTitle,
  listAlerts,
  listHeadings,
  listTradieNames,
  performSystemBack,
  pressControl,
  readCollection,
  renderApp,
  SAM,
  suspendCalls,
} from '../support/app';

let app;

beforeEach(async () => {
  app = await renderApp({
    tradies: [SAM],
    customTrades: [buildTrade()],
    jobs: [buildJob({costCents: 8000})],
    reminders: [buildReminder()],
  });
  await pressControl('Settings');
});

it('states that data stays on the phone', () => {
  expect(screen.getByText('Your data stays on this phone')).toBeVisible();
});

describe('the currency symbol', () => {
  beforeEach(() => pressControl('Currency symbol'));

  it('is shown before costs', async () => {
    await fillFields({Symbol: '£'});

    await pressControl('Save', 'Back', 'Sam Reed');

    expect(getControl('Blocked drain')).toHaveTextContent(/£80\.00/);
  });

  it('cannot be empty', async () => {
    await fillFields({Symbol: ''});

    await pressControl('Save');

    expect(listAlerts()).toEqual(['Enter a symbol, like $ or £']);
  });
});

describe('the default reminder time', () => {
  it.each(['12:00 am', '6:00 pm'])('can be set to %s', async time => {
    await pressControl('Default reminder time', time);

    expect(getControl(`Default reminder time, ${time}`)).toBeVisible();
  });

  it('is unchanged when the sheet is dismissed', async () => {
    await pressControl('Default reminder time');

    await performSystemBack();

    expect(getControl('Default reminder time, 9:00 am')).toBeVisible();
  });
});

describe('Delete all data', () => {
  it('needs DELETE typed in capitals', async () => {
    await pressControl('Delete all data');
    await fillFields({'Type DELETE to confirm': 'delete'});

    await pressControl('Delete everything');

    expect(listAlerts()).toEqual(['Type DELETE in capitals']);
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('returns to the empty Directory', async () => {
    await deleteAllData();

    expect(listHeadings()).toEqual(['Pegboard', 'No tradies yet']);
  });

  it('leaves no record in storage', async () => {
    await deleteAllData();

    expect([...app.asyncStorage.values.values()].join()).not.toMatch(
      /Sam Reed|Glazier|Blocked drain|Termite/,
    );
  });

  it('keeps the built-in trades', async () => {
    await deleteAllData();

    expect(await readCollection(app, 'trades')).toHaveLength(14);
  });

  it('cancels notifications', async () => {
    await deleteAllData();

    expect(app.notifications.scheduled.size).toBe(0);
  });

  it('removes cached backup files', async () => {
    await exportBackup();

    await deleteAllData();

    expect(app.backupFiles.cachedFileNames).toEqual([]);
  });

  it('ignores Cancel during a slow write, which cannot be undone', async () => {
    suspendCalls(app.asyncStorage, 'setMany');
    await deleteAllData();

    await pressControl('Cancel');

    expect(getTitle()).toBe('Delete all data?');
  });

  it('reports a failed write and keeps the data', async () => {
    app.asyncStorage.shouldFailWrites = true;

    await deleteAllData();

    expect(listAlerts()).toEqual(["Couldn't save"]);
    await pressControl('Cancel', 'Back');
    expect(listTradieNames()).toEqual(['Sam Reed']);
  });
});
