import {serializeBackup} from '~domain/backup/serializeBackup';
import backupV1 from '../../fixtures/backup-v1.json';
import {buildCollections} from '~dev/samples/builders';

describe('serializeBackup', () => {
  it('writes the schemaVersion 1 format', () => {
    const {tradies, trades, jobs, reminders, settings} = backupV1;

    const {text} = serializeBackup(
      {tradies, trades, jobs, reminders, settings},
      new Date(backupV1.exportedAt),
    );

    expect(JSON.parse(text)).toEqual(backupV1);
  });

  it('names the file with the local date when the UTC date differs', () => {
    const now = new Date('2027-01-09T07:30:00+11:00');

    const {fileName} = serializeBackup(buildCollections(), now);

    expect(fileName).toBe('pegboard-backup-2027-01-09.json');
  });
});
