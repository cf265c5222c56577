import {SCHEMA_VERSION, settingsSchema} from '../schemas/settings';
import {BackupError} from './BackupError';
import {assertImportSize} from './backupSize';
import {describeIssue} from './describeRecord';
import {normalizeTrades} from './normalizeTrades';
import {parseRecords} from './parseRecords';

const NOT_A_BACKUP_MESSAGE = "This file isn't a Pegboard backup";

const isPlainObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const describeInvalidJson = json => {
  if (json === '') {
    return 'This file is empty';
  }
  return json.startsWith('{')
    ? 'This file is incomplete or damaged'
    : NOT_A_BACKUP_MESSAGE;
};

const parseJson = text => {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError('text is not valid JSON', {
      userMessage: describeInvalidJson(json),
      cause,
    });
  }
};

const assertBackupShape = backup => {
  if (!isPlainObject(backup) || !('tradies' in backup || 'trades' in backup)) {
    throw new BackupError('JSON root has neither tradies nor trades', {
      userMessage: NOT_A_BACKUP_MESSAGE,
    });
  }
};

const assertSupportedVersion = backup => {
  const schemaVersion = backup.schemaVersion ?? backup.settings?.schemaVersion;
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    const value = JSON.stringify(schemaVersion);
    throw new BackupError(`schemaVersion ${value} is not a positive integer`, {
      userMessage: 'This backup has no valid version number',
    });
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      `Unsupported schemaVersion ${schemaVersion}; maximum is ${SCHEMA_VERSION}`,
      {
        userMessage:
          'This backup is from a newer Pegboard, so update the app to import it',
      },
    );
  }
};

const parseSettings = settings => {
  if (!isPlainObject(settings)) {
    throw new BackupError('settings is not an object', {
      userMessage: 'This backup is missing its settings',
    });
  }
  const {data, error} = settingsSchema.safeParse(settings);
  if (error) {
    const [issue] = error.issues;
    throw new BackupError(
      `settings.${issue.path.join('.')} failed validation: ${issue.code}`,
      {
        userMessage: `This backup ${describeIssue(issue, settings)}`,
        cause: error,
      },
    );
  }
  return data;
};

/** Returns the collections in a backup file. Throws a BackupError for the first defect. */
export const parseBackup = text => {
  assertImportSize(text);
  const backup = parseJson(text);
  assertBackupShape(backup);
  assertSupportedVersion(backup);
  return normalizeTrades({
    ...parseRecords(backup),
    settings: parseSettings(backup.settings),
  });
};
