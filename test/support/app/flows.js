import {Platform} from 'react-native';
import {buildCollections} from '~dev/samples/builders';
import {serializeBackup} from '~domain/backup/serializeBackup';
import {fillFields, pressControl} from './interactions';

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
