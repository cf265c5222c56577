import {groupBy} from './grouping';

/** Orders two strings by code unit, or two numbers by value. */
export const compareAscending = (left, right) => {
  if (left < right) {
    return -1;
  }
  return left > right ? 1 : 0;
};

export const compareDescending = (left, right) => compareAscending(right, left);

/**
 * Sorts stably by `getKey(item)`. Each key is computed once, and only distinct
 * keys are compared. Without `compareKeys`, keys are strings in ascending order.
 */
export const sortByKey = (items, getKey, compareKeys) => {
  const groups = groupBy(items, getKey);
  return [...groups.keys()].sort(compareKeys).flatMap(key => groups.get(key));
};
