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

/** Like memoizeByObject, and also computes again when `dependency` changes. */
export const memoizeWithDependency = compute => {
  const entries = new WeakMap();
  return (object, dependency) => {
    let entry = entries.get(object);
    if (entry === undefined || entry.dependency !== dependency) {
      entry = {dependency, result: compute(object, dependency)};
      entries.set(object, entry);
    }
    return entry.result;
  };
};
