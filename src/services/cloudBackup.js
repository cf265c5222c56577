import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/**
 * Excludes the directory of the AsyncStorage database from iCloud backups.
 * AsyncStorage's own exclusion is unreliable, because its URL has no file
 * scheme. Android opts out in its manifest. Never rejects.
 */
export const excludeStorageFromCloudBackup = async () => {
  if (Platform.OS !== 'ios') {
    return;
  }
  const path = `${LibraryDirectoryPath}/Application Support`;
  try {
    await mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  } catch (error) {
    console.warn(`Failed to exclude "${path}" from iCloud backups`, error);
  }
};
