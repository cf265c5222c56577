import {mergeCollections} from '~domain/backup/mergeCollections';
import {BUILT_IN_TRADES} from '~domain/trades';
import {
  buildCollections,
  buildJob,
  buildReminder,
  buildTrade,
  buildTradie,
} from '~dev/samples/builders';

const OLDER = '2027-01-01T00:00:00.000Z';
const NEWER = '2027-01-02T00:00:00.000Z';

const mergeRecords = (localRecords, importedRecords) =>
  mergeCollections(
    buildCollections(localRecords),
    buildCollections(importedRecords),
  );

describe.each([
  ['tradies', buildTradie, 'name'],
  ['trades', buildTrade, 'name'],
  ['jobs', buildJob, 'title'],
  ['reminders', buildReminder, 'title'],
])('mergeCollections of %s', (collectionName, buildRecord, labelField) => {
  it('keeps records that only one side has', () => {
    const local = buildRecord({[labelField]: 'local'});
    const imported = buildRecord({[labelField]: 'imported'});

    const merged = mergeRecords(
      {[collectionName]: [local]},
      {[collectionName]: [imported]},
    );

    expect(merged[collectionName]).toEqual([local, imported]);
  });

  it.each([
    ['imported', 'it is newer', OLDER, NEWER],
    ['local', 'it is newer', NEWER, OLDER],
    ['local', 'updatedAt is equal', OLDER, OLDER],
  ])(
    'keeps the %s record when %s',
    (expectedLabel, condition, localTime, importedTime) => {
      const local = buildRecord({[labelField]: 'local', updatedAt: localTime});
      const imported = {
        ...local,
        [labelField]: 'imported',
        updatedAt: importedTime,
      };

      const merged = mergeRecords(
        {[collectionName]: [local]},
        {[collectionName]: [imported]},
      );

      expect(merged[collectionName]).toMatchObject([
        {[labelField]: expectedLabel},
      ]);
    },
  );
});

describe('mergeCollections', () => {
  it('keeps the local settings', () => {
    const {settings} = mergeRecords(
      {settings: {currencySymbol: '£'}},
      {settings: {currencySymbol: '€'}},
    );

    expect(settings.currencySymbol).toBe('£');
  });

  it('maps an imported trade to the local trade with the same name', () => {
    const local = buildTrade({name: 'Glazier'});
    const imported = buildTrade({name: 'glazier'});

    const merged = mergeRecords(
      {customTrades: [local]},
      {
        customTrades: [imported],
        tradies: [buildTradie({tradeIds: [imported.id]})],
      },
    );

    expect(merged).toMatchObject({
      trades: [...BUILT_IN_TRADES, local],
      tradies: [{tradeIds: [local.id]}],
    });
  });

  it('matches a built-in trade by name', () => {
    const plumber = buildTrade({name: 'Plumber', isBuiltIn: true});

    const merged = mergeRecords(
      {},
      {trades: [plumber], tradies: [buildTradie({tradeIds: [plumber.id]})]},
    );

    expect(merged).toMatchObject({
      trades: BUILT_IN_TRADES,
      tradies: [{tradeIds: ['plumber']}],
    });
  });

  it('combines two local trades when an imported rename gives them one name', () => {
    const windows = buildTrade({name: 'Windows'});
    const glazier = buildTrade({name: 'Glazier'});
    const tradie = buildTradie({tradeIds: [windows.id, glazier.id]});

    const merged = mergeRecords(
      {customTrades: [windows, glazier], tradies: [tradie]},
      {customTrades: [{...windows, name: 'glazier', updatedAt: NEWER}]},
    );

    expect(merged).toMatchObject({
      trades: [...BUILT_IN_TRADES, glazier],
      tradies: [{tradeIds: [glazier.id]}],
    });
  });

  it('keeps both trades when the import swaps their names', () => {
    const first = buildTrade({name: 'Glazier'});
    const second = buildTrade({name: 'Fencer'});
    const swapped = [
      {...first, name: 'Fencer', updatedAt: NEWER},
      {...second, name: 'Glazier', updatedAt: NEWER},
    ];

    const {trades} = mergeRecords(
      {customTrades: [first, second]},
      {customTrades: swapped},
    );

    expect(trades).toEqual([...BUILT_IN_TRADES, ...swapped]);
  });
});
