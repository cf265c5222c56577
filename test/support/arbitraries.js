import fc from 'fast-check';
import {MAX_COST_CENTS, MAX_LENGTH, MAX_PHONE_COUNT} from '~domain/limits';
import {SCHEMA_VERSION} from '~domain/schemas/settings';
import {truncateText} from '~domain/text';
import {BUILT_IN_TRADES, getTradeNameKey} from '~domain/trades';

// Records are generated without the schemas, so that a schema which drops or
// alters a value fails a round trip.

// Set PROPERTY_SEED to run the properties on other values.
const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);

const TEXT_FRAGMENTS = [
  'Sam Reed',
  'Zoë Núñez',
  'Zoe\u0308',
  '👩🏽‍🔧',
  '\u200fسباك',
  'חשמלאי',
  '水道屋',
  '<b>&amp;</b>',
  '"\\/',
  '\r\n\t',
  '\u0000',
  '\u2028',
  '\ufeff',
  'null',
];

// Few values, so that two generated collections share ids, names and timestamps.
const RECORD_IDS = ['a', 'b', 'c', '__proto__', '🔧'];
const TRADE_NAMES = ['Glazier', 'glazier', 'Arborist', 'ARBORIST', 'Fencer'];
const TIMESTAMPS = [
  '2026-03-01T00:00:00.000Z',
  '2027-01-09T08:30:00.000Z',
  '2027-01-09T08:30:00.001Z',
];

/** Trimmed text with emoji, right-to-left scripts, markup and control characters. */
export const createText = maxLength =>
  fc
    .string({unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength: 1})
    .map(text => truncateText(text.trim(), maxLength))
    .filter(text => text !== '');

const createOptionalText = maxLength => fc.option(createText(maxLength));

const timestamp = fc.constantFrom(...TIMESTAMPS);

const localDateTime = fc
  .date({
    min: new Date('1990-01-01'),
    max: new Date('2090-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 19));

const localDate = localDateTime.map(text => text.slice(0, 10));

const website = fc.constantFrom(
  'https://example.com',
  'http://müller-bau.example/سباك?q=<b>🔧',
);

const phone = fc.record({
  label: createText(MAX_LENGTH.phoneLabel),
  number: fc.constantFrom('0400 000 111', '+61 (0)2 5550 0100 ☎️', '٠٤٠٠١٢٣'),
});

const createRecords = fields =>
  fc.uniqueArray(
    fc.record({
      id: fc.constantFrom(...RECORD_IDS),
      ...fields,
      updatedAt: timestamp,
    }),
    {selector: record => record.id, maxLength: RECORD_IDS.length},
  );

const hasUniqueNames = trades =>
  new Set(trades.map(({name}) => getTradeNameKey(name))).size === trades.length;

const customTrades = createRecords({
  name: fc.oneof(
    {arbitrary: fc.constantFrom(...TRADE_NAMES), weight: 3},
    {arbitrary: createText(MAX_LENGTH.tradeName), weight: 1},
  ),
  isBuiltIn: fc.constant(false),
  sortOrder: fc.integer({min: BUILT_IN_TRADES.length, max: 100}),
}).filter(hasUniqueNames);

const createTradies = tradeIds =>
  createRecords({
    name: createText(MAX_LENGTH.name),
    businessName: createOptionalText(MAX_LENGTH.businessName),
    tradeIds: fc.shuffledSubarray(tradeIds),
    phones: fc.array(phone, {maxLength: MAX_PHONE_COUNT}),
    email: fc.option(fc.constantFrom('sam@example.com', 'سباك🔧@example.com')),
    website: fc.option(website),
    address: createOptionalText(MAX_LENGTH.address),
    notes: fc.option(createText(MAX_LENGTH.notes), {nil: ''}),
    isFavourite: fc.boolean(),
    sourceType: fc.constantFrom('manual', 'contacts', 'web'),
    sourceContactId: createOptionalText(MAX_LENGTH.name),
    sourceUrl: fc.option(website),
    createdAt: timestamp,
  });

const createJobs = tradieIds =>
  createRecords({
    tradieId: fc.constantFrom(...tradieIds),
    date: localDate,
    title: createText(MAX_LENGTH.title),
    description: createOptionalText(MAX_LENGTH.notes),
    costCents: fc.option(fc.integer({min: 0, max: MAX_COST_CENTS})),
    rating: fc.option(fc.integer({min: 1, max: 5})),
    qualityNote: createOptionalText(MAX_LENGTH.notes),
    siteName: createOptionalText(MAX_LENGTH.siteName),
    warrantyEndDate: fc.option(localDate),
    createdAt: timestamp,
  });

const createReminders = tradieIds =>
  createRecords({
    title: createText(MAX_LENGTH.title),
    tradieId: fc.constantFrom(null, ...tradieIds),
    dueAt: localDateTime,
    repeat: fc.constantFrom(
      'none',
      'monthly',
      'quarterly',
      'sixMonthly',
      'yearly',
    ),
    repeatDayOfMonth: fc.integer({min: 1, max: 31}),
    status: fc.constantFrom('upcoming', 'done'),
    createdAt: timestamp,
  });

const settings = fc.record({
  schemaVersion: fc.constant(SCHEMA_VERSION),
  currencySymbol: createText(MAX_LENGTH.currencySymbol),
  defaultReminderHour: fc.integer({min: 0, max: 23}),
  lastExportedAt: fc.option(timestamp),
  backupPromptDismissedAt: fc.option(timestamp),
  hasSeenHibernationNotice: fc.boolean(),
});

const getIds = records => records.map(({id}) => id);

/** Valid collections in stored form, with no dangling references. */
export const collectionsArbitrary = customTrades.chain(trades =>
  createTradies(['plumber', 'other', ...getIds(trades)]).chain(tradies =>
    fc.record({
      tradies: fc.constant(tradies),
      trades: fc.constant([...BUILT_IN_TRADES, ...trades]),
      jobs: tradies.length > 0 ? createJobs(getIds(tradies)) : fc.constant([]),
      reminders: createReminders(getIds(tradies)),
      settings,
    }),
  ),
);

/** Checks `fc.property(...args)` with a fixed seed, so that a failure is reproducible. */
export const assertProperty = (...args) =>
  fc.assert(fc.property(...args), {seed: SEED, numRuns: 200});

export const assertAsyncProperty = (...args) =>
  fc.assert(fc.asyncProperty(...args), {seed: SEED, numRuns: 60});
