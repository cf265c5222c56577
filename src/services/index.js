import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import {createBackupFileService} from './backupFileService';
import {createClipboardService} from './clipboardService';
import {createClockService} from './clockService';
import {createContactService} from './contactService';
import DateTimePicker from './DateTimePicker';
import {createHapticService} from './hapticService';
import {createLinkService} from './linkService';
import {createNotificationService} from './notificationService';
import {createPageService} from './pageService';
import {createSplashService} from './splashService';
import {createStorageService} from './storageService';

const DATABASE_NAME = 'pegboard';

/** Returns the native services. Call once: it registers notification event handlers. */
export const createServices = () => ({
  storage: createStorageService(createAsyncStorage(DATABASE_NAME)),
  notifications: createNotificationService(),
  contacts: createContactService(),
  pages: createPageService(),
  backupFiles: createBackupFileService(),
  links: createLinkService(),
  clipboard: createClipboardService(),
  haptics: createHapticService(),
  splash: createSplashService(),
  clock: createClockService(),
  generateId: () => uuid.v4(),
  // Errors go to the device log only; the app has no crash reporting.
  logError: error => console.warn(error),
  DateTimePicker,
});
