export const stampNewRecord = (record, {timestamp}) => ({
  ...record,
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** Applies `update` to the record that `action` names, and sets its `updatedAt`. */
export const updateRecord = (records, {payload, meta}, update) =>
  records.map(record =>
    record.id === payload.id
      ? {...update(record), updatedAt: meta.timestamp}
      : record,
  );

/** Returns `records` itself when none match, so the collection is not written. */
export const removeRecords = (records, shouldRemove) => {
  const remaining = records.filter(record => !shouldRemove(record));
  return remaining.length === records.length ? records : remaining;
};
