import { utils, write } from 'xlsx';

import type { Locale } from '../../api/types';
import { getBuiltInTemplates } from '../builtInTemplates';

const HEADERS = { de: ['Bereich', 'Prüfpunkt', 'Art'], en: ['Area', 'Point', 'Kind'] };
const SHEET_NAMES = { de: 'Checkliste', en: 'Checklist' };
const COLUMN_WIDTHS = [24, 52, 16];
const POINTS_PER_AREA = 4;

/** Returns the header, and one area per built-in template. */
export function getSampleRows(language: Locale): string[][] {
  const rows = getBuiltInTemplates(language).flatMap(({ name, items }) =>
    items.slice(0, POINTS_PER_AREA).map((label) => [`${name} 1`, label, name]),
  );
  return [HEADERS[language], ...rows];
}

export function createSampleFile(language: Locale): Uint8Array {
  const worksheet = utils.aoa_to_sheet(getSampleRows(language));
  worksheet['!cols'] = COLUMN_WIDTHS.map((width) => ({ wch: width }));
  const workbook = utils.book_new(worksheet, SHEET_NAMES[language]);
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}
