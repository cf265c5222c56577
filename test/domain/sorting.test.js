import {compareDescending, sortByKey} from '~domain/sorting';

describe('sortByKey', () => {
  it('sorts string keys in ascending order and keeps the order of ties', () => {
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
