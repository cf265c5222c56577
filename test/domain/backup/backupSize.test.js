import {assertImportSize, countUtf8Bytes} from '~domain/backup/backupSize';
import {parseBackup} from '~domain/backup/parseBackup';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {MAX_BACKUP_BYTES} from '~domain/limits';
import {buildCollections, buildTradie} from '~dev/samples/builders';

// A 1 MB limit avoids allocating 100 MB strings.
jest.mock('~domain/limits', () => ({
  ...jest.requireActual('~domain/limits'),
  MAX_BACKUP_BYTES: 1024 * 1024,
}));

// Under the limit in UTF-16 code units, and over it in UTF-8 bytes.
const buildOversizedCollections = () =>
  buildCollections({
    tradies: Array.from({length: 80}, () =>
      buildTradie({notes: '水'.repeat(5000)}),
    ),
  });

const IMPORT_ERROR = expect.objectContaining({
  userMessage: 'This file is over 1 MB, too big to be a Pegboard backup',
});

describe('countUtf8Bytes', () => {
  it.each(['', 'Sam', '\u007f\u0080', '\u07ff\u0800', '\ud7ff\ue000', '👩🏽‍🔧'])(
    'equals Buffer.byteLength for %j',
    text => {
      expect(countUtf8Bytes(text)).toBe(Buffer.byteLength(text));
    },
  );
});

describe('backup size limit', () => {
  it('accepts a file of exactly MAX_BACKUP_BYTES', () => {
    expect(() => assertImportSize('a'.repeat(MAX_BACKUP_BYTES))).not.toThrow();
  });

  it('rejects a file one byte over MAX_BACKUP_BYTES', () => {
    expect(() => assertImportSize('a'.repeat(MAX_BACKUP_BYTES + 1))).toThrow(
      IMPORT_ERROR,
    );
  });

  it('rejects oversized text in parseBackup', () => {
    const text = JSON.stringify(buildOversizedCollections());

    expect(() => parseBackup(text)).toThrow(IMPORT_ERROR);
  });

  it('rejects oversized collections in serializeBackup', () => {
    const collections = buildOversizedCollections();

    expect(() => serializeBackup(collections, new Date(0))).toThrow(
      expect.objectContaining({
        userMessage: 'This backup would be over 1 MB, too big to import again',
      }),
    );
  });
});
