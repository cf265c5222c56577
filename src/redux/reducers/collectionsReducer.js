import {combineReducers} from '@reduxjs/toolkit';
import {mergeCollections} from '~domain/backup/mergeCollections';
import {mergeBackup, replaceCollections} from '../actions';
import jobsReducer from './jobsReducer';
import remindersReducer from './remindersReducer';
import settingsReducer from './settingsReducer';
import tradesReducer from './tradesReducer';
import tradiesReducer from './tradiesReducer';

// These are plain reducers rather than createSlice: Immer would proxy and
// freeze every record, which takes longer than parsing or writing them.
const combinedReducer = combineReducers({
  tradies: tradiesReducer,
  trades: tradesReducer,
  jobs: jobsReducer,
  reminders: remindersReducer,
  settings: settingsReducer,
});

const collectionsReducer = (collections, action) => {
  // commitChange attaches the result that it wrote, so it is computed only once.
  if (action.meta?.nextCollections) {
    return action.meta.nextCollections;
  }
  switch (action.type) {
    case replaceCollections.type:
      return action.payload;
    case mergeBackup.type:
      return mergeCollections(collections, action.payload);
    default:
      return combinedReducer(collections, action);
  }
};

export default collectionsReducer;
