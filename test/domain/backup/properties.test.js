import fc from 'fast-check';
import {BackupError} from '~domain/backup/BackupError';
import {mergeCollections} from '~domain/backup/mergeCollections';
import {parseBackup} from '~domain/backup/parseBackup';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {indexById} from '~domain/grouping';
import {assertProperty, collectionsArbitrary} from '../../support/arbitraries';

const NOW = new Date('2027-01-09T00:00:00Z');

const exportText = collections => serializeBackup(collections, NOW).text;

const getIds = records => records.map(({id}) => id);

/** Returns `[parent, key]` for every property and array element under `value`. */
const listProperties = value =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [
        [value, key],
        ...listProperties(value[key]),
      ])
    : [];

const replaceValue = (text, index, replacement) => {
  const backup = JSON.parse(text);
  const properties = listProperties(backup);
  const [parent, key] = properties[index % properties.length];
  parent[key] = replacement;
  return JSON.stringify(backup);
};

const parseIgnoringBackupError = text => {
  try {
    parseBackup(text);
  } catch (error) {
    if (!(error instanceof BackupError)) {
      throw error;
    }
  }
};

describe('any backup', () => {
  it('imports as the collections that were exported', () => {
    assertProperty(collectionsArbitrary, collections => {
      expect(parseBackup(exportText(collections))).toEqual(collections);
    });
  });

  it('throws a BackupError when truncated', () => {
    assertProperty(collectionsArbitrary, fc.nat(), (collections, length) => {
      const text = exportText(collections);

      expect(() => parseBackup(text.slice(0, length % text.length))).toThrow(
        BackupError,
      );
    });
  });

  it('parses or throws a BackupError when one value is replaced or removed', () => {
    const replacements = fc.option(fc.jsonValue(), {nil: undefined});

    assertProperty(
      collectionsArbitrary,
      fc.nat(),
      replacements,
      (collections, index, replacement) => {
        const text = replaceValue(exportText(collections), index, replacement);

        expect(() => parseIgnoringBackupError(text)).not.toThrow();
      },
    );
  });
});

describe('any merge', () => {
  const assertMergeProperty = assertResult =>
    assertProperty(
      collectionsArbitrary,
      collectionsArbitrary,
      (local, imported) =>
        assertResult({
          local,
          imported,
          merged: mergeCollections(local, imported),
        }),
    );

  it('is idempotent', () => {
    assertMergeProperty(({imported, merged}) => {
      expect(mergeCollections(merged, imported)).toEqual(merged);
    });
  });

  it('returns collections that export and import unchanged', () => {
    assertMergeProperty(({merged}) => {
      expect(parseBackup(exportText(merged))).toEqual(merged);
    });
  });

  it.each(['tradies', 'jobs', 'reminders'])('deletes no %s', name => {
    assertMergeProperty(({local, imported, merged}) => {
      const expectedIds = new Set(getIds([...local[name], ...imported[name]]));

      expect(new Set(getIds(merged[name]))).toEqual(expectedIds);
    });
  });

  it('keeps every local trade that has no newer imported version', () => {
    assertMergeProperty(({local, imported, merged}) => {
      const importedTrades = indexById(imported.trades);
      const expectedTrades = local.trades.filter(
        ({id, updatedAt}) =>
          !importedTrades.has(id) ||
          importedTrades.get(id).updatedAt <= updatedAt,
      );

      expect(merged.trades).toEqual(expect.arrayContaining(expectedTrades));
    });
  });
});
