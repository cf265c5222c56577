import {COLLECTION_NAMES} from '~domain/collections';
import {serializeDocuments} from '~domain/storedDocuments';
import {replaceCollections} from '../actions';
import collectionsReducer from '../reducers/collectionsReducer';
import {
  selectIsLoaded,
  selectStorageStatus,
  setStorageStatus,
} from '../reducers/storageSlice';
import {assertValidChange} from './assertValidChange';
import {syncNotifications} from './notifications';

const assertWritable = (state, action) => {
  const status = selectStorageStatus(state);
  const isRecovery =
    status === 'unreadable' && replaceCollections.match(action);
  if (!selectIsLoaded(state) && !isRecovery) {
    throw new Error(
      `Cannot commit ${action.type}; storage status is ${status}`,
    );
  }
};

// The first write stores every document, so a missing one always means damage.
const listNamesToWrite = (state, nextCollections) =>
  selectStorageStatus(state) === 'ready'
    ? COLLECTION_NAMES.filter(
        name => nextCollections[name] !== state.collections[name],
      )
    : COLLECTION_NAMES;

/**
 * The only write path. Writes the collections that `change` affects in one
 * atomic batch, then dispatches it. Rejects, leaving memory and storage as they
 * were, if the change is no longer valid or the write fails.
 */
export const commitChange =
  change =>
  (dispatch, getState, {services, writeQueue}) =>
    writeQueue.enqueue(async () => {
      const state = getState();
      const timestamp = services.clock.getNow().toISOString();
      const action = {...change, meta: {timestamp}};
      assertWritable(state, action);
      assertValidChange(state.collections, action);

      const nextCollections = collectionsReducer(state.collections, action);
      const names = listNamesToWrite(state, nextCollections);
      await services.storage.writeDocuments(
        serializeDocuments(nextCollections, names),
      );

      dispatch({...action, meta: {timestamp, nextCollections}});
      dispatch(setStorageStatus('ready'));
      // A notification's body includes the name of its tradie.
      if (names.includes('reminders') || names.includes('tradies')) {
        dispatch(syncNotifications());
      }
    });
