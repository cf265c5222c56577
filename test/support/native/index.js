// Importing this file registers a fake for each native module that the services
// use. Import it before them: libraries look up their module when they load.
export {nativeStorage} from './asyncStorage';
export {nativeClipboard} from './clipboard';
export {nativeContacts} from './contacts';
export {nativeDateTimePicker} from './dateTimePicker';
export {nativePicker} from './documentPicker';
export {nativeFileSystem} from './fileSystem';
export {nativeHaptics} from './haptics';
export {nativeLinking} from './linking';
export {nativeNetwork} from './networking';
export {deliverNotification, nativeNotifee, pressNotification} from './notifee';
export {nativeShare} from './share';
export {nativeSplash} from './splash';
export {resetNativeFakes} from './state';
