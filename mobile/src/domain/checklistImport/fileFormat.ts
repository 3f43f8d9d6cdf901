import { strFromU8 } from 'fflate';

import { ImportRefusedError, MAX_FILE_MEGABYTES, type RefusalReason } from './errors';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** An OLE compound file holds either an .xls workbook or an encrypted .xlsx. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** The stream's name in UTF-16LE. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');
const UTF16_SIGNATURE = '\xff\xfe';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) throw new ImportRefusedError('fileTooLarge');
}

/** Checks the content, since a file's extension may be wrong. */
export function assertZipArchive(bytes: Uint8Array): void {
  const prefix = strFromU8(bytes.subarray(0, 512), true);
  if (!prefix.startsWith(ZIP_SIGNATURE)) throw new ImportRefusedError(detectFormat(prefix, bytes));
}

function detectFormat(prefix: string, bytes: Uint8Array): RefusalReason {
  if (prefix === '') return 'emptyFile';
  if (prefix.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return strFromU8(bytes, true).includes(ENCRYPTED_STREAM_NAME) ? 'encrypted' : 'legacyFormat';
  }
  const isText = prefix.startsWith(UTF16_SIGNATURE) || !/[\0-\x08]|^%PDF/.test(prefix);
  return isText ? 'textFormat' : 'unknownFormat';
}
