import { ImportRefusedError, MAX_ROW_COUNT } from './errors';
import { findHeader, getMissingColumnReason, type Header } from './header';
import { matchColumnTitle } from './columnTitles';
import type { Cell, Sheet } from './workbook';

export interface TableRow {
  sheetName: string;
  /** As Excel shows it: the first row is 1. */
  rowNumber: number;
  area?: Cell;
  point?: Cell;
  kind?: Cell;
}

/** Returns the non-blank rows below the header of every sheet that has one. */
export function readTableRows(sheets: Sheet[]): TableRow[] {
  const tables = sheets.flatMap((sheet) => {
    const header = findHeader(sheet);
    return header ? [{ sheet, header }] : [];
  });
  if (tables.length === 0) throw new ImportRefusedError(getMissingColumnReason(sheets));

  const rows = tables.flatMap(({ sheet, header }) => fillAreasDown(readBody(sheet, header)));
  assertRowCount(rows.length);
  if (rows.length === 0) throw new ImportRefusedError('noRows');
  return rows;
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new ImportRefusedError('tooManyRows');
}

function readBody(sheet: Sheet, header: Header): TableRow[] {
  const areas = readColumn(sheet, header.area);
  const points = readColumn(sheet, header.point);
  const kinds = header.kind === undefined ? undefined : readColumn(sheet, header.kind);
  const headingIndexes = findHeadingRowIndexes(sheet, header);

  return [...new Set([...areas.keys(), ...points.keys()])]
    .filter((rowIndex) => rowIndex > header.rowIndex && !headingIndexes.has(rowIndex))
    .sort((first, second) => first - second)
    .map((rowIndex) => ({
      sheetName: sheet.name,
      rowNumber: rowIndex + 1,
      area: areas.get(rowIndex),
      point: points.get(rowIndex),
      kind: kinds?.get(rowIndex),
    }))
    .filter((row) => !isRepeatedHeader(row));
}

/**
 * Where a sheet names each area only once, a blank area cell continues the area above, and a name
 * alone on its row is that area's heading. Where names are repeated, a blank cell is an omission.
 */
function fillAreasDown(rows: TableRow[]): TableRow[] {
  if (rows.some((row, index) => repeatsAreaName(row, rows[index - 1]))) return rows;
  let currentArea: Cell | undefined;
  return rows.flatMap((row, index) => {
    currentArea = row.area ?? currentArea;
    const nextRow = rows[index + 1];
    const isAreaHeading = !row.point && nextRow !== undefined && !nextRow.area;
    return isAreaHeading ? [] : [{ ...row, area: currentArea }];
  });
}

/** The rows of a merged cell share one `Cell`, and do not count as a repetition. */
function repeatsAreaName({ area }: TableRow, previousRow?: TableRow): boolean {
  return area !== undefined && area !== previousRow?.area && area.text === previousRow?.area?.text;
}

/** Returns a column's cells by row index, with each merged value filled down to its last row. */
function readColumn(sheet: Sheet, columnIndex: number): Map<number, Cell> {
  const cells = new Map<number, Cell>();
  let lastRowIndex = 0;
  for (const [rowIndex, row] of sheet.rows) {
    const cell = row.get(columnIndex);
    if (cell) cells.set(rowIndex, cell);
    lastRowIndex = rowIndex;
  }

  let filledRowCount = 0;
  for (const { s: start, e: end } of sheet.merges) {
    const cell = start.c === columnIndex ? cells.get(start.r) : undefined;
    if (!cell) continue;
    for (let rowIndex = start.r + 1; rowIndex <= Math.min(end.r, lastRowIndex); rowIndex += 1) {
      cells.set(rowIndex, cell);
      filledRowCount += 1;
      assertRowCount(filledRowCount);
    }
  }
  return cells;
}

/** A cell merged across the area and point columns is a section heading, such as a floor. */
function findHeadingRowIndexes(sheet: Sheet, header: Header): Set<number> {
  const firstColumnIndex = Math.min(header.area, header.point);
  const lastColumnIndex = Math.max(header.area, header.point);
  return new Set(
    sheet.merges
      .filter(({ s: start, e: end }) => start.c <= firstColumnIndex && end.c >= lastColumnIndex)
      .map(({ s: start }) => start.r),
  );
}

function isRepeatedHeader({ area, point }: TableRow): boolean {
  return (
    matchColumnTitle(area?.text ?? '')?.column === 'area' &&
    matchColumnTitle(point?.text ?? '')?.column === 'point'
  );
}
