import {addDays} from 'date-fns/addDays';
import {EPOCH_TIMESTAMP} from './dates';

const PROMPT_INTERVAL_DAYS = 90;

/**
 * True when some change has gone unexported for 90 days and the prompt was not
 * dismissed in that time.
 */
export const isBackupDue = (
  {tradies, trades, jobs, reminders, settings},
  now,
) => {
  const cutoff = addDays(now, -PROMPT_INTERVAL_DAYS).toISOString();
  const exportedAt = settings.lastExportedAt ?? EPOCH_TIMESTAMP;
  const dismissedAt = settings.backupPromptDismissedAt ?? EPOCH_TIMESTAMP;
  if (exportedAt > cutoff || dismissedAt > cutoff) {
    return false;
  }
  const hasOldUnexportedChange = ({createdAt, updatedAt}) => {
    const changedAt = createdAt > exportedAt ? createdAt : updatedAt;
    return changedAt > exportedAt && changedAt <= cutoff;
  };
  return [tradies, trades, jobs, reminders].some(records =>
    records.some(hasOldUnexportedChange),
  );
};
