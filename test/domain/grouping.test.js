import {groupBy, indexById} from '~domain/grouping';

describe('indexById', () => {
  it('maps each id to its record', () => {
    const record = {id: '__proto__'};

    expect([...indexById([record])]).toEqual([['__proto__', record]]);
  });
});

describe('groupBy', () => {
  it('keeps the order of keys and of items', () => {
    const groups = groupBy(['b1', 'a1', 'b2'], item => item[0]);

    expect([...groups]).toEqual([
      ['b', ['b1', 'b2']],
      ['a', ['a1']],
    ]);
  });
});
