import {createInitialCollections} from '~domain/collections';
import {jobSchema} from '~domain/schemas/job';
import {reminderSchema} from '~domain/schemas/reminder';
import {settingsSchema} from '~domain/schemas/settings';
import {tradeSchema} from '~domain/schemas/trade';
import {tradieSchema} from '~domain/schemas/tradie';

const TIMESTAMPS = {
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

let recordCount = 0;

const generateId = prefix => {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
};

export const buildPhones = (...numbers) =>
  numbers.map(number => ({label: 'Mobile', number}));

export const buildTradie = fields =>
  tradieSchema.parse({
    id: generateId('tradie'),
    name: 'Sam Reed',
    ...TIMESTAMPS,
    ...fields,
  });

export const buildTrade = fields =>
  tradeSchema.parse({
    id: generateId('trade'),
    name: 'Glazier',
    isBuiltIn: false,
    sortOrder: 14,
    ...TIMESTAMPS,
    ...fields,
  });

export const buildJob = fields =>
  jobSchema.parse({
    id: generateId('job'),
    tradieId: 'sam',
    date: '2027-01-04',
    title: 'Blocked drain',
    ...TIMESTAMPS,
    ...fields,
  });

export const buildReminder = fields =>
  reminderSchema.parse({
    id: generateId('reminder'),
    title: 'Termite inspection',
    dueAt: '2027-03-10T09:00:00',
    repeat: 'none',
    status: 'upcoming',
    ...TIMESTAMPS,
    ...fields,
  });

/** `customTrades` follow the built-in trades; `settings` overrides the defaults. */
export const buildCollections = ({
  customTrades = [],
  settings = {},
  ...records
} = {}) => {
  const collections = createInitialCollections();
  return {
    ...collections,
    trades: [...collections.trades, ...customTrades],
    settings: settingsSchema.parse(settings),
    ...records,
  };
};
