import {screen} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import {Platform} from 'react-native';
import {
  chooseShareSheet,
  doublePressControl,
  exportBackup,
  getControl,
  getTitle,
  listAlerts,
  pressControl,
  renderApp,
  restartApp,
  SAM,
} from '../support/app';

describe('an export', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({tradies: [SAM]});
    await pressControl('Settings');
  });

  it('shares a dated JSON file', async () => {
    await exportBackup();

    const [{fileName, text}] = app.backupFiles.exportedFiles;
    expect(fileName).toBe('pegboard-backup-2027-01-09.json');
    expect(JSON.parse(text).tradies).toEqual([SAM]);
  });

  it('is shown as the last export', async () => {
    await exportBackup();

    expect(screen.getByText('Last exported today')).toBeVisible();
  });

  it('is neither recorded nor an error when cancelled', async () => {
    app.backupFiles.shouldCancel = true;

    await exportBackup();

    expect(getControl('Export backup, Never exported')).toBeVisible();
    expect(listAlerts()).toEqual([]);
  });

  it('is reported and not recorded when it fails', async () => {
    app.backupFiles.shouldFail = true;

    await exportBackup();

    expect(getTitle()).toBe("Couldn't export");
    expect(app.asyncStorage.writeCount).toBe(0);
  });

  it('runs once on a double tap', async () => {
    await doublePressControl('Export backup');
    await chooseShareSheet();

    expect(app.backupFiles.exportedFiles).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    it('can go to the system save dialog', async () => {
      jest.spyOn(app.backupFiles, 'saveFile');

      await pressControl('Export backup', 'Save to a folder');

      expect(app.backupFiles.saveFile).toHaveBeenCalledTimes(1);
    });

    it('writes no file when the destination menu is closed', async () => {
      await pressControl('Export backup', 'Close');

      expect(app.backupFiles.cachedFileNames).toEqual([]);
    });
  }
});

describe('the backup prompt', () => {
  const PROMPT_TEXT = /without a backup/;

  const renderAfterDays = dayCount =>
    renderApp({
      tradies: [SAM],
      now: addDays(parseISO(SAM.updatedAt), dayCount).toISOString(),
    });

  it('is absent 89 days after a change', async () => {
    await renderAfterDays(89);

    expect(screen.queryByText(PROMPT_TEXT)).not.toBeOnTheScreen();
  });

  it('appears 90 days after a change', async () => {
    await renderAfterDays(90);

    expect(screen.getByText(PROMPT_TEXT)).toBeVisible();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderAfterDays(90);

    await pressControl('Dismiss');
    await restartApp(app);

    expect(screen.queryByText(PROMPT_TEXT)).not.toBeOnTheScreen();
  });

  it('leads to an export, which removes it', async () => {
    await renderAfterDays(90);

    await pressControl('Back up in Settings');
    await exportBackup();
    await pressControl('Back');

    expect(screen.queryByText(PROMPT_TEXT)).not.toBeOnTheScreen();
  });
});
