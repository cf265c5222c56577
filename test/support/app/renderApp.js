import '../native/dateTimePicker';
import {render, screen} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {AccessibilityInfo} from 'react-native';
import App from '~App';
import {createFakeAsyncStorage, createFakeServices} from '~dev/fakes';
import {buildCollections} from '~dev/samples/builders';
import {serializeDocuments} from '~domain/storedDocuments';
import DateTimePicker from '~services/DateTimePicker';
import {createStorageService} from '~services/storageService';
import {resetNativeFakes} from '../native/state';
import {waitForIdle} from './timers';

/** The local time at launch, a Saturday. */
export const DEFAULT_NOW = '2027-01-09T10:00:00';

/**
 * Returns the fake services of one phone, with its `asyncStorage`. `services`
 * overrides fakes. The other options go to buildCollections and are stored;
 * without any, the app is a new installation.
 */
export const installApp = async ({
  now = DEFAULT_NOW,
  services,
  ...records
} = {}) => {
  jest.useFakeTimers({now: parseISO(now)});
  resetNativeFakes();
  AccessibilityInfo.announceForAccessibility.mockClear();

  const asyncStorage = createFakeAsyncStorage();
  const storage = createStorageService(asyncStorage);
  if (Object.keys(records).length > 0) {
    await storage.writeDocuments(serializeDocuments(buildCollections(records)));
    asyncStorage.writeCount = 0;
  }
  return {
    ...createFakeServices({storage, DateTimePicker, ...services}),
    asyncStorage,
  };
};

/** Renders the real App, which creates its own store. */
export const launchApp = async app => {
  render(<App services={app} />);
  await waitForIdle();
};

export const renderApp = async options => {
  const app = await installApp(options);
  await launchApp(app);
  return app;
};

export const restartApp = async app => {
  screen.unmount();
  await launchApp(app);
};

export const readCollection = async (app, name) =>
  JSON.parse(await app.storage.readDocument(name));

/** Suspends calls to `target[methodName]` until the returned `resume()` is called. */
export const suspendCalls = (target, methodName) => {
  const callMethod = target[methodName];
  let resolveResumed;
  const resumed = new Promise(resolve => {
    resolveResumed = resolve;
  });
  target[methodName] = (...values) => resumed.then(() => callMethod(...values));
  return async () => {
    resolveResumed();
    await waitForIdle();
  };
};
