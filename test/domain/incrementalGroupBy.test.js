import fc from 'fast-check';
import {groupBy} from '~domain/grouping';
import {createIncrementalGroupBy} from '~domain/incrementalGroupBy';
import {assertProperty} from '../support/arbitraries';

const getKey = item => item[0];

describe('createIncrementalGroupBy', () => {
  it('equals groupBy after any sequence of edits', () => {
    const edit = fc.record({
      index: fc.nat(6),
      removedCount: fc.nat(2),
      addedItems: fc.array(fc.constantFrom('a1', 'a2', 'b1', 'c1'), {
        maxLength: 3,
      }),
    });

    assertProperty(fc.array(edit), edits => {
      const groupItems = createIncrementalGroupBy(getKey);
      const items = [];

      edits.forEach(({index, removedCount, addedItems}) => {
        items.splice(index, removedCount, ...addedItems);

        expect(groupItems([...items])).toEqual(groupBy(items, getKey));
      });
    });
  });

  it.each([
    ['added', ['a1', 'b1', 'a2', 'b2']],
    ['edited', ['a1', 'c1', 'a2']],
    ['removed', ['a1', 'a2']],
  ])('keeps the array of another group when an item is %s', (_, items) => {
    const groupItems = createIncrementalGroupBy(getKey);
    const group = groupItems(['a1', 'b1', 'a2']).get('a');

    expect(groupItems(items).get('a')).toBe(group);
  });
});
