import {nativeFileSystem} from '../support/native';
import {LibraryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {excludeStorageFromCloudBackup} from '~services/cloudBackup';

it('excludes Application Support from backups on iOS only', async () => {
  const path = `${LibraryDirectoryPath}/Application Support`;

  await excludeStorageFromCloudBackup();

  expect(nativeFileSystem.directories.get(path)).toEqual(
    Platform.select({
      android: undefined,
      ios: {NSURLIsExcludedFromBackupKey: true},
    }),
  );
});
