import {groupBy} from './grouping';

// An edit removes one item and adds one.
const MAX_CHANGED_COUNT = 2;

/** Returns the lengths of the prefix and suffix that two arrays share, without overlap. */
const countSharedEnds = (left, right) => {
  const maxCount = Math.min(left.length, right.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && left[prefixCount] === right[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    left[left.length - 1 - suffixCount] ===
      right[right.length - 1 - suffixCount]
  ) {
    suffixCount += 1;
  }
  return {prefixCount, suffixCount};
};

const regroupItems = (previous, items, getKey) => {
  const {prefixCount, suffixCount} = countSharedEnds(previous.items, items);
  const sliceChanges = array =>
    array.slice(prefixCount, array.length - suffixCount);
  const changedItems = sliceChanges(previous.items).concat(sliceChanges(items));
  if (changedItems.length > MAX_CHANGED_COUNT) {
    return groupBy(items, getKey);
  }

  const groups = new Map(previous.groups);
  new Set(changedItems.map(getKey)).forEach(key => {
    const group = items.filter(item => getKey(item) === key);
    if (group.length > 0) {
      groups.set(key, group);
    } else {
      groups.delete(key);
    }
  });
  return groups;
};

/**
 * Returns a function like `items => groupBy(items, getKey)`, with keys in no
 * particular order. When one item was added, edited or removed since the last
 * call, the other groups keep their arrays, and so their memoized results.
 */
export const createIncrementalGroupBy = getKey => {
  let previous = {items: [], groups: new Map()};
  return items => {
    previous = {items, groups: regroupItems(previous, items, getKey)};
    return previous.groups;
  };
};
