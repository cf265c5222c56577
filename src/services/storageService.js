// Android cannot read a value over about 2 MB. A UTF-16 code unit is at most
// 3 bytes of UTF-8, so a chunk is at most 750 KB.
export const MAX_CHUNK_LENGTH = 250_000;

const CHUNK_KEY = /^(.+):(\d+)$/;
// Each chunk is converted to UTF-8 and back on its own. That corrupts a leading
// low surrogate, and can drop a leading U+FEFF as a byte-order mark.
const INVALID_CHUNK_START = /[\udc00-\udfff\ufeff]/;

const getManifestKey = name => `${name}:manifest`;

const getChunkKey = (name, index) => `${name}:${index}`;

const splitIntoChunks = text => {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    while (end > start + 1 && INVALID_CHUNK_START.test(text.charAt(end))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

/** Returns `{chunkCount, length}`, or null if `value` is not a manifest. */
const parseManifest = value => {
  try {
    const {chunkCount, length} = JSON.parse(value);
    return Number.isInteger(chunkCount) && Number.isInteger(length)
      ? {chunkCount, length}
      : null;
  } catch {
    return null;
  }
};

/**
 * Stores text documents of any length in `asyncStorage`, each as the chunks
 * `<name>:0`, `<name>:1` ... and a `<name>:manifest` with their count and total
 * length. Calls to `writeDocuments` and `removeUnusedChunks` must not overlap.
 */
export const createStorageService = asyncStorage => {
  /** Returns `{key, name, index}` for every stored chunk, ordered by index. */
  const listChunks = async () => {
    const keys = await asyncStorage.getAllKeys();
    return keys
      .map(key => CHUNK_KEY.exec(key))
      .filter(Boolean)
      .map(([key, name, index]) => ({key, name, index: Number(index)}))
      .sort((left, right) => left.index - right.index);
  };

  const listDocumentChunks = async name =>
    (await listChunks()).filter(chunk => chunk.name === name);

  /** Returns null only if `name` was never written; rejects if it is corrupt. */
  const readDocument = async name => {
    const [manifestValue, chunks] = await Promise.all([
      asyncStorage.getItem(getManifestKey(name)),
      listDocumentChunks(name),
    ]);
    if (manifestValue === null && chunks.length === 0) {
      return null;
    }
    const manifest = parseManifest(manifestValue);
    if (!manifest) {
      throw new Error(`Document "${name}" has no valid manifest`);
    }
    const keys = chunks
      .filter(({index}) => index < manifest.chunkCount)
      .map(({key}) => key);
    const valuesByKey = await asyncStorage.getMany(keys);
    const text = keys.map(key => valuesByKey[key]).join('');
    if (text.length !== manifest.length) {
      throw new Error(
        `Document "${name}" has length ${text.length}; expected ${manifest.length}`,
      );
    }
    return text;
  };

  /** Returns the readable chunks of `name` joined, or null. Never rejects. */
  const readDocumentFragments = async name => {
    const chunks = await listDocumentChunks(name).catch(() => []);
    // One unreadable value would fail a whole getMany.
    const fragments = await Promise.all(
      chunks.map(({key}) => asyncStorage.getItem(key).catch(() => '')),
    );
    return fragments.join('') || null;
  };

  /** Replaces the documents of `textsByName` in one transaction. */
  const writeDocuments = async textsByName => {
    // A restore must succeed on an unreadable store, and readDocument ignores
    // the surplus chunks that this can leave.
    const storedChunks = await listChunks().catch(() => []);
    const entries = {};
    // setMany cannot delete, so surplus chunks are overwritten with ''.
    storedChunks
      .filter(({name}) => name in textsByName)
      .forEach(({key}) => {
        entries[key] = '';
      });
    Object.entries(textsByName).forEach(([name, text]) => {
      const chunks = splitIntoChunks(text);
      chunks.forEach((chunk, index) => {
        entries[getChunkKey(name, index)] = chunk;
      });
      entries[getManifestKey(name)] = JSON.stringify({
        chunkCount: chunks.length,
        length: text.length,
      });
    });
    await asyncStorage.setMany(entries);
  };

  /** Deletes surplus chunks. A document with no valid manifest keeps all its chunks. */
  const removeUnusedChunks = async () => {
    const chunks = await listChunks();
    const manifestKeys = new Set(chunks.map(({name}) => getManifestKey(name)));
    const valuesByKey = await asyncStorage.getMany([...manifestKeys]);
    const unusedKeys = chunks
      .filter(({name, index}) => {
        const manifest = parseManifest(valuesByKey[getManifestKey(name)]);
        return manifest !== null && index >= manifest.chunkCount;
      })
      .map(({key}) => key);
    await asyncStorage.removeMany(unusedKeys);
  };

  return {
    readDocument,
    readDocumentFragments,
    writeDocuments,
    removeUnusedChunks,
  };
};
