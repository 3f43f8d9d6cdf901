/** Columns are named after the API's fields, and a column's name determines its encoding. */

const JSON_COLUMNS = new Set([
  'change',
  'checklist',
  'company',
  'content',
  'donePhotoKeys',
  'events',
  'items',
  'mediaKeys',
  'outcome',
  'photoKeys',
  'photoMarks',
  'recentNotes',
  'siteManagerIds',
  'subject',
]);

const BOOLEAN_COLUMNS = new Set(['active', 'morningEmailEnabled', 'outdated', 'pinResetRequired']);

type Decoder = (value: unknown) => unknown;

function getDecoder(column: string): Decoder | null {
  if (JSON_COLUMNS.has(column) || column.endsWith('Json')) {
    return (value) => (typeof value === 'string' ? JSON.parse(value) : value);
  }
  return BOOLEAN_COLUMNS.has(column) || /^(is|has)[A-Z]/.test(column) ? Boolean : null;
}

/**
 * Decodes the rows of one result in place. A query marks a computed column by its alias: `xJson`
 * is parsed, and `isX` or `hasX` becomes a boolean.
 */
export function decodeRows<Row>(rows: Record<string, unknown>[]): Row[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    const decode = getDecoder(column);
    if (decode) rows.forEach((row) => (row[column] = decode(row[column])));
  }
  return rows as Row[];
}

/** Instants get one UTC form, so that SQL can compare them as text. */
export function encodeValue(column: string, value: unknown): unknown {
  const isInstant = typeof value === 'string' && /(At|Until)$/.test(column);
  return isInstant ? new Date(value).toISOString() : value;
}
