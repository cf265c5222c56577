import {createInitialCollections} from '~domain/collections';
import {updateSettings} from '../actions';

const DEFAULT_SETTINGS = createInitialCollections().settings;

const settingsReducer = (settings = DEFAULT_SETTINGS, action) =>
  updateSettings.match(action) ? {...settings, ...action.payload} : settings;

export default settingsReducer;
