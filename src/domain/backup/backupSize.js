import {MAX_BACKUP_BYTES} from '../limits';
import {BackupError} from './BackupError';

const LIMIT_TEXT = `${MAX_BACKUP_BYTES / (1024 * 1024)} MB`;

export const IMPORT_TOO_LARGE_MESSAGE = `This file is over ${LIMIT_TEXT}, too big to be a Pegboard backup`;

const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
const MAX_BYTES_PER_CODE_UNIT = 3;

const isSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdfff;

/** Returns the UTF-8 size of well-formed `text`, without allocating a copy. */
export const countUtf8Bytes = text => {
  let byteCount = text.length;
  for (const [run] of text.matchAll(NON_ASCII_RUNS)) {
    for (let index = 0; index < run.length; index += 1) {
      const codeUnit = run.charCodeAt(index);
      byteCount += codeUnit < 0x800 || isSurrogate(codeUnit) ? 1 : 2;
    }
  }
  return byteCount;
};

const assertSize = (text, userMessage) => {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) {
    return;
  }
  const byteCount = countUtf8Bytes(text);
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `Backup size is ${byteCount} bytes; maximum is ${MAX_BACKUP_BYTES}`,
      {userMessage},
    );
  }
};

export const assertImportSize = text =>
  assertSize(text, IMPORT_TOO_LARGE_MESSAGE);

export const assertExportSize = text =>
  assertSize(
    text,
    `This backup would be over ${LIMIT_TEXT}, too big to import again`,
  );
