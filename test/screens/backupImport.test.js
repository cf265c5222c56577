import {screen} from '@testing-library/react-native';
import {buildJob, buildReminder} from '~dev/samples/builders';
import {
  buildBackupText,
  getActiveLayer,
  getControl,
  getTitle,
  listAlerts,
  listTradieNames,
  pressControl,
  PRIYA,
  renderApp,
  SAM,
  suspendCalls,
} from '../support/app';

const BACKUP_RECORDS = {
  tradies: [PRIYA],
  jobs: [buildJob({tradieId: 'priya'}), buildJob({tradieId: 'priya'})],
  reminders: [buildReminder({id: 'imported'})],
  settings: {currencySymbol: '£'},
};

describe('from Settings', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      tradies: [SAM],
      reminders: [buildReminder({id: 'local'})],
      settings: {hasSeenHibernationNotice: true},
    });
    app.backupFiles.textToPick = buildBackupText(BACKUP_RECORDS);
    await pressControl('Settings');
  });

  it('shows what the file holds before changing anything', async () => {
    await pressControl('Import backup');

    expect(
      screen.getByText('It holds 1 tradie, 2 jobs and 1 reminder.'),
    ).toBeVisible();
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('shows nothing when the file picker is cancelled', async () => {
    app.backupFiles.shouldCancel = true;

    await pressControl('Import backup');

    expect(getTitle()).toBe('Settings');
    expect(listAlerts()).toEqual([]);
  });

  describe('Merge', () => {
    const mergeBackup = () => pressControl('Import backup', 'Merge');

    it('adds to the local tradies', async () => {
      await mergeBackup();
      await pressControl('Back');

      expect(listTradieNames()).toEqual(['Priya Nair', 'Sam Reed']);
    });

    it('keeps the local settings', async () => {
      await mergeBackup();

      expect(getControl('Currency symbol, $')).toBeVisible();
    });

    it('shows progress during a slow write', async () => {
      suspendCalls(app.asyncStorage, 'setMany');

      await mergeBackup();

      expect(screen.getByRole('progressbar')).toHaveAccessibleName(
        'Importing…',
      );
    });

    it('reports a failed write and changes nothing', async () => {
      app.asyncStorage.shouldFailWrites = true;

      await mergeBackup();
      await pressControl('Back');

      expect(listAlerts()).toEqual(["Couldn't save"]);
      expect(listTradieNames()).toEqual(['Sam Reed']);
    });
  });

  describe('Replace', () => {
    beforeEach(() => pressControl('Import backup', 'Replace'));

    it('says what it will remove', () => {
      expect(
        screen.getByText(/removes the 1 tradie, 0 jobs and 1 reminder/),
      ).toBeVisible();
    });

    it('changes nothing on Cancel', async () => {
      await pressControl('Cancel');

      expect(app.asyncStorage.writeCount).toBe(0);
    });

    it('replaces the tradies in one write', async () => {
      await pressControl('Replace everything', 'Back');

      expect(listTradieNames()).toEqual(['Priya Nair']);
      expect(app.asyncStorage.writeCount).toBe(1);
    });

    it('replaces the settings', async () => {
      await pressControl('Replace everything');

      expect(getControl('Currency symbol, £')).toBeVisible();
    });

    it('rebuilds the notifications', async () => {
      await pressControl('Replace everything');

      expect([...app.notifications.scheduled.keys()]).toEqual(['imported']);
    });
  });

  it.each([
    ['a truncated file', '{"tradies": [', /incomplete or damaged/],
    [
      'an invalid record',
      buildBackupText({tradies: [{...PRIYA, email: 'priya@'}]}),
      /Priya Nair.*email/,
    ],
  ])(
    'names the cause for %s and changes nothing',
    async (caseName, text, expectedMessage) => {
      app.backupFiles.textToPick = text;

      await pressControl('Import backup');

      expect(getActiveLayer().getByText(expectedMessage)).toBeVisible();
      expect(app.asyncStorage.writeCount).toBe(0);
    },
  );

  it('rejects a file over the size limit', async () => {
    app.backupFiles.pickFile = async () => ({status: 'tooLarge'});

    await pressControl('Import backup');

    expect(screen.getByText(/over 100 MB/)).toBeVisible();
  });

  it('reports an unreadable file without the technical cause', async () => {
    app.backupFiles.shouldFail = true;

    await pressControl('Import backup');

    expect(
      screen.getByText(
        "It couldn't be read as a Pegboard backup. Nothing was changed.",
      ),
    ).toBeVisible();
  });
});

describe('from the empty Directory', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({settings: {hasSeenHibernationNotice: true}});
    app.backupFiles.textToPick = buildBackupText(BACKUP_RECORDS);
    await pressControl('Restore from a backup', 'Replace');
  });

  it('restores without a second confirmation', () => {
    expect(listTradieNames()).toEqual(['Priya Nair']);
  });

  it('requests notification permission for the restored reminders', () => {
    expect(app.notifications.permission).toBe('granted');
  });
});
