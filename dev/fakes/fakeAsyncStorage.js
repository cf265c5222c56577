import {getByteLength} from './byteLength';

const MAX_VALUE_BYTES = 1024 * 1024;

/**
 * An in-memory `createAsyncStorage()` instance. `writeCount` counts successful
 * `setMany` calls.
 */
export const createFakeAsyncStorage = () => {
  const assertReadable = () => {
    if (fake.shouldFailReads) {
      throw new Error('Read failed: shouldFailReads is true');
    }
  };

  const assertWritable = () => {
    if (fake.shouldFailWrites) {
      throw new Error('Write failed: shouldFailWrites is true');
    }
  };

  const getValue = key => fake.values.get(key) ?? null;

  const fake = {
    values: new Map(),
    shouldFailReads: false,
    shouldFailWrites: false,
    writeCount: 0,

    getAllKeys: async () => {
      assertReadable();
      return [...fake.values.keys()];
    },

    getItem: async key => {
      assertReadable();
      return getValue(key);
    },

    getMany: async keys => {
      assertReadable();
      return Object.fromEntries(keys.map(key => [key, getValue(key)]));
    },

    setMany: async valuesByKey => {
      assertWritable();
      const entries = Object.entries(valuesByKey);
      entries.forEach(([key, value]) => {
        if (getByteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`Value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
        }
      });
      entries.forEach(([key, value]) => fake.values.set(key, value));
      fake.writeCount += 1;
    },

    removeMany: async keys => {
      assertWritable();
      keys.forEach(key => fake.values.delete(key));
    },
  };
  return fake;
};
