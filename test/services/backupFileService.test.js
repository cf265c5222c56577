import {
  nativeFileSystem,
  nativePicker,
  nativeShare,
  resetNativeFakes,
} from '../support/native';
import {createBackupFileService} from '~services/backupFileService';
import {CACHE_DIRECTORY} from '../support/native/fileSystem';

const FILE = {
  fileName: 'pegboard-2027-01-09.json',
  text: '{"name":"Zoë Núñez 🔧"}',
};
const FILE_BYTES = Buffer.byteLength(FILE.text);

const backupFiles = createBackupFileService();

const listCachedPaths = () =>
  [
    ...nativeFileSystem.directories.keys(),
    ...nativeFileSystem.files.keys(),
  ].filter(path => path !== CACHE_DIRECTORY);

beforeEach(resetNativeFakes);

describe('shareFile', () => {
  it('shares the text as a JSON file and returns true', async () => {
    expect(await backupFiles.shareFile(FILE)).toBe(true);
    expect(nativeShare.sharedFiles).toEqual([
      {...FILE, type: 'application/json'},
    ]);
  });

  it('keeps the file in the cache for the receiving app', async () => {
    await backupFiles.shareFile(FILE);

    expect(listCachedPaths()).toContain(
      `${CACHE_DIRECTORY}/backups/${FILE.fileName}`,
    );
  });

  it('returns false on cancel', async () => {
    nativeShare.shouldCancel = true;

    expect(await backupFiles.shareFile(FILE)).toBe(false);
  });

  it('rejects without sharing when the written file is truncated', async () => {
    nativeFileSystem.maxWriteBytes = 10;

    await expect(backupFiles.shareFile(FILE)).rejects.toThrow('differs');
    expect(nativeShare.sharedFiles).toEqual([]);
  });
});

describe('saveFile', () => {
  it('saves the text under fileName and returns true', async () => {
    expect(await backupFiles.saveFile(FILE)).toBe(true);
    expect(nativePicker.savedFiles).toEqual([FILE]);
  });

  it('returns false on cancel', async () => {
    nativePicker.shouldCancel = true;

    expect(await backupFiles.saveFile(FILE)).toBe(false);
  });

  it('rejects without saving when the written file is truncated', async () => {
    nativeFileSystem.maxWriteBytes = 10;

    await expect(backupFiles.saveFile(FILE)).rejects.toThrow('differs');
    expect(nativePicker.savedFiles).toEqual([]);
  });

  it('rejects when the dialog result has an error', async () => {
    nativePicker.saveError = 'No data was copied';

    await expect(backupFiles.saveFile(FILE)).rejects.toThrow('No data');
  });
});

describe('pickFile', () => {
  const pickFile = (maxBytes = FILE_BYTES) => backupFiles.pickFile({maxBytes});

  beforeEach(() => {
    nativePicker.textToPick = FILE.text;
  });

  it('returns the text of a file of exactly maxBytes', async () => {
    expect(await pickFile()).toEqual({status: 'picked', text: FILE.text});
  });

  it('returns cancelled on cancel', async () => {
    nativePicker.shouldCancel = true;

    expect(await pickFile()).toEqual({status: 'cancelled'});
  });

  it.each([true, false])(
    'returns tooLarge without reading when isSizeKnown is %s',
    async isSizeKnown => {
      nativePicker.isSizeKnown = isSizeKnown;

      expect(await pickFile(FILE_BYTES - 1)).toEqual({status: 'tooLarge'});
      expect(nativeFileSystem.readPaths).toEqual([]);
    },
  );

  it('rejects when the local copy fails', async () => {
    nativePicker.copyError = 'No input stream';

    await expect(pickFile()).rejects.toThrow('No input stream');
  });

  it('deletes the local copy', async () => {
    await pickFile();

    expect(listCachedPaths()).toEqual([]);
  });

  it('rejects and deletes the local copy when the read fails', async () => {
    nativeFileSystem.shouldFailReads = true;

    await expect(pickFile()).rejects.toThrow('Input/output error');
    expect(listCachedPaths()).toEqual([]);
  });
});

describe('removeCachedFiles', () => {
  it('deletes exported files and no other cache file', async () => {
    const otherPath = `${CACHE_DIRECTORY}/other.bin`;
    nativeFileSystem.files.set(otherPath, Buffer.alloc(1));
    await backupFiles.shareFile(FILE);

    await backupFiles.removeCachedFiles();

    expect(listCachedPaths()).toEqual([otherPath]);
  });

  it('resolves when nothing was exported', async () => {
    await expect(backupFiles.removeCachedFiles()).resolves.toBeUndefined();
  });
});
