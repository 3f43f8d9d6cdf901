import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { ImportRefusedError } from './errors';

/** 500 rows of 30 columns unpack to about 1 MB. Parsing time is linear in this size. */
const MAX_UNPACKED_BYTES = 6 * 1024 * 1024;
const MAX_PART_COUNT = 250;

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
  const names = Object.keys(parts);
  if (!names.some((name) => WORKBOOK_PART.test(name))) {
    throw new ImportRefusedError('unknownFormat');
  }
  const entries = Object.entries(parts).map(([name, content]) => [
    name,
    WORKSHEET_PART.test(name) ? removeHyperlinks(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

function unzipCellParts(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  let partCount = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_PART.test(name) || UNUSED_PART.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      partCount += 1;
      if (byteCount > MAX_UNPACKED_BYTES || partCount > MAX_PART_COUNT) {
        throw new ImportRefusedError('workbookTooLarge');
      }
      return true;
    },
  });
}

/** SheetJS creates an object for each cell of a link's range, which may be the whole sheet. */
function removeHyperlinks(worksheet: Uint8Array): Uint8Array {
  const xml = strFromU8(worksheet, true);
  const reducedXml = xml.replace(/<(\w+:)?hyperlink [^<>]*>/g, '');
  return reducedXml === xml ? worksheet : strToU8(reducedXml, true);
}
