import {SCHEMA_VERSION} from '~domain/schemas/settings';
import {
  generateCollections,
  generateContacts,
} from './samples/generateCollections';
import {createLongTextCollections} from './samples/longTextCollections';
import {createSampleCollections} from './samples/sampleCollections';

const rejectOperation = () =>
  Promise.reject(new Error('The scenario rejects this storage operation'));

const suspendOperation = () => new Promise(() => {});

const createSampleWithSettings = settings => now => {
  const collections = createSampleCollections(now);
  return {...collections, settings: {...collections.settings, ...settings}};
};

const createGeneratedScenario = tradieCount => ({
  createCollections: now => generateCollections({tradieCount, now}),
  createContacts: () => generateContacts({contactCount: 5000}),
});

/**
 * The values of the `scenario` URL parameter. `createCollections` and
 * `createContacts` replace the sample data; the other keys configure a stand-in.
 */
export const SCENARIOS = {
  sample: {},
  empty: {createCollections: null},
  large: createGeneratedScenario(5000),
  'extra-large': createGeneratedScenario(10000),
  'long-text': {createCollections: createLongTextCollections},
  'backup-due': {
    createCollections: createSampleWithSettings({lastExportedAt: null}),
  },
  'failing-storage': {storage: {writeDocuments: rejectOperation}},
  'unreadable-storage': {storage: {readDocument: rejectOperation}},
  'slow-storage': {storage: {readDocument: suspendOperation}},
  'newer-version': {
    createCollections: createSampleWithSettings({
      schemaVersion: SCHEMA_VERSION + 1,
    }),
  },
  denied: {contacts: {access: 'denied'}, notifications: {permission: 'denied'}},
  'limited-contacts': {contacts: {access: 'limited'}},
  'no-contacts': {createContacts: () => []},
  'failing-contacts': {contacts: {shouldFail: true}},
  'slow-contacts': {contacts: {delayMs: 60_000}},
  'slow-network': {pages: {delayMs: 9000}},
  offline: {pages: {isOffline: true}},
};
