import {COLLECTION_NAMES} from './collections';
import {jobSchema} from './schemas/job';
import {reminderSchema} from './schemas/reminder';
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

const hasTradieShape = tradie =>
  typeof tradie.id === 'string' &&
  typeof tradie.name === 'string' &&
  typeof tradie.notes === 'string' &&
  typeof tradie.isFavourite === 'boolean' &&
  Array.isArray(tradie.tradeIds) &&
  Array.isArray(tradie.phones) &&
  tradie.phones.every(phone => typeof phone.number === 'string');

const hasJobShape = job =>
  typeof job.id === 'string' &&
  typeof job.date === 'string' &&
  typeof job.title === 'string' &&
  typeof job.updatedAt === 'string' &&
  (job.rating === null || typeof job.rating === 'number') &&
  (job.costCents === null || typeof job.costCents === 'number') &&
  (job.siteName === null || typeof job.siteName === 'string') &&
  (job.warrantyEndDate === null || typeof job.warrantyEndDate === 'string');

const hasReminderShape = reminder =>
  typeof reminder.id === 'string' &&
  typeof reminder.title === 'string' &&
  typeof reminder.dueAt === 'string' &&
  typeof reminder.repeat === 'string' &&
  typeof reminder.status === 'string' &&
  typeof reminder.repeatDayOfMonth === 'number' &&
  typeof reminder.updatedAt === 'string';

const parseRecords = (text, schema, hasShape) =>
  JSON.parse(text).map(record =>
    hasShape(record) ? record : schema.parse(record),
  );

const assertReferences = ({tradies, trades, jobs, reminders}) => {
  const tradeIds = new Set(trades.map(trade => trade.id));
  const tradieIds = new Set(tradies.map(tradie => tradie.id));
  const orphan =
    tradies.find(tradie => tradie.tradeIds.some(id => !tradeIds.has(id))) ??
    jobs.find(job => !tradieIds.has(job.tradieId)) ??
    reminders.find(({tradieId}) => tradieId && !tradieIds.has(tradieId));
  if (orphan) {
    throw new Error(`Stored record ${orphan.id} references a missing record`);
  }
};

/**
 * Returns the collections in `documents`, a JSON text per collection name.
 * Throws NewerSchemaError for a later format, and another error if any
 * document is null or corrupt.
 */
export const parseStoredDocuments = documents => {
  const settings = JSON.parse(documents.settings);
  if (settings?.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(settings.schemaVersion);
  }
  const missingName = COLLECTION_NAMES.find(name => documents[name] === null);
  if (missingName) {
    throw new Error(`Stored document "${missingName}" is missing`);
  }
  const collections = {
    tradies: parseRecords(documents.tradies, tradieSchema, hasTradieShape),
    trades: tradeSchema.array().parse(JSON.parse(documents.trades)),
    jobs: parseRecords(documents.jobs, jobSchema, hasJobShape),
    reminders: parseRecords(
      documents.reminders,
      reminderSchema,
      hasReminderShape,
    ),
    settings: settingsSchema.parse(settings),
  };
  assertReferences(collections);
  return collections;
};

export const serializeDocuments = (collections, names = COLLECTION_NAMES) =>
  Object.fromEntries(
    names.map(name => [name, JSON.stringify(collections[name])]),
  );
