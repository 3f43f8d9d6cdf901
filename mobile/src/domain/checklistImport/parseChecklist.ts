import type { AreaKind } from '../../api/types';
import { getLabelKey, parseAreaKind } from '../checklists';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { readTableRows, type TableRow } from './table';
import { readVisibleSheets } from './workbook';

type RowErrorReason =
  'missingLabel' | 'missingArea' | 'labelTooLong' | 'areaTooLong' | 'formulaError';

export interface RowError {
  sheetName: string;
  rowNumber: number;
  reason: RowErrorReason;
}

export interface ParsedPoint {
  rowNumber: number;
  label: string;
  /** True when an earlier row lists the same point for the same area. */
  isDuplicate: boolean;
}

interface ParsedArea {
  name: string;
  kind: AreaKind;
  points: ParsedPoint[];
}

export interface ParsedChecklist {
  /** In order of first appearance. */
  areas: ParsedArea[];
  rowErrors: RowError[];
  /** The sheets that the rows came from. */
  sheetNames: string[];
}

type ValidRow = TableRow & Required<Pick<TableRow, 'area' | 'point'>>;

/** Throws `ImportRefusedError` when the file as a whole cannot be imported. */
export function parseChecklist(bytes: Uint8Array): ParsedChecklist {
  const rows = readTableRows(readVisibleSheets(bytes));
  const rowErrors = rows.flatMap((row) => {
    const reason = findRowError(row);
    return reason ? [{ sheetName: row.sheetName, rowNumber: row.rowNumber, reason }] : [];
  });
  return {
    areas: groupByArea(rows).flatMap(toArea),
    rowErrors,
    sheetNames: [...new Set(rows.map((row) => row.sheetName))],
  };
}

function findRowError({ area, point }: TableRow): RowErrorReason | undefined {
  if (area?.isError || point?.isError) return 'formulaError';
  if (!point) return 'missingLabel';
  if (!area) return 'missingArea';
  if (point.text.length > MAX_LABEL_LENGTH) return 'labelTooLong';
  if (area.text.length > MAX_NAME_LENGTH) return 'areaTooLong';
  return undefined;
}

function isValidRow(row: TableRow): row is ValidRow {
  return findRowError(row) === undefined;
}

function groupByArea(rows: TableRow[]): TableRow[][] {
  const groups = new Map<string, TableRow[]>();
  for (const row of rows) {
    // A stray full stop on one row must not split the area.
    const key = getLabelKey(row.area?.text ?? '').replace(/\.$/, '');
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return [...groups.values()];
}

/** Returns no area when none of its rows is valid. */
function toArea(rows: TableRow[]): ParsedArea[] {
  const validRows = rows.filter(isValidRow);
  const name = validRows[0]?.area.text;
  if (name === undefined) return [];

  const labelKeys = validRows.map((row) => getLabelKey(row.point.text));
  const points = validRows.map(({ rowNumber, point }, index) => ({
    rowNumber,
    label: point.text,
    isDuplicate: labelKeys.indexOf(getLabelKey(point.text)) < index,
  }));
  return [{ name, kind: resolveKind(rows, name), points }];
}

/** The kind may be on any one of the area's rows. When all are blank, `areaName` suggests it. */
function resolveKind(rows: TableRow[], areaName: string): AreaKind {
  const kinds = rows.flatMap((row) => (row.kind ? [parseAreaKind(row.kind.text)] : []));
  if (kinds.length === 0) return parseAreaKind(areaName);
  return kinds.find((kind) => kind !== 'other') ?? 'other';
}
