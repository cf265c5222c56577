import {buildTradie} from '~dev/samples/builders';
import {
  buildDirectorySections,
  filterByTrades,
  sortByName,
  sortTradies,
} from '~domain/directory';
import {BUILT_IN_TRADES, UNASSIGNED_TRADE} from '~domain/trades';

const getNames = records => records.map(({name}) => name);

const ann = buildTradie({name: 'Ann', tradeIds: ['tiler', 'plumber']});
const bob = buildTradie({
  name: 'Bob',
  tradeIds: ['plumber'],
  isFavourite: true,
});
const cat = buildTradie({name: 'Cat'});

describe('sortByName', () => {
  it.each([
    [
      ['Zac', 'Eve', 'Émile', 'adam'],
      ['adam', 'Émile', 'Eve', 'Zac'],
    ],
    [
      ['Mia', 'Łukasz', 'Liam'],
      ['Liam', 'Łukasz', 'Mia'],
    ],
    [
      ['Okafor', 'O’Brien', 'Oates'],
      ['Oates', 'O’Brien', 'Okafor'],
    ],
    [
      ['Joan Ash', 'Jo Walsh', 'Jo'],
      ['Jo', 'Jo Walsh', 'Joan Ash'],
    ],
    [
      ['Zoë', 'zoe', 'Ann', 'ZOE'],
      ['Ann', 'Zoë', 'zoe', 'ZOE'],
    ],
  ])('orders %j as %j', (names, expected) => {
    expect(getNames(sortByName(names.map(name => ({name}))))).toEqual(expected);
  });
});

describe('sortTradies', () => {
  const summaries = {
    Ann: {averageRating: null, jobCount: 0, lastJobDate: null},
    Bob: {averageRating: 4.5, jobCount: 2, lastJobDate: '2026-12-01'},
    Cat: {averageRating: 4.5, jobCount: 10, lastJobDate: '2025-01-01'},
    Dev: {averageRating: 5, jobCount: 1, lastJobDate: '2026-12-01'},
    Eve: {averageRating: 1, jobCount: 20, lastJobDate: '2027-01-02'},
    Fay: {averageRating: 4.5, jobCount: 2, lastJobDate: '2024-01-01'},
  };
  const tradies = Object.keys(summaries).map(name => ({name}));

  it.each([
    ['name', 'Ann Bob Cat Dev Eve Fay'],
    ['trade', 'Ann Bob Cat Dev Eve Fay'],
    ['rating', 'Dev Cat Bob Fay Eve Ann'],
    ['lastJob', 'Eve Bob Dev Cat Fay Ann'],
  ])('orders by %s as %s', (sortOrder, expected) => {
    const sorted = sortTradies(tradies, sortOrder, ({name}) => summaries[name]);

    expect(getNames(sorted).join(' ')).toBe(expected);
  });
});

describe('filterByTrades', () => {
  it.each([
    [[], ['Ann', 'Bob', 'Cat']],
    [['plumber'], ['Ann', 'Bob']],
    [
      ['plumber', 'tiler'],
      ['Ann', 'Bob'],
    ],
    [
      ['tiler', 'unassigned'],
      ['Ann', 'Cat'],
    ],
    [['roofer'], []],
  ])('applies %j to give %j', (tradeIds, expected) => {
    expect(getNames(filterByTrades([ann, bob, cat], tradeIds))).toEqual(
      expected,
    );
  });
});

describe('buildDirectorySections', () => {
  const listSections = (tradies, sortOrder) =>
    buildDirectorySections({
      tradies,
      sortOrder,
      trades: [...BUILT_IN_TRADES, UNASSIGNED_TRADE],
    }).map(({title, records}) => [title, ...getNames(records)]);

  it('returns no section for no tradies', () => {
    expect(listSections([], 'name')).toEqual([]);
  });

  it('has no heading without favourites', () => {
    expect(listSections([ann, cat], 'name')).toEqual([[null, 'Ann', 'Cat']]);
  });

  it('pins favourites above the others', () => {
    expect(listSections([ann, bob, cat], 'name')).toEqual([
      ['Favourites', 'Bob'],
      ['Everyone else', 'Ann', 'Cat'],
    ]);
  });

  it('lists a tradie under each of its trades when sorted by trade', () => {
    expect(listSections([ann, bob, cat], 'trade')).toEqual([
      ['Favourites', 'Bob'],
      ['Plumber', 'Ann', 'Bob'],
      ['Tiler', 'Ann'],
      ['Unassigned', 'Cat'],
    ]);
  });
});
