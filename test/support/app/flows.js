import {Platform} from 'react-native';
import {createFakeContacts} from '~dev/fakes';
import {buildCollections} from '~dev/samples/builders';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {fillFields, pressControl} from './interactions';
import {AISHA_CONTACT, DAVE_CONTACT, SAM} from './records';
import {renderApp} from './renderApp';

/** Android asks for a destination; iOS opens the share sheet directly. */
export const chooseShareSheet = async () => {
  if (Platform.OS === 'android') {
    await pressControl('Share');
  }
};

/** Starts on Settings. */
export const exportBackup = async () => {
  await pressControl('Export backup');
  await chooseShareSheet();
};

/** Starts on Settings. */
export const deleteAllData = async () => {
  await pressControl('Delete all data');
  await fillFields({'Type DELETE to confirm': 'DELETE'});
  await pressControl('Delete everything');
};

/** `records` are the options of buildCollections. */
export const buildBackupText = records =>
  serializeBackup(buildCollections(records), new Date()).text;

/** Launches the app and opens the contact picker. */
export const openContacts = async (contactOptions, tradies = [SAM]) => {
  const contacts = createFakeContacts({
    contacts: [AISHA_CONTACT, DAVE_CONTACT],
    ...contactOptions,
  });
  const app = await renderApp({tradies, services: {contacts}});
  await pressControl('Add tradie', 'From phone contacts');
  return app;
};
