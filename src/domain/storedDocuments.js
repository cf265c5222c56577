import {z} from 'zod';
import {COLLECTION_NAMES} from './collections';
import {groupJobsByTradieId} from './jobs';
import {jobSchema} from './schemas/job';
import {
  REMINDER_REPEATS,
  REMINDER_STATUSES,
  reminderSchema,
} from './schemas/reminder';
import {SCHEMA_VERSION, settingsSchema} from './schemas/settings';
import {tradeSchema} from './schemas/trade';
import {tradieSchema} from './schemas/tradie';

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(
      `Unsupported schemaVersion ${schemaVersion}; maximum is ${SCHEMA_VERSION}`,
    );
    this.name = 'NewerSchemaError';
  }
}

// Running the schemas on every record would multiply the launch time. A record
// with the shape that this version writes is used as stored; any other goes
// through its schema, which fills in the defaults or throws.

const LOCAL_DATE = z.regexes.date;
const LOCAL_DATE_TIME = z.regexes.datetime({local: true});

const isOptionalText = value => value === null || typeof value === 'string';

const hasTradieShape = tradie =>
  typeof tradie.id === 'string' &&
  typeof tradie.name === 'string' &&
  typeof tradie.notes === 'string' &&
  typeof tradie.createdAt === 'string' &&
  typeof tradie.updatedAt === 'string' &&
  typeof tradie.isFavourite === 'boolean' &&
  isOptionalText(tradie.businessName) &&
  isOptionalText(tradie.email) &&
  isOptionalText(tradie.website) &&
  isOptionalText(tradie.address) &&
  Array.isArray(tradie.tradeIds) &&
  Array.isArray(tradie.phones) &&
  tradie.phones.every(phone => typeof phone.number === 'string');

const hasJobShape = job =>
  typeof job.id === 'string' &&
  LOCAL_DATE.test(job.date) &&
  typeof job.title === 'string' &&
  typeof job.createdAt === 'string' &&
  typeof job.updatedAt === 'string' &&
  (job.rating === null || typeof job.rating === 'number') &&
  (job.costCents === null || typeof job.costCents === 'number') &&
  isOptionalText(job.description) &&
  isOptionalText(job.qualityNote) &&
  isOptionalText(job.siteName) &&
  (job.warrantyEndDate === null || LOCAL_DATE.test(job.warrantyEndDate));

const hasReminderShape = reminder =>
  typeof reminder.id === 'string' &&
  typeof reminder.title === 'string' &&
  LOCAL_DATE_TIME.test(reminder.dueAt) &&
  typeof reminder.repeatDayOfMonth === 'number' &&
  typeof reminder.createdAt === 'string' &&
  typeof reminder.updatedAt === 'string' &&
  isOptionalText(reminder.tradieId) &&
  REMINDER_REPEATS.includes(reminder.repeat) &&
  REMINDER_STATUSES.includes(reminder.status);

const parseStoredRecords = (text, schema, hasShape) =>
  JSON.parse(text).map(record =>
    hasShape(record) ? record : schema.parse(record),
  );

const assertReferences = ({tradies, trades, jobs, reminders}) => {
  const tradeIds = new Set(trades.map(trade => trade.id));
  const tradieIds = new Set(tradies.map(tradie => tradie.id));
  // The Directory needs the same grouping next.
  const jobGroups = [...groupJobsByTradieId(jobs).values()];
  const orphan =
    tradies.find(tradie => tradie.tradeIds.some(id => !tradeIds.has(id))) ??
    jobGroups.find(group => !tradieIds.has(group[0].tradieId))?.[0] ??
    reminders.find(({tradieId}) => tradieId && !tradieIds.has(tradieId));
  if (orphan) {
    throw new Error(`Stored record ${orphan.id} references a missing record`);
  }
};

/** Throws NewerSchemaError if a later format wrote `settingsText`, which may be null. */
export const assertSupportedSettings = settingsText => {
  const schemaVersion = JSON.parse(settingsText)?.schemaVersion;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion);
  }
};

/**
 * Returns the collections in `documents`, a JSON text per collection name.
 * Throws NewerSchemaError for a later format, and another error if any
 * document is null or corrupt.
 */
export const parseStoredDocuments = documents => {
  assertSupportedSettings(documents.settings);
  const missingName = COLLECTION_NAMES.find(name => documents[name] === null);
  if (missingName) {
    throw new Error(`Stored document "${missingName}" is missing`);
  }
  const collections = {
    tradies: parseStoredRecords(
      documents.tradies,
      tradieSchema,
      hasTradieShape,
    ),
    trades: tradeSchema.array().parse(JSON.parse(documents.trades)),
    jobs: parseStoredRecords(documents.jobs, jobSchema, hasJobShape),
    reminders: parseStoredRecords(
      documents.reminders,
      reminderSchema,
      hasReminderShape,
    ),
    settings: settingsSchema.parse(JSON.parse(documents.settings)),
  };
  assertReferences(collections);
  return collections;
};

export const serializeDocuments = (collections, names = COLLECTION_NAMES) =>
  Object.fromEntries(
    names.map(name => [name, JSON.stringify(collections[name])]),
  );
