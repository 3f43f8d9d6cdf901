import { read, SSF, utils, type CellObject, type Range, type WorkBook, type WorkSheet } from 'xlsx';

import { normalizeLabel } from '../checklists';
import { reduceArchive } from './archive';
import { ImportRefusedError } from './errors';
import { assertFileSize, assertZipArchive } from './fileFormat';

export interface Cell {
  /** The value as Excel displays it; never blank. */
  text: string;
  /** True for a formula error such as #REF!. */
  isError: boolean;
}

/** Cells by column index. */
export type CellRow = Map<number, Cell>;

export interface Sheet {
  name: string;
  /** Rows by index, ascending. Only cells with a value are present. */
  rows: Map<number, CellRow>;
  merges: Range[];
}

/** Excel's default date format follows the viewer's region, so the file does not store it. */
const DEFAULT_DATE_FORMAT = 'dd\\.mm\\.yyyy';

export function readVisibleSheets(bytes: Uint8Array): Sheet[] {
  assertFileSize(bytes.length);
  assertZipArchive(bytes);
  const workbook = readWorkbook(bytes);
  return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => {
      const worksheet = workbook.Sheets[name];
      // SheetJS omits a sheet that it cannot parse.
      if (!worksheet) throw new ImportRefusedError('damaged');
      return { name, rows: readRows(worksheet), merges: worksheet['!merges'] ?? [] };
    },
  );
}

function readWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(reduceArchive(bytes), {
      type: 'array',
      cellFormula: false,
      cellHTML: false,
      cellNF: true,
      dateNF: DEFAULT_DATE_FORMAT,
    });
  } catch (error) {
    if (error instanceof ImportRefusedError) throw error;
    throw new ImportRefusedError('damaged', { cause: error });
  }
}

/** Iterates over the stored cells, because the declared range may span the whole sheet. */
function readRows(worksheet: WorkSheet): Map<number, CellRow> {
  const rows = new Map<number, CellRow>();
  for (const address of Object.keys(worksheet)) {
    if (address.startsWith('!')) continue;
    const cell: CellObject = worksheet[address];
    const text = normalizeLabel(formatCell(cell));
    if (text === '') continue;
    const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
    const row: CellRow = rows.get(rowIndex) ?? new Map();
    rows.set(rowIndex, row.set(columnIndex, { text, isError: cell.t === 'e' }));
  }
  return rows;
}

function formatCell(cell: CellObject): string {
  if (cell.w !== undefined) return cell.w;
  try {
    // SheetJS fails on the unescaped dots of German date formats such as DD.MM.YYYY.
    return SSF.format(String(cell.z).replace(/\\?\./g, '\\.'), cell.v);
  } catch {
    return String(cell.v ?? '');
  }
}
