import uuid from 'react-native-uuid';
import {createClockService} from '~services/clockService';
import {createStorageService} from '~services/storageService';
import {createFakeAsyncStorage} from './fakeAsyncStorage';
import {createFakeBackupFiles} from './fakeBackupFiles';
import {createFakeClipboard} from './fakeClipboard';
import {buildContact, createFakeContacts} from './fakeContacts';
import FakeDateTimePicker from './FakeDateTimePicker';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeLinks} from './fakeLinks';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePages} from './fakePages';
import {createFakeSplash} from './fakeSplash';

export {
  buildContact,
  createFakeAsyncStorage,
  createFakeBackupFiles,
  createFakeClipboard,
  createFakeContacts,
  createFakeHaptics,
  createFakeLinks,
  createFakeNotifications,
  createFakePages,
  createFakeSplash,
};

/** Returns services in the shape of `createServices()` that need no native module. */
export const createFakeServices = (overrides = {}) => ({
  storage: createStorageService(createFakeAsyncStorage()),
  notifications: createFakeNotifications(),
  contacts: createFakeContacts(),
  pages: createFakePages(),
  backupFiles: createFakeBackupFiles(),
  links: createFakeLinks(),
  clipboard: createFakeClipboard(),
  haptics: createFakeHaptics(),
  splash: createFakeSplash(),
  clock: createClockService(),
  generateId: () => uuid.v4(),
  logError: () => {},
  DateTimePicker: FakeDateTimePicker,
  ...overrides,
});
