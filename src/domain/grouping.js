export const indexById = records => {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
};

/** Returns a Map from `getKey(item)` to the items with that key, in their order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};
