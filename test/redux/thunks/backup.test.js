import {buildCollections, buildTradie} from '~dev/samples/builders';
import {BackupError} from '~domain/backup/BackupError';
import {IMPORT_TOO_LARGE_MESSAGE} from '~domain/backup/backupSize';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {createInitialCollections} from '~domain/collections';
import {
  exportBackup,
  exportRawDocuments,
  pickBackup,
  restoreBackup,
} from '~redux/thunks/backup';
import {deleteAllData} from '~redux/thunks/deleteAllData';
import {LINKED_COLLECTIONS} from '../../support/store/records';
import {
  createDevice,
  flushPromises,
  installFakeClock,
  launchApp,
  launchWithData,
  NOW,
  readStoredCollections,
} from '../../support/store/testApp';

installFakeClock();

const launchUnreadable = async () => {
  const device = await createDevice(LINKED_COLLECTIONS);
  device.asyncStorage.values.delete('jobs:0');
  return launchApp(device);
};

const parseExportedFile = app =>
  JSON.parse(app.backupFiles.exportedFiles[0].text);

describe('exportBackup', () => {
  it.each([
    ['shareSheet', 'shareFile'],
    ['saveDialog', 'saveFile'],
  ])('sends a dated file to the %s', async (destination, methodName) => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    const sendFile = jest.spyOn(app.backupFiles, methodName);

    await app.dispatch(exportBackup(destination));

    expect(sendFile.mock.calls).toMatchObject([
      [{fileName: 'pegboard-backup-2027-01-09.json'}],
    ]);
  });

  it('resolves to the export time that the file records', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    const exportedAt = await app.dispatch(exportBackup('shareSheet'));

    expect(exportedAt).toBe(NOW.toISOString());
    expect(parseExportedFile(app).settings.lastExportedAt).toBe(exportedAt);
  });

  it('resolves to null on cancel', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.backupFiles.shouldCancel = true;

    expect(await app.dispatch(exportBackup('shareSheet'))).toBeNull();
  });
});

describe('exportRawDocuments', () => {
  it('exports the documents that are still readable', async () => {
    const app = await launchUnreadable();

    await app.dispatch(exportRawDocuments('shareSheet'));

    expect(parseExportedFile(app)).toMatchObject({
      tradies: JSON.stringify(LINKED_COLLECTIONS.tradies),
      jobs: null,
    });
  });

  it('rejects when nothing is readable', async () => {
    const app = await launchUnreadable();
    app.asyncStorage.shouldFailReads = true;

    await expect(
      app.dispatch(exportRawDocuments('shareSheet')),
    ).rejects.toThrow(BackupError);
  });
});

describe('pickBackup', () => {
  it('resolves to the collections of the file without applying them', async () => {
    const app = await launchWithData();
    app.backupFiles.textToPick = serializeBackup(LINKED_COLLECTIONS, NOW).text;

    expect(await app.dispatch(pickBackup())).toEqual(LINKED_COLLECTIONS);
    expect(app.getCollections()).toEqual(createInitialCollections());
  });

  it('resolves to null on cancel', async () => {
    const app = await launchWithData();
    app.backupFiles.shouldCancel = true;

    expect(await app.dispatch(pickBackup())).toBeNull();
  });

  it('rejects a file over the size limit', async () => {
    const app = await launchWithData();
    jest
      .spyOn(app.backupFiles, 'pickFile')
      .mockResolvedValue({status: 'tooLarge'});

    await expect(app.dispatch(pickBackup())).rejects.toMatchObject({
      userMessage: IMPORT_TOO_LARGE_MESSAGE,
    });
  });
});

describe('restoreBackup', () => {
  const backup = buildCollections({
    tradies: [buildTradie()],
    settings: {currencySymbol: '£'},
  });

  it('replaces every collection in one write', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await app.dispatch(restoreBackup(backup));

    expect(await readStoredCollections(app)).toEqual(backup);
    expect(app.asyncStorage.writeCount).toBe(1);
  });

  it('keeps the hibernation notice setting of this phone', async () => {
    const app = await launchWithData(
      buildCollections({settings: {hasSeenHibernationNotice: true}}),
    );

    await app.dispatch(restoreBackup(backup));

    expect(app.getCollections().settings.hasSeenHibernationNotice).toBe(true);
  });

  it('recovers an unreadable store', async () => {
    const app = await launchUnreadable();

    await app.dispatch(restoreBackup(backup));

    expect(app.getStatus()).toBe('ready');
    expect(await readStoredCollections(app)).toEqual(backup);
  });
});

describe('deleteAllData', () => {
  it.each([
    ['readable', () => launchWithData(LINKED_COLLECTIONS)],
    ['unreadable', launchUnreadable],
  ])('resets a store that is %s', async (_, launchStore) => {
    const app = await launchStore();

    await app.dispatch(deleteAllData());

    expect(await readStoredCollections(app)).toEqual(
      createInitialCollections(),
    );
  });

  it('cancels the notifications', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);

    await app.dispatch(deleteAllData());
    await flushPromises();

    expect(app.notifications.scheduled.size).toBe(0);
  });

  it('removes leftover chunks', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.asyncStorage.values.set('jobs:1', 'leftover');

    await app.dispatch(deleteAllData());

    expect(app.asyncStorage.values.has('jobs:1')).toBe(false);
  });

  it('removes cached backup files', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    await app.dispatch(exportBackup('shareSheet'));

    await app.dispatch(deleteAllData());

    expect(app.backupFiles.cachedFileNames).toEqual([]);
  });

  it('succeeds when the cached files cannot be removed', async () => {
    const app = await launchWithData(LINKED_COLLECTIONS);
    app.backupFiles.shouldFail = true;

    await expect(app.dispatch(deleteAllData())).resolves.toBeUndefined();
  });
});
