import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

// Android can share files from the cache directory, but not from documents.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/backups`;
const MIME_TYPE = 'application/json';

const convertPathToUri = path => `file://${encodeURI(path)}`;

// react-native-fs does not percent-decode URIs.
const convertUriToPath = uri => decodeURIComponent(uri.replace('file://', ''));

/** Returns the document of a picker or save dialog, or null if it was cancelled. */
const waitForDocument = async dialogPromise => {
  try {
    const [file] = await dialogPromise;
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

/** Returns the URI of the written file. Rejects if it does not read back as `text`. */
const writeExportFile = async ({fileName, text}) => {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, text, 'utf8');
  if ((await readFile(path, 'utf8')) !== text) {
    throw new Error(`Content of "${path}" differs from the written text`);
  }
  return convertPathToUri(path);
};

/**
 * Returns whether the share sheet reported success, which on Android depends on
 * the receiving app. The file stays in the cache, because that app can read it
 * later.
 */
const shareFile = async ({fileName, text}) => {
  const url = await writeExportFile({fileName, text});
  const {success} = await Share.open({
    url,
    type: MIME_TYPE,
    failOnCancel: false,
  });
  return success;
};

/** Returns true when the system save dialog wrote the file, false on cancel. */
const saveFile = async ({fileName, text}) => {
  const uri = await writeExportFile({fileName, text});
  const file = await waitForDocument(
    saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType: MIME_TYPE,
      copy: true,
    }),
  );
  // Android can report a failed write in the result instead of rejecting.
  if (file?.error) {
    throw new Error(`Failed to save "${fileName}": ${file.error}`);
  }
  return file !== null;
};

/** Copies the picked `uri` into a new cache directory and returns the copy's path. */
const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Failed to copy "${uri}": ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
};

/** Returns `{status: 'picked', text}`, `{status: 'cancelled'}` or `{status: 'tooLarge'}`. */
const pickFile = async ({maxBytes}) => {
  // Android can label a JSON file application/octet-stream.
  const file = await waitForDocument(pick({type: [types.allFiles]}));
  if (!file) {
    return {status: 'cancelled'};
  }
  if (file.size > maxBytes) {
    return {status: 'tooLarge'};
  }
  const path = await copyToCache(file.uri);
  try {
    // file.size is null when the document provider does not report it.
    const {size} = await stat(path);
    return size > maxBytes
      ? {status: 'tooLarge'}
      : {status: 'picked', text: await readFile(path, 'utf8')};
  } finally {
    const copyDirectory = path.slice(0, path.lastIndexOf('/'));
    // A failed cleanup must not fail the import; the system evicts cache files.
    await unlink(copyDirectory).catch(() => {});
  }
};

const removeCachedFiles = async () => {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
};

export const createBackupFileService = () => ({
  shareFile,
  saveFile,
  pickFile,
  removeCachedFiles,
});
