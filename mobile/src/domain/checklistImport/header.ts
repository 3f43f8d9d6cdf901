import type { RefusalReason } from './errors';
import { matchColumnTitle, type ColumnName } from './columnTitles';
import type { CellRow, Sheet } from './workbook';

/** The header's row index, and the index of each column. */
export interface Header {
  rowIndex: number;
  area: number;
  point: number;
  kind?: number;
}

type ColumnIndexes = Partial<Record<ColumnName, number>>;

/** The header is the first row that has both an area and a point title. */
export function findHeader(sheet: Sheet): Header | undefined {
  for (const [rowIndex, row] of sheet.rows) {
    const { area, point, kind } = findColumns(row);
    if (area !== undefined && point !== undefined) return { rowIndex, area, point, kind };
  }
  return undefined;
}

/** Names what is missing from the first row that resembles a header. */
export function getMissingColumnReason(sheets: Sheet[]): RefusalReason {
  for (const row of sheets.flatMap((sheet) => [...sheet.rows.values()])) {
    const { area, point } = findColumns(row);
    if (area !== undefined) return 'missingPointColumn';
    if (point !== undefined) return 'missingAreaColumn';
  }
  return 'missingColumns';
}

function findColumns(row: CellRow): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  const ranks = { area: Infinity, point: Infinity, kind: Infinity };
  for (const [columnIndex, cell] of row) {
    const match = matchColumnTitle(cell.text);
    if (!match || match.rank >= ranks[match.column]) continue;
    indexes[match.column] = columnIndex;
    ranks[match.column] = match.rank;
  }
  return indexes;
}
