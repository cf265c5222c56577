import {settingsSchema} from './schemas/settings';
import {BUILT_IN_TRADES} from './trades';

export const COLLECTION_NAMES = [
  'tradies',
  'trades',
  'jobs',
  'reminders',
  'settings',
];

/** Returns the collections of a new installation. */
export const createInitialCollections = () => ({
  tradies: [],
  trades: [...BUILT_IN_TRADES],
  jobs: [],
  reminders: [],
  settings: settingsSchema.parse({}),
});

export const hasUserRecords = ({tradies, trades, reminders}) =>
  tradies.length > 0 ||
  reminders.length > 0 ||
  trades.some(trade => !trade.isBuiltIn);
