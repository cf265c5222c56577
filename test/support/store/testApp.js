import {createFakeAsyncStorage} from '~dev/fakes/fakeAsyncStorage';
import {createFakeBackupFiles} from '~dev/fakes/fakeBackupFiles';
import {createFakeNotifications} from '~dev/fakes/fakeNotifications';
import {COLLECTION_NAMES} from '~domain/collections';
import {serializeDocuments} from '~domain/storedDocuments';
import {selectStorageStatus} from '~redux/reducers/storageSlice';
import {selectCollections} from '~redux/selectors/collections';
import {createStore} from '~redux/store';
import {commitChange} from '~redux/thunks/commitChange';
import {loadCollections} from '~redux/thunks/loadCollections';
import {createClockService} from '~services/clockService';
import {createStorageService} from '~services/storageService';

export const NOW = new Date('2027-01-09T01:00:00Z');

/** Fixes the clock at NOW for each test of the calling file. */
export const installFakeClock = () => {
  beforeEach(() => jest.useFakeTimers({now: NOW, doNotFake: ['setImmediate']}));
  afterEach(() => jest.useRealTimers());
};

/** Resolves after work that no thunk awaits, such as the notification sync. */
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/** Returns the fakes that outlive a restart. Omit `collections` for a new installation. */
export const createDevice = async collections => {
  const asyncStorage = createFakeAsyncStorage();
  const storage = createStorageService(asyncStorage);
  if (collections) {
    await storage.writeDocuments(serializeDocuments(collections));
    asyncStorage.writeCount = 0;
  }
  return {
    asyncStorage,
    storage,
    notifications: createFakeNotifications(),
    backupFiles: createFakeBackupFiles(),
    clock: createClockService(),
    logError: jest.fn(),
  };
};

/** Returns `device` with a new real store that has not loaded yet. */
export const createApp = device => {
  const store = createStore(device);
  return {
    ...device,
    dispatch: store.dispatch,
    commitChange: change => store.dispatch(commitChange(change)),
    selectValue: (selector, ...args) => selector(store.getState(), ...args),
    getCollections: () => selectCollections(store.getState()),
    getStatus: () => selectStorageStatus(store.getState()),
  };
};

/** Loads a new store from `device`. Pass an app to restart it. */
export const launchApp = async device => {
  const app = createApp(device);
  await app.dispatch(loadCollections());
  await flushPromises();
  return app;
};

export const launchWithData = async collections =>
  launchApp(await createDevice(collections));

/** Parses the stored documents without the app's reader, which fills in defaults. */
export const readStoredCollections = async ({storage}) => {
  const collections = {};
  for (const name of COLLECTION_NAMES) {
    collections[name] = JSON.parse(await storage.readDocument(name));
  }
  return collections;
};
