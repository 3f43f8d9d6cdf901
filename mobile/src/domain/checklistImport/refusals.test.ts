import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { CFB } from 'xlsx';

import {
  createChecklistFile,
  createWorkbookFile,
  transformSheetXml,
} from '../../../../test/fixtures/workbooks';
import { ImportRefusedError } from './errors';
import { parseChecklist } from './parseChecklist';

const SHEET = {
  rows: [
    ['Area', 'Point'],
    ['Hall', 'Floor'],
  ],
};
const VALID_FILE = createWorkbookFile([SHEET]);

function getRefusalReason(file) {
  try {
    parseChecklist(file);
    return null;
  } catch (error) {
    if (error instanceof ImportRefusedError) return error.reason;
    throw error;
  }
}

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ['Hall', `Point ${index}`]);
}

function createEncryptedFile() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptedPackage', [1, 2, 3]);
  return new Uint8Array(CFB.write(container, { type: 'array' }));
}

test.each([
  ['emptyFile', () => new Uint8Array()],
  ['fileTooLarge', () => new Uint8Array(5 * 1024 * 1024 + 1)],
  ['legacyFormat', () => createWorkbookFile([SHEET], 'xls')],
  ['textFormat', () => strToU8('Area;Point\r\nHall;Floor')],
  ['unknownFormat', () => createWorkbookFile([SHEET], 'ods')],
  ['unknownFormat', () => createWorkbookFile([SHEET], 'xlsb')],
  ['unknownFormat', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['unknownFormat', () => strToU8('%PDF-1.7\n')],
  ['encrypted', createEncryptedFile],
  ['damaged', () => VALID_FILE.slice(0, VALID_FILE.length / 2)],
  ['missingPointColumn', () => createWorkbookFile([{ rows: [['Area', 'Size']] }])],
  ['missingAreaColumn', () => createWorkbookFile([{ rows: [['Floor', 'Point']] }])],
  ['missingColumns', () => createWorkbookFile([{ rows: [['Hall', 'Floor']] }])],
  ['noRows', () => createChecklistFile([])],
  ['tooManyRows', () => createChecklistFile(createRows(501))],
  ['workbookTooLarge', () => createWorkbookFile(Array(260).fill(SHEET))],
  ['workbookTooLarge', () => transformSheetXml(VALID_FILE, (xml) => xml + ' '.repeat(7e6))],
])('refuses a file with %s, case %#', (expectedReason, createFile) => {
  expect(getRefusalReason(createFile())).toBe(expectedReason);
});

test('limits the unpacked size of an archive that declares a smaller one', () => {
  const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(7e6) }));
  // The offsets of the uncompressed size in the local header and in the central directory.
  file.writeUInt32LE(100, 22);
  file.writeUInt32LE(100, file.lastIndexOf('PK\x01\x02') + 24);

  expect(getRefusalReason(file)).toBe('workbookTooLarge');
});

test('accepts 500 rows, not counting blank ones', () => {
  const file = createChecklistFile(createRows(500).flatMap((row) => [row, []]));

  expect(parseChecklist(file).areas[0].points).toHaveLength(500);
});

test.each([
  ['dimension', /<dimension ref="[^"]*"/, '<dimension ref="A1:XFD1048576"'],
  ['hyperlink', '</sheetData>', '$&<hyperlinks><hyperlink ref="A1:XFD1048576"/></hyperlinks>'],
  ['merge', '</sheetData>', '$&<mergeCells><mergeCell ref="A2:A1048576"/></mergeCells>'],
])('reads a file whose %s spans every row', (_, pattern, replacement) => {
  const file = transformSheetXml(VALID_FILE, (xml) => xml.replace(pattern, replacement));

  expect(parseChecklist(file)).toMatchObject({ areas: [{ name: 'Hall' }], rowErrors: [] });
});

test('a corrupted byte leads to a result or a refusal, never to another error', () => {
  const file = transformSheetXml(VALID_FILE, (xml) => xml);
  const property = fc.property(fc.nat(file.length - 1), fc.nat(255), (index, value) => {
    const corruptedFile = file.slice();
    corruptedFile[index] = value;

    expect(() => getRefusalReason(corruptedFile)).not.toThrow();
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
