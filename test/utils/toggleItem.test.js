import {toggleItem} from '~utils/toggleItem';

describe('toggleItem', () => {
  it.each([
    [['a'], 'b', ['a', 'b']],
    [['a', 'b'], 'a', ['b']],
  ])('converts %j with %s to %j', (items, item, expected) => {
    expect(toggleItem(Object.freeze(items), item)).toEqual(expected);
  });
});
