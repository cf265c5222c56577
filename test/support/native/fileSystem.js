import {posix} from 'node:path';
import {NativeModules} from 'react-native';
import {createNativeError, createNativeState} from './state';

// The space exposes a missing percent-encoding or decoding step.
export const CACHE_DIRECTORY = '/app data/Library/Caches';

/**
 * `files` maps a path to a Buffer, and `directories` maps a path to its mkdir
 * options. Writes are silently cut to `maxWriteBytes`.
 */
export const nativeFileSystem = createNativeState(() => ({
  files: new Map(),
  directories: new Map([[CACHE_DIRECTORY, {}]]),
  readPaths: [],
  maxWriteBytes: Infinity,
  shouldFailReads: false,
}));

const hasPath = path =>
  nativeFileSystem.files.has(path) || nativeFileSystem.directories.has(path);

const assertPathExists = path => {
  if (!hasPath(path)) {
    throw createNativeError('ENOENT', `No such file or directory: ${path}`);
  }
};

/** Returns the content of a percent-encoded file URI, as another app reads it. */
export const readFileUri = uri => {
  if (!/^file:\/\/\S+$/.test(uri)) {
    throw createNativeError('EINVAL', `Invalid file URI: ${uri}`);
  }
  const path = decodeURIComponent(uri.slice('file://'.length));
  assertPathExists(path);
  return {
    fileName: posix.basename(path),
    text: nativeFileSystem.files.get(path).toString(),
  };
};

NativeModules.ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: CACHE_DIRECTORY,
    LibraryDirectoryPath: posix.dirname(CACHE_DIRECTORY),
  }),

  exists: async path => hasPath(path),

  mkdir: async (path, options) => {
    nativeFileSystem.directories.set(path, options);
  },

  writeFile: async (path, base64) => {
    assertPathExists(posix.dirname(path));
    const content = Buffer.from(base64, 'base64');
    nativeFileSystem.files.set(
      path,
      content.subarray(0, nativeFileSystem.maxWriteBytes),
    );
  },

  readFile: async path => {
    assertPathExists(path);
    if (nativeFileSystem.shouldFailReads) {
      throw createNativeError('EIO', `Input/output error: ${path}`);
    }
    nativeFileSystem.readPaths.push(path);
    return nativeFileSystem.files.get(path).toString('base64');
  },

  stat: async path => {
    assertPathExists(path);
    return {size: nativeFileSystem.files.get(path).length};
  },

  unlink: async path => {
    assertPathExists(path);
    [nativeFileSystem.files, nativeFileSystem.directories].forEach(entries =>
      [...entries.keys()]
        .filter(key => key === path || key.startsWith(`${path}/`))
        .forEach(key => entries.delete(key)),
    );
  },
};
