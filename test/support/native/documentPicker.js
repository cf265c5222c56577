import {randomUUID} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';
import {CACHE_DIRECTORY, nativeFileSystem, readFileUri} from './fileSystem';
import {createNativeError, createNativeState} from './state';

const DOCUMENT_URI = Platform.select({
  android: 'content://documents/1',
  ios: 'file:///documents/1',
});

/**
 * `savedFiles` holds `{fileName, text}`. `copyError` and `saveError` are
 * messages that the module returns in its result instead of rejecting.
 */
export const nativePicker = createNativeState(() => ({
  textToPick: '{}',
  isSizeKnown: true,
  savedFiles: [],
  shouldCancel: false,
  copyError: null,
  saveError: null,
}));

const showDialog = () => {
  if (nativePicker.shouldCancel) {
    throw createNativeError('OPERATION_CANCELED', 'user canceled the picker');
  }
};

const copyFile = ({uri, fileName}) => {
  if (nativePicker.copyError) {
    return {status: 'error', sourceUri: uri, copyError: nativePicker.copyError};
  }
  const directory = `${CACHE_DIRECTORY}/${randomUUID()}`;
  const path = `${directory}/${fileName}`;
  nativeFileSystem.directories.set(directory, {});
  nativeFileSystem.files.set(path, Buffer.from(nativePicker.textToPick));
  return {
    status: 'success',
    sourceUri: uri,
    localUri: `file://${encodeURI(path)}`,
  };
};

const writeDocument = file => {
  if (!nativePicker.saveError) {
    nativePicker.savedFiles.push(file);
  }
  return [
    {uri: DOCUMENT_URI, name: file.fileName, error: nativePicker.saveError},
  ];
};

let pendingAndroidFile = null;

const SAVE_METHODS = Platform.select({
  android: {
    saveDocument: async ({sourceUris, fileName}) => {
      showDialog();
      pendingAndroidFile = {...readFileUri(sourceUris[0]), fileName};
      return {uri: DOCUMENT_URI};
    },
    writeDocuments: async () => writeDocument(pendingAndroidFile),
  },
  ios: {
    writeDocuments: async ({sourceUris}) => {
      showDialog();
      return writeDocument(readFileUri(sourceUris[0]));
    },
  },
});

NativeModules.RNDocumentPicker = {
  pick: async () => {
    showDialog();
    const {isSizeKnown, textToPick} = nativePicker;
    return [
      {
        uri: DOCUMENT_URI,
        name: 'backup (1).json',
        type: 'application/octet-stream',
        size: isSizeKnown ? Buffer.byteLength(textToPick) : null,
        error: null,
      },
    ];
  },
  keepLocalCopy: async ({files}) => files.map(copyFile),
  ...SAVE_METHODS,
};
