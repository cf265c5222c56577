import {COLLECTION_NAMES} from '~domain/collections';
import {
  assertSupportedSettings,
  NewerSchemaError,
  parseStoredDocuments,
} from '~domain/storedDocuments';
import {replaceCollections} from '../actions';
import {setStorageStatus} from '../reducers/storageSlice';
import {syncNotifications} from './notifications';

/** Returns the result of `readDocument(name)` for each collection name. */
export const readAllDocuments = async readDocument => {
  const texts = await Promise.all(
    COLLECTION_NAMES.map(name => readDocument(name)),
  );
  return Object.fromEntries(
    COLLECTION_NAMES.map((name, index) => [name, texts[index]]),
  );
};

/** Sets the storage status and resolves to whether data loaded. Never writes or rejects. */
export const loadCollections =
  () =>
  (dispatch, getState, {services, writeQueue}) =>
    writeQueue.enqueue(async () => {
      try {
        const {readDocument} = services.storage;
        // The other documents of a later format may be unreadable, and must not
        // be reported as damage that the user can erase.
        assertSupportedSettings(await readDocument('settings'));
        const documents = await readAllDocuments(readDocument);
        if (Object.values(documents).every(text => text === null)) {
          dispatch(setStorageStatus('empty'));
        } else {
          dispatch(replaceCollections(parseStoredDocuments(documents)));
          dispatch(setStorageStatus('ready'));
        }
        dispatch(syncNotifications());
        return true;
      } catch (error) {
        services.logError(error);
        const isNewer = error instanceof NewerSchemaError;
        dispatch(setStorageStatus(isNewer ? 'newerVersion' : 'unreadable'));
        return false;
      }
    });
