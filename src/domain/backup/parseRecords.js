import {z} from 'zod';
import {indexById} from '../grouping';
import {jobSchema} from '../schemas/job';
import {reminderSchema} from '../schemas/reminder';
import {tradeSchema} from '../schemas/trade';
import {tradieSchema} from '../schemas/tradie';
import {BUILT_IN_TRADES} from '../trades';
import {BackupError} from './BackupError';
import {describeIssue, describeRecord} from './describeRecord';

// A compiled schema gives the same results in a fraction of the time. zod uses
// the plain schema for an invalid record, and where it cannot generate code.
const RECORD_SCHEMAS = {
  tradies: z.compile(tradieSchema),
  trades: tradeSchema,
  jobs: z.compile(jobSchema),
  reminders: reminderSchema,
};

const parseRecord = (collectionName, record, index) => {
  const {data, error} = RECORD_SCHEMAS[collectionName].safeParse(record);
  if (error) {
    const [issue] = error.issues;
    const path = [`${collectionName}[${index}]`, ...issue.path].join('.');
    const subject = describeRecord(collectionName, record, index);
    throw new BackupError(`${path} failed validation: ${issue.code}`, {
      userMessage: `${subject} ${describeIssue(issue, record)}`,
      cause: error,
    });
  }
  return data;
};

const assertUniqueIds = (collectionName, records) => {
  const ids = new Set();
  records.forEach((record, index) => {
    if (ids.has(record.id)) {
      const subject = describeRecord(collectionName, record, index);
      throw new BackupError(
        `${collectionName}[${index}] has duplicate id ${record.id}`,
        {userMessage: `${subject} has the same ID as another one`},
      );
    }
    ids.add(record.id);
  });
};

const parseCollection = (backup, collectionName) => {
  if (!Array.isArray(backup[collectionName])) {
    throw new BackupError(`${collectionName} is not an array`, {
      userMessage: `This backup is missing its ${collectionName}`,
    });
  }
  const records = backup[collectionName].map((record, index) =>
    parseRecord(collectionName, record, index),
  );
  assertUniqueIds(collectionName, records);
  return records;
};

const assertTradesExist = (tradies, tradesById) =>
  tradies.forEach((tradie, index) => {
    const unknownId = tradie.tradeIds.find(id => !tradesById.has(id));
    if (unknownId !== undefined) {
      const subject = describeRecord('tradies', tradie, index);
      throw new BackupError(
        `tradies[${index}].tradeIds references unknown id ${unknownId}`,
        {userMessage: `${subject} has a trade that isn't in this backup`},
      );
    }
  });

const assertTradiesExist = (collectionName, records, tradiesById) =>
  records.forEach((record, index) => {
    if (record.tradieId !== null && !tradiesById.has(record.tradieId)) {
      const subject = describeRecord(collectionName, record, index);
      throw new BackupError(
        `${collectionName}[${index}].tradieId references unknown id ${record.tradieId}`,
        {userMessage: `${subject} is for a tradie who isn't in this backup`},
      );
    }
  });

/** Returns the four record arrays of `backup`, with ids and references checked. */
export const parseRecords = backup => {
  const tradies = parseCollection(backup, 'tradies');
  const trades = parseCollection(backup, 'trades');
  const jobs = parseCollection(backup, 'jobs');
  const reminders = parseCollection(backup, 'reminders');

  const tradiesById = indexById(tradies);
  assertTradesExist(tradies, indexById([...BUILT_IN_TRADES, ...trades]));
  assertTradiesExist('jobs', jobs, tradiesById);
  assertTradiesExist('reminders', reminders, tradiesById);
  return {tradies, trades, jobs, reminders};
};
