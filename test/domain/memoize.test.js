import {memoizeByObject} from '~domain/memoize';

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
