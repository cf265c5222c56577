import {NativeModules, Platform} from 'react-native';
import {createNativeError, createNativeState} from './state';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** One database, whatever its name. Reading a key in `unreadableKeys` rejects. */
export const nativeStorage = createNativeState(() => ({
  values: new Map(),
  unreadableKeys: new Set(),
  shouldFailReads: false,
  shouldFailWrites: false,
  writeCount: 0,
}));

const throwIf = (condition, message) => {
  if (condition) {
    throw createNativeError('AsyncStorageError', message);
  }
};

const readEntry = key => {
  const value = nativeStorage.values.get(key) ?? null;
  throwIf(nativeStorage.unreadableKeys.has(key), 'database is malformed');
  throwIf(
    Platform.OS === 'android' &&
      Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES,
    'Row too big to fit into CursorWindow',
  );
  return {key, value};
};

// The UTF-8 round trip replaces a lone surrogate and drops a leading U+FEFF.
const convertToNativeString = text =>
  new TextDecoder().decode(Buffer.from(text));

NativeModules.RNAsyncStorage = {
  getKeys: async () => {
    throwIf(nativeStorage.shouldFailReads, 'disk I/O error');
    return [...nativeStorage.values.keys()].sort();
  },

  getValues: async (databaseName, keys) => {
    throwIf(nativeStorage.shouldFailReads, 'disk I/O error');
    return keys.map(readEntry);
  },

  setValues: async (databaseName, entries) => {
    throwIf(nativeStorage.shouldFailWrites, 'database or disk is full');
    entries.forEach(({key, value}) =>
      nativeStorage.values.set(key, convertToNativeString(value)),
    );
    nativeStorage.writeCount += 1;
    return entries;
  },

  removeValues: async (databaseName, keys) => {
    throwIf(nativeStorage.shouldFailWrites, 'database or disk is full');
    keys.forEach(key => nativeStorage.values.delete(key));
  },
};
