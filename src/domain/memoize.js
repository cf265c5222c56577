/**
 * Caches `compute(object)` for as long as `object` is reachable. Records are
 * immutable, so a changed record is a new object and is computed again.
 */
export const memoizeByObject = compute => {
  const results = new WeakMap();
  return object => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
};
