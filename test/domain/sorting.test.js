import {compareAscending, compareDescending, sortByKey} from '~domain/sorting';

describe('sortByKey', () => {
  it('sorts string keys stably', () => {
    expect(sortByKey(['b2', 'a1', 'b1'], item => item[0])).toEqual([
      'a1',
      'b2',
      'b1',
    ]);
  });

  it('sorts with compareKeys', () => {
    expect(sortByKey(['9', '100', '10'], Number, compareDescending)).toEqual([
      '100',
      '10',
      '9',
    ]);
  });
});

describe('compareAscending', () => {
  it.each([
    ['a', 'b', -1],
    ['b', 'a', 1],
    ['a', 'a', 0],
    [9, 10, -1],
  ])('orders %j and %j as %i', (left, right, expected) => {
    expect(compareAscending(left, right)).toBe(expected);
  });
});
