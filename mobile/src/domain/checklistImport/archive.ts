import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';

import { ImportRefusedError } from './errors';

/** 500 rows of 30 columns unpack to about 1 MB. Parsing time is linear in this size. */
const MAX_UNPACKED_BYTES = 6 * 1024 * 1024;
const MAX_PART_COUNT = 250;
/** Deflate expands at most 1032-fold, so one chunk unpacks to at most about 4 MB. */
const CHUNK_BYTES = 4096;

const XML_PART = /\.(xml|rels)$/i;
const UNUSED_PART =
  /^customXml\/|^xl\/(calcChain|charts\/|comments|ctrlProps|drawings|externalLinks|pivot|revisions|tables|theme|threadedComments|worksheets\/_rels)/i;
const WORKBOOK_PART = /workbook\d*\.xml$/i;
const WORKSHEET_PART = /worksheets\//i;

/**
 * Returns an uncompressed archive of the parts that hold cell values, within the size limits.
 * SheetJS inflates every part without a limit, and does not terminate on some truncated streams.
 */
export function reduceArchive(bytes: Uint8Array): Uint8Array {
  const parts = unzipCellParts(bytes);
  if (![...parts.keys()].some((name) => WORKBOOK_PART.test(name))) {
    throw new ImportRefusedError('unknownFormat');
  }
  const entries = [...parts].map(([name, content]) => [
    name,
    strToU8(WORKSHEET_PART.test(name) ? removeHyperlinks(content) : content, true),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

/**
 * Returns each part's bytes as a Latin-1 string. The archive is streamed so that the limit applies
 * to the inflated bytes, since the sizes that it declares may be wrong.
 */
function unzipCellParts(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!XML_PART.test(file.name) || UNUSED_PART.test(file.name)) return;
    if (parts.has(file.name)) throw new ImportRefusedError('damaged');
    parts.set(file.name, '');
    file.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      if (byteCount > MAX_UNPACKED_BYTES || parts.size > MAX_PART_COUNT) {
        throw new ImportRefusedError('workbookTooLarge');
      }
      parts.set(file.name, parts.get(file.name) + strFromU8(chunk, true));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return parts;
}

/** SheetJS creates an object for each cell of a link's range, which may be the whole sheet. */
function removeHyperlinks(worksheetXml: string): string {
  return worksheetXml.replace(/<(\w+:)?hyperlink [^<>]*>/g, '');
}
