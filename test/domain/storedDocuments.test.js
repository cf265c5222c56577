import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTradie,
} from '~dev/samples/builders';
import {COLLECTION_NAMES} from '~domain/collections';
import {
  NewerSchemaError,
  parseStoredDocuments,
  serializeDocuments,
} from '~domain/storedDocuments';

const collections = buildCollections({
  tradies: [buildTradie({id: 'sam'})],
  jobs: [buildJob()],
  reminders: [buildReminder()],
});
const documents = serializeDocuments(collections);

/** An undefined `value` removes the field. */
const parseWithField = (name, field, value) =>
  parseStoredDocuments({
    ...documents,
    [name]: JSON.stringify([{...collections[name][0], [field]: value}]),
  });

describe('serializeDocuments', () => {
  it('serializes only the named collections', () => {
    expect(serializeDocuments(collections, ['jobs'])).toEqual({
      jobs: JSON.stringify(collections.jobs),
    });
  });
});

describe('parseStoredDocuments', () => {
  it('returns the collections that were serialized', () => {
    expect(parseStoredDocuments(documents)).toEqual(collections);
  });

  it.each([
    ['tradies', 'isFavourite', false],
    ['trades', 'updatedAt', '1970-01-01T00:00:00.000Z'],
    ['jobs', 'updatedAt', collections.jobs[0].createdAt],
    ['jobs', 'rating', null],
    ['jobs', 'costCents', null],
    ['jobs', 'siteName', null],
    ['jobs', 'warrantyEndDate', null],
    ['reminders', 'repeatDayOfMonth', 10],
    ['reminders', 'updatedAt', collections.reminders[0].createdAt],
  ])('defaults an absent %s.%s to %j', (name, field, expected) => {
    expect(parseWithField(name, field, undefined)[name][0][field]).toBe(
      expected,
    );
  });

  it.each([
    ['tradies', 'name', null],
    ['tradies', 'phones', [null]],
    ['tradies', 'tradeIds', ['deleted']],
    ['tradies', 'address', 18],
    ['tradies', 'businessName', {}],
    ['tradies', 'createdAt', undefined],
    ['jobs', 'tradieId', 'deleted'],
    ['jobs', 'costCents', '120'],
    ['jobs', 'date', '2027-13-04'],
    ['jobs', 'warrantyEndDate', '2027-02-30'],
    ['jobs', 'createdAt', undefined],
    ['reminders', 'tradieId', 'deleted'],
    ['reminders', 'dueAt', 0],
    ['reminders', 'dueAt', '2027-03-10T25:00:00'],
    ['reminders', 'repeat', 'weekly'],
    ['reminders', 'status', 'snoozed'],
  ])('throws when %s.%s is %j', (name, field, value) => {
    expect(() => parseWithField(name, field, value)).toThrow();
  });

  describe.each(COLLECTION_NAMES)('with a damaged %s document', name => {
    it.each([null, '', 'null', '[{"id":', '[null]', '7'])(
      'throws for %j',
      text => {
        expect(() =>
          parseStoredDocuments({...documents, [name]: text}),
        ).toThrow();
      },
    );
  });

  it('reports a newer schemaVersion before it reads another document', () => {
    const newer = {...documents, jobs: null, settings: '{"schemaVersion":2}'};

    expect(() => parseStoredDocuments(newer)).toThrow(NewerSchemaError);
  });
});
