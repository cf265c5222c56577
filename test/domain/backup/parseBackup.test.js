import {parseBackup} from '~domain/backup/parseBackup';
import {BUILT_IN_TRADES} from '~domain/trades';
import backupV1 from '../../fixtures/backup-v1.json';
import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTrade,
  buildTradie,
} from '~dev/samples/builders';

const V1_TEXT = JSON.stringify(backupV1, null, 2);
const V1_COLLECTIONS = {
  tradies: backupV1.tradies,
  trades: backupV1.trades,
  jobs: backupV1.jobs,
  reminders: backupV1.reminders,
  settings: backupV1.settings,
};

/** Returns the fixture as JSON, with `transform` applied to the entries of every object. */
const transformEntries = transform =>
  JSON.stringify(backupV1, (key, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(transform(Object.entries(value)))
      : value,
  );

const parseCollections = collections =>
  parseBackup(
    JSON.stringify({schemaVersion: 1, ...buildCollections(), ...collections}),
  );

describe('parseBackup', () => {
  it('reads a schemaVersion 1 backup', () => {
    expect(parseBackup(V1_TEXT)).toEqual(V1_COLLECTIONS);
  });

  it.each([
    ['a byte-order mark', `\ufeff${V1_TEXT}`],
    ['CRLF line endings', V1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupV1, null, '\t')],
    ['reversed keys', transformEntries(entries => entries.reverse())],
    [
      'unknown fields',
      transformEntries(entries => [...entries, ['notificationId', '7']]),
    ],
    [
      'null fields omitted',
      transformEntries(entries =>
        entries.filter(([, value]) => value !== null),
      ),
    ],
    ['schemaVersion only in settings', JSON.stringify(V1_COLLECTIONS)],
  ])('returns the same collections for a file with %s', (variant, text) => {
    expect(parseBackup(text)).toEqual(V1_COLLECTIONS);
  });

  it('defaults every field that is not required', () => {
    const createdAt = '2027-01-01T00:00:00.000Z';
    const tradie = {id: 'sam', name: 'Sam', createdAt, updatedAt: createdAt};
    const job = {
      id: 'drain',
      tradieId: 'sam',
      date: '2027-01-04',
      title: 'Drain',
      createdAt,
    };
    const reminder = {
      id: 'rebook',
      title: 'Rebook',
      dueAt: '2027-03-10T09:00:00',
      repeat: 'yearly',
      status: 'upcoming',
      createdAt,
    };

    const collections = parseCollections({
      tradies: [tradie],
      jobs: [job],
      reminders: [reminder],
      settings: {},
    });

    expect(collections).toEqual(
      buildCollections({
        tradies: [buildTradie(tradie)],
        jobs: [buildJob(job)],
        reminders: [buildReminder({...reminder, repeatDayOfMonth: 10})],
      }),
    );
  });

  it('reads null as the default of an optional field', () => {
    const tradie = buildTradie();
    const nullFields = {
      tradeIds: null,
      phones: null,
      notes: null,
      isFavourite: null,
    };

    const {tradies} = parseCollections({tradies: [{...tradie, ...nullFields}]});

    expect(tradies).toEqual([tradie]);
  });

  it('converts a timestamp with an offset to UTC', () => {
    const tradie = {...buildTradie(), updatedAt: '2027-01-09T07:30:00+11:00'};

    const {tradies} = parseCollections({tradies: [tradie]});

    expect(tradies[0].updatedAt).toBe('2027-01-08T20:30:00.000Z');
  });

  it.each(['2027-03-09T22:00:00.000Z', '2027-03-10T06:00:00+08:00'])(
    'converts dueAt %s to Sydney local time',
    dueAt => {
      const {reminders} = parseCollections({
        reminders: [{...buildReminder(), dueAt}],
      });

      expect(reminders[0].dueAt).toBe('2027-03-10T09:00:00');
    },
  );
});

describe('parseBackup trades', () => {
  it('adds the built-in trades that the file lacks', () => {
    const glazier = buildTrade();

    const {trades} = parseCollections({trades: [glazier]});

    expect(trades).toEqual([...BUILT_IN_TRADES, glazier]);
  });

  it('accepts a reference to a built-in trade that the file lacks', () => {
    const tradie = buildTradie({tradeIds: ['plumber']});

    const {tradies} = parseCollections({trades: [], tradies: [tradie]});

    expect(tradies).toEqual([tradie]);
  });

  it.each([
    ['another id', {id: '7', name: 'Plumber', isBuiltIn: true}],
    ['isBuiltIn false', {id: '7', name: 'PLUMBER', isBuiltIn: false}],
    ['the id of another built-in trade', {id: 'tiler', name: 'Plumber'}],
    ['its fixed id and an unknown name', {id: 'plumber', name: 'Plumbing'}],
  ])('maps a built-in trade with %s to its fixed record', (variant, fields) => {
    const collections = parseCollections({
      trades: [buildTrade(fields)],
      tradies: [buildTradie({tradeIds: [fields.id]})],
    });

    expect(collections).toMatchObject({
      trades: BUILT_IN_TRADES,
      tradies: [{tradeIds: ['plumber']}],
    });
  });

  it('makes an unknown built-in trade a custom trade', () => {
    const glazier = buildTrade({isBuiltIn: true});

    const {trades} = parseCollections({trades: [glazier]});

    expect(trades).toContainEqual({...glazier, isBuiltIn: false});
  });

  it('combines custom trades with the same name', () => {
    const first = buildTrade({name: 'Glazier'});
    const second = buildTrade({name: 'glazier'});

    const collections = parseCollections({
      trades: [first, second],
      tradies: [buildTradie({tradeIds: [second.id, first.id]})],
    });

    expect(collections).toMatchObject({
      trades: [...BUILT_IN_TRADES, first],
      tradies: [{tradeIds: [first.id]}],
    });
  });
});
