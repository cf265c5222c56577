import {BackupError} from '~domain/backup/BackupError';
import {IMPORT_TOO_LARGE_MESSAGE} from '~domain/backup/backupSize';
import {parseBackup} from '~domain/backup/parseBackup';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {toLocalDate} from '~domain/dates';
import {MAX_BACKUP_BYTES} from '~domain/limits';
import {replaceCollections} from '../actions';
import {selectCollections, selectSettings} from '../selectors/collections';
import {commitChange} from './commitChange';
import {readAllDocuments} from './loadCollections';

const sendFile = ({backupFiles}, file, destination) =>
  destination === 'saveDialog'
    ? backupFiles.saveFile(file)
    : backupFiles.shareFile(file);

/**
 * `destination` is 'shareSheet' or 'saveDialog'. Resolves to the timestamp of
 * the exported data, or to null if the user cancels.
 */
export const exportBackup =
  destination =>
  async (dispatch, getState, {services}) => {
    const now = services.clock.getNow();
    const collections = selectCollections(getState());
    // The file records its own export, so restored data does not look unexported.
    const settings = {
      ...collections.settings,
      lastExportedAt: now.toISOString(),
    };
    const file = serializeBackup({...collections, settings}, now);
    const isExported = await sendFile(services, file, destination);
    return isExported ? settings.lastExportedAt : null;
  };

/** Exports whatever text an unreadable store still has. Resolves to false on cancel. */
export const exportRawDocuments =
  destination =>
  async (dispatch, getState, {services}) => {
    const documents = await readAllDocuments(
      services.storage.readDocumentFragments,
    );
    if (Object.values(documents).every(text => text === null)) {
      throw new BackupError('No stored document has a readable fragment', {
        userMessage: 'None of the saved data can be read right now',
      });
    }
    const file = {
      fileName: `pegboard-recovered-${toLocalDate(
        services.clock.getNow(),
      )}.json`,
      text: JSON.stringify(documents),
    };
    return sendFile(services, file, destination);
  };

/** Resolves to the validated collections of a picked file, or to null on cancel. */
export const pickBackup =
  () =>
  async (dispatch, getState, {services}) => {
    const {status, text} = await services.backupFiles.pickFile({
      maxBytes: MAX_BACKUP_BYTES,
    });
    if (status === 'tooLarge') {
      throw new BackupError(`File size exceeds ${MAX_BACKUP_BYTES} bytes`, {
        userMessage: IMPORT_TOO_LARGE_MESSAGE,
      });
    }
    return status === 'picked' ? parseBackup(text) : null;
  };

export const restoreBackup = backup => (dispatch, getState) => {
  // This setting describes the phone rather than the data.
  const {hasSeenHibernationNotice} = selectSettings(getState());
  const settings = {...backup.settings, hasSeenHibernationNotice};
  return dispatch(commitChange(replaceCollections({...backup, settings})));
};

export const removeCachedBackups =
  () =>
  (dispatch, getState, {services}) =>
    services.backupFiles.removeCachedFiles().catch(services.logError);
