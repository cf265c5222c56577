import {parseBackup} from '~domain/backup/parseBackup';
import backupV1 from '../../fixtures/backup-v1.json';

const NOT_A_BACKUP = "This file isn't a Pegboard backup";
const INVALID_VERSION = 'This backup has no valid version number';
const NEWER_VERSION =
  'This backup is from a newer Pegboard, so update the app to import it';

const buildText = fields => JSON.stringify({...backupV1, ...fields});

const editFirstRecord = (collectionName, fields) => {
  const [first, ...others] = backupV1[collectionName];
  return buildText({[collectionName]: [{...first, ...fields}, ...others]});
};

const getParseError = text => {
  try {
    parseBackup(text);
  } catch (error) {
    return error;
  }
  throw new Error('parseBackup did not throw');
};

describe('parseBackup with an invalid file', () => {
  it.each([
    ['an empty file', '\n', 'This file is empty'],
    ['a CSV file', 'name,phone\nSam,0400000111', NOT_A_BACKUP],
    [
      'a truncated file',
      buildText().slice(0, -40),
      'This file is incomplete or damaged',
    ],
    ['JSON null', 'null', NOT_A_BACKUP],
    ['a JSON array', '[]', NOT_A_BACKUP],
    ["another app's file", '{"schemaVersion": 7, "notes": []}', NOT_A_BACKUP],
    [
      'no schemaVersion',
      buildText({schemaVersion: null, settings: {}}),
      INVALID_VERSION,
    ],
    ['schemaVersion 0', buildText({schemaVersion: 0}), INVALID_VERSION],
    [
      'a newer schemaVersion',
      '{"schemaVersion": 2, "tradies": {}}',
      NEWER_VERSION,
    ],
    [
      'a newer schemaVersion in settings',
      buildText({schemaVersion: null, settings: {schemaVersion: 2}}),
      NEWER_VERSION,
    ],
    [
      'no jobs array',
      buildText({jobs: undefined}),
      'This backup is missing its jobs',
    ],
    [
      'no settings object',
      buildText({settings: []}),
      'This backup is missing its settings',
    ],
    [
      'an invalid setting',
      buildText({settings: {defaultReminderHour: 24}}),
      'This backup has an invalid default reminder time',
    ],
    [
      'a null record',
      buildText({jobs: [...backupV1.jobs, null]}),
      'The job at position 3 is damaged',
    ],
  ])('names the cause for %s', (variant, text, expectedMessage) => {
    expect(getParseError(text).userMessage).toBe(expectedMessage);
  });

  it.each([
    ['jobs', {rating: 6}, 'The job “Blocked drain” has an invalid rating'],
    ['jobs', {costCents: 120.5}, 'The job “Blocked drain” has an invalid cost'],
    [
      'jobs',
      {date: '2027-02-30'},
      'The job “Blocked drain” has an invalid date',
    ],
    ['jobs', {id: null}, 'The job “Blocked drain” has no ID'],
    ['tradies', {name: ''}, 'The tradie at position 1 has no name'],
    ['tradies', {email: 'sam'}, 'The tradie “Sam Reed” has an invalid email'],
    [
      'tradies',
      {website: 'file:///notes.txt'},
      'The tradie “Sam Reed” has an invalid website',
    ],
    [
      'tradies',
      {phones: [{number: 'none'}]},
      'The tradie “Sam Reed” has an invalid phone number',
    ],
    [
      'tradies',
      {phones: Array(4).fill({number: '1'})},
      'The tradie “Sam Reed” has more than 3 phone numbers',
    ],
    [
      'trades',
      {name: 'Unassigned'},
      'The trade “Unassigned” has an invalid name',
    ],
    [
      'reminders',
      {repeat: 'weekly'},
      'The reminder “Rebook Plumber” has an invalid repeat setting',
    ],
    [
      'reminders',
      {dueAt: '10/03/2027'},
      'The reminder “Rebook Plumber” has an invalid due date',
    ],
  ])(
    'names the record and field for %s with %j',
    (collectionName, fields, expectedMessage) => {
      const text = editFirstRecord(collectionName, fields);

      expect(getParseError(text).userMessage).toBe(expectedMessage);
    },
  );

  it.each([
    [
      'tradies',
      {tradeIds: ['unknown']},
      "The tradie “Sam Reed” has a trade that isn't in this backup",
    ],
    [
      'jobs',
      {tradieId: 'unknown'},
      "The job “Blocked drain” is for a tradie who isn't in this backup",
    ],
    [
      'reminders',
      {tradieId: 'unknown'},
      "The reminder “Rebook Plumber” is for a tradie who isn't in this backup",
    ],
  ])(
    'names the record with a dangling reference in %s',
    (collectionName, fields, expectedMessage) => {
      const text = editFirstRecord(collectionName, fields);

      expect(getParseError(text).userMessage).toBe(expectedMessage);
    },
  );

  it.each([
    ['tradies', 'The tradie “Zoë Núñez”'],
    ['trades', 'The trade “Electrician”'],
    ['jobs', 'The job “Window quote”'],
    ['reminders', 'The reminder “Termite inspection”'],
  ])(
    'names the record with a duplicate id in %s',
    (collectionName, subject) => {
      const {id} = backupV1[collectionName][1];
      const text = editFirstRecord(collectionName, {id});

      expect(getParseError(text).userMessage).toBe(
        `${subject} has the same ID as another one`,
      );
    },
  );

  it('states the limit for text that is too long', () => {
    const text = editFirstRecord('tradies', {notes: 'n'.repeat(5001)});

    expect(getParseError(text).userMessage).toBe(
      'The tradie “Sam Reed” has more than 5000 characters in its note',
    );
  });

  it('truncates a long title in userMessage', () => {
    const text = editFirstRecord('jobs', {title: 't'.repeat(1000)});

    expect(getParseError(text).userMessage).toContain(`“${'t'.repeat(100)}…”`);
  });

  it('keeps the field path and the zod error apart from userMessage', () => {
    const error = getParseError(editFirstRecord('jobs', {rating: 6}));

    expect(error.message).toBe('jobs[0].rating failed validation: too_big');
    expect(error.cause.name).toBe('ZodError');
  });
});
