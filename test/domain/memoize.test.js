import {memoizeByObject, memoizeWithDependency} from '~domain/memoize';

describe('memoizeByObject', () => {
  it.each([[{}], [''], [null]])(
    'computes the result %j once per object',
    result => {
      const compute = jest.fn(() => result);
      const getResult = memoizeByObject(compute);
      const record = {};

      getResult(record);

      expect(getResult(record)).toBe(result);
      expect(compute).toHaveBeenCalledTimes(1);
    },
  );

  it('computes again for a changed copy', () => {
    const getName = memoizeByObject(record => record.name);
    getName({id: 'sam', name: 'Sam'});

    expect(getName({id: 'sam', name: 'Samuel'})).toBe('Samuel');
  });
});

describe('memoizeWithDependency', () => {
  it('computes only when the dependency changes', () => {
    const compute = jest.fn((record, suffix) => record.name + suffix);
    const getResult = memoizeWithDependency(compute);
    const record = {name: 'Sam'};

    const results = ['1', '1', '2'].map(suffix => getResult(record, suffix));

    expect(results).toEqual(['Sam1', 'Sam1', 'Sam2']);
    expect(compute).toHaveBeenCalledTimes(2);
  });
});
