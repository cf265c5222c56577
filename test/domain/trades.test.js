import {
  BUILT_IN_TRADES,
  countTradiesByTrade,
  findTradeByName,
  getNextSortOrder,
  isReservedTradeName,
} from '~domain/trades';

describe('findTradeByName', () => {
  const trades = [...BUILT_IN_TRADES, {id: 'facade', name: 'Façade'}];

  it.each([
    ['PLUMBER', 'plumber'],
    ['  pest   control ', 'pest-control'],
    ['Fac\u0327ade', 'facade'],
    ['Plumb', undefined],
  ])('resolves %j to %s', (name, expectedId) => {
    expect(findTradeByName(trades, name)?.id).toBe(expectedId);
  });
});

describe('isReservedTradeName', () => {
  it.each([
    ['Unassigned', true],
    [' unASSIGNED ', true],
    ['Unassigned work', false],
  ])('classifies %j as %s', (name, expected) => {
    expect(isReservedTradeName(name)).toBe(expected);
  });
});

describe('getNextSortOrder', () => {
  it('follows the highest sortOrder, not the count', () => {
    expect(getNextSortOrder([{sortOrder: 20}, {sortOrder: 3}])).toBe(21);
  });
});

describe('countTradiesByTrade', () => {
  it('counts a tradie under each trade, or under Unassigned', () => {
    const counts = countTradiesByTrade([
      {tradeIds: ['plumber', 'roofer']},
      {tradeIds: ['plumber']},
      {tradeIds: []},
    ]);

    expect(Object.fromEntries(counts)).toEqual({
      plumber: 2,
      roofer: 1,
      unassigned: 1,
    });
  });
});
