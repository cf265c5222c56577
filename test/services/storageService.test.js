import {nativeStorage, resetNativeFakes} from '../support/native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorageService, MAX_CHUNK_LENGTH} from '~services/storageService';
import {buildTradie} from '~dev/samples/builders';

const CHUNKS = ['a', 'b', 'c'].map(letter => letter.repeat(MAX_CHUNK_LENGTH));
const LONG_TEXT = CHUNKS.join('');

const CORRUPTIONS = [
  ['the manifest is missing', ({values}) => values.delete('jobs:manifest')],
  ['the manifest is blank', ({values}) => values.set('jobs:manifest', '')],
  ['the manifest is invalid', ({values}) => values.set('jobs:manifest', '{}')],
  ['a chunk is missing', ({values}) => values.delete('jobs:1')],
  ['a chunk is blank', ({values}) => values.set('jobs:1', '')],
  ['a chunk is truncated', ({values}) => values.set('jobs:2', 'c')],
  ['a chunk is unreadable', ({unreadableKeys}) => unreadableKeys.add('jobs:1')],
];

const storage = createStorageService(createAsyncStorage('pegboard'));

const writeAndRead = async text => {
  await storage.writeDocuments({jobs: text});
  return storage.readDocument('jobs');
};

const getStoredKeys = () => [...nativeStorage.values.keys()].sort();

beforeEach(resetNativeFakes);

describe('readDocument', () => {
  it('returns null for a document that was never written', async () => {
    await storage.writeDocuments({trades: '[]'});

    expect(await storage.readDocument('tradies')).toBeNull();
  });

  it.each([0, 1, MAX_CHUNK_LENGTH, MAX_CHUNK_LENGTH + 1, 20_000_000])(
    'returns a document of %i characters',
    async length => {
      const text = 'x'.repeat(length);

      expect(await writeAndRead(text)).toBe(text);
    },
  );

  it('returns 1,000 tradies with 5,000-character notes', async () => {
    const tradies = Array.from({length: 1000}, () =>
      buildTradie({notes: '水'.repeat(5000)}),
    );
    const text = JSON.stringify(tradies);

    expect(await writeAndRead(text)).toBe(text);
  });

  it.each([0, 1])(
    'keeps surrogate pairs at chunk edges, from offset %i',
    async offset => {
      const text = 'x'.repeat(offset) + '🔧'.repeat(MAX_CHUNK_LENGTH);

      expect(await writeAndRead(text)).toBe(text);
    },
  );

  it('keeps a U+FEFF at a chunk edge', async () => {
    const text = `${CHUNKS[0]}\ufeffb`;

    expect(await writeAndRead(text)).toBe(text);
  });

  it.each(CORRUPTIONS)('rejects when %s', async (title, corruptStorage) => {
    await storage.writeDocuments({jobs: LONG_TEXT});
    corruptStorage(nativeStorage);

    await expect(storage.readDocument('jobs')).rejects.toThrow();
  });

  it('rejects when the database cannot be read', async () => {
    nativeStorage.shouldFailReads = true;

    await expect(storage.readDocument('jobs')).rejects.toThrow('I/O error');
  });
});

describe('readDocumentFragments', () => {
  beforeEach(() => storage.writeDocuments({jobs: LONG_TEXT}));

  it('returns the whole text when only the manifest is missing', async () => {
    nativeStorage.values.delete('jobs:manifest');

    expect(await storage.readDocumentFragments('jobs')).toBe(LONG_TEXT);
  });

  it('skips an unreadable chunk', async () => {
    nativeStorage.unreadableKeys.add('jobs:1');

    expect(await storage.readDocumentFragments('jobs')).toBe(
      CHUNKS[0] + CHUNKS[2],
    );
  });

  it('returns null for a document that was never written', async () => {
    expect(await storage.readDocumentFragments('trades')).toBeNull();
  });

  it('returns null when the database cannot be read', async () => {
    nativeStorage.shouldFailReads = true;

    expect(await storage.readDocumentFragments('jobs')).toBeNull();
  });
});

describe('writeDocuments', () => {
  beforeEach(() => storage.writeDocuments({jobs: LONG_TEXT, trades: '[1]'}));

  it('writes several documents in one transaction', () => {
    expect(nativeStorage.writeCount).toBe(1);
  });

  it('leaves other documents unchanged', async () => {
    await storage.writeDocuments({jobs: '[]'});

    expect(await storage.readDocument('trades')).toBe('[1]');
  });

  it('blanks the surplus chunks of a shortened document', async () => {
    await storage.writeDocuments({jobs: '[]'});

    expect(Object.fromEntries(nativeStorage.values)).toMatchObject({
      'jobs:0': '[]',
      'jobs:1': '',
      'jobs:2': '',
    });
  });

  it('rejects when the transaction fails', async () => {
    nativeStorage.shouldFailWrites = true;

    await expect(storage.writeDocuments({jobs: '[]'})).rejects.toThrow('full');
  });

  it.each(CORRUPTIONS)('succeeds when %s', async (title, corruptStorage) => {
    corruptStorage(nativeStorage);

    expect(await writeAndRead('[]')).toBe('[]');
  });

  it('succeeds while the database cannot be read', async () => {
    nativeStorage.shouldFailReads = true;
    await storage.writeDocuments({jobs: '[]'});
    nativeStorage.shouldFailReads = false;

    expect(await storage.readDocument('jobs')).toBe('[]');
  });
});

describe('removeUnusedChunks', () => {
  beforeEach(() => storage.writeDocuments({jobs: LONG_TEXT}));

  it('deletes the surplus chunks of a shortened document', async () => {
    await storage.writeDocuments({jobs: '[]'});

    await storage.removeUnusedChunks();

    expect(getStoredKeys()).toEqual(['jobs:0', 'jobs:manifest']);
  });

  it('keeps the chunks of a document whose manifest is missing', async () => {
    nativeStorage.values.delete('jobs:manifest');

    await storage.removeUnusedChunks();

    expect(getStoredKeys()).toEqual(['jobs:0', 'jobs:1', 'jobs:2']);
  });
});
