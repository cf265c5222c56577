import {toLocalDate} from '../dates';
import {SCHEMA_VERSION} from '../schemas/settings';
import {assertExportSize} from './backupSize';

/** Returns `{fileName, text}`. Throws a BackupError over MAX_BACKUP_BYTES. */
export const serializeBackup = (collections, now) => {
  const {tradies, trades, jobs, reminders, settings} = collections;
  const backup = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    tradies,
    trades,
    jobs,
    reminders,
    settings,
  };
  const text = JSON.stringify(backup);
  assertExportSize(text);
  return {fileName: `pegboard-backup-${toLocalDate(now)}.json`, text};
};
