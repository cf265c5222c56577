import {getByteLength} from './byteLength';

/**
 * `shouldCancel` dismisses the share sheet, the save dialog and the picker, and
 * `shouldFail` makes every call reject. A null `textToPick` cancels the picker.
 */
export const createFakeBackupFiles = () => {
  const assertNotFailing = () => {
    if (fake.shouldFail) {
      throw new Error('File operation failed: shouldFail is true');
    }
  };

  const exportFile = async ({fileName, text}) => {
    assertNotFailing();
    if (!fake.cachedFileNames.includes(fileName)) {
      fake.cachedFileNames.push(fileName);
    }
    if (fake.shouldCancel) {
      return false;
    }
    fake.exportedFiles.push({fileName, text});
    return true;
  };

  const fake = {
    exportedFiles: [],
    cachedFileNames: [],
    textToPick: null,
    shouldCancel: false,
    shouldFail: false,

    shareFile: exportFile,

    saveFile: exportFile,

    pickFile: async ({maxBytes}) => {
      assertNotFailing();
      if (fake.shouldCancel || fake.textToPick === null) {
        return {status: 'cancelled'};
      }
      return getByteLength(fake.textToPick) > maxBytes
        ? {status: 'tooLarge'}
        : {status: 'picked', text: fake.textToPick};
    },

    removeCachedFiles: async () => {
      assertNotFailing();
      fake.cachedFileNames = [];
    },
  };
  return fake;
};
