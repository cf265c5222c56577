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

export const indexById = records => {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
};

/** Returns a Map from `getKey(item)` to the items with that key, in their order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};
