import {createInitialCollections} from '~domain/collections';
import {replaceCollections} from '../actions';
import {removeCachedBackups} from './backup';
import {commitChange} from './commitChange';

/** Resets the stored data, then removes the copies that chunks and cached files hold. */
export const deleteAllData =
  () =>
  async (dispatch, getState, {services, writeQueue}) => {
    await dispatch(
      commitChange(replaceCollections(createInitialCollections())),
    );
    await writeQueue
      .enqueue(services.storage.removeUnusedChunks)
      .catch(services.logError);
    await dispatch(removeCachedBackups());
  };
