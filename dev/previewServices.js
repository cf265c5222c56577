import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {serializeDocuments} from '~domain/storedDocuments';
import {createStorageService} from '~services/storageService';
import {createBrowserBackupFiles} from './browserBackupFiles';
import {
  createFakeContacts,
  createFakeNotifications,
  createFakePages,
  createFakeServices,
} from './fakes';
import {createSampleCollections} from './samples/sampleCollections';
import {SAMPLE_CONTACTS} from './samples/sampleContacts';
import {SAMPLE_PAGES} from './samples/samplePages';
import {SCENARIOS} from './scenarios';

const PAGE_DELAY_MS = 700;

/** Opens the scenario's IndexedDB database, and seeds it on first use. */
const openStorage = async ({scenarioName, shouldReset, createCollections}) => {
  const asyncStorage = createAsyncStorage(`pegboard-${scenarioName}`);
  const storage = createStorageService(asyncStorage);
  if (shouldReset) {
    await asyncStorage.clear();
  }
  if (createCollections && (await asyncStorage.getAllKeys()).length === 0) {
    await storage.writeDocuments(
      serializeDocuments(createCollections(new Date())),
    );
  }
  return storage;
};

export const createPreviewServices = async ({scenarioName, shouldReset}) => {
  if (!Object.hasOwn(SCENARIOS, scenarioName)) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(
        SCENARIOS,
      ).join(', ')}`,
    );
  }
  const {
    createCollections = createSampleCollections,
    createContacts = () => SAMPLE_CONTACTS,
    ...options
  } = SCENARIOS[scenarioName];
  const storage = await openStorage({
    scenarioName,
    shouldReset,
    createCollections,
  });

  return createFakeServices({
    storage: {...storage, ...options.storage},
    contacts: createFakeContacts({
      contacts: createContacts(),
      ...options.contacts,
    }),
    notifications: createFakeNotifications(options.notifications),
    pages: createFakePages({
      pagesByHostname: SAMPLE_PAGES,
      delayMs: PAGE_DELAY_MS,
      ...options.pages,
    }),
    backupFiles: createBrowserBackupFiles(),
    links: {
      openUrl: async url => console.info(`openUrl ${url}`),
      openSettings: async () => console.info('openSettings'),
    },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text =>
        navigator.clipboard.writeText(text).catch(console.info),
    },
    logError: error => console.info(error),
  });
};
