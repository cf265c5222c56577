import {MAX_BACKUP_BYTES} from '../limits';
import {BackupError} from './BackupError';

const LIMIT_TEXT = `${MAX_BACKUP_BYTES / (1024 * 1024)} MB`;

export const IMPORT_TOO_LARGE_MESSAGE = `This file is over ${LIMIT_TEXT}, too big to be a Pegboard backup`;

const isSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdfff;

/** Returns the UTF-8 size of well-formed `text`, without allocating a copy. */
export const countUtf8Bytes = text => {
  let byteCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    if (codeUnit < 0x80) {
      byteCount += 1;
    } else if (codeUnit < 0x800 || isSurrogate(codeUnit)) {
      byteCount += 2;
    } else {
      byteCount += 3;
    }
  }
  return byteCount;
};

const assertSize = (byteCount, userMessage) => {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `Backup size is ${byteCount} bytes; maximum is ${MAX_BACKUP_BYTES}`,
      {userMessage},
    );
  }
};

export const assertImportSize = byteCount =>
  assertSize(byteCount, IMPORT_TOO_LARGE_MESSAGE);

export const assertExportSize = byteCount =>
  assertSize(
    byteCount,
    `This backup would be over ${LIMIT_TEXT}, too big to import again`,
  );
