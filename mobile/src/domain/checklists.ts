import type { AreaKind } from '../api/types';

export const AREA_KINDS = ['office', 'restroom', 'stairwell', 'kitchen', 'other'] as const;

/** The first match wins, so that "Büroküche" is a kitchen. */
const KIND_PATTERNS: [AreaKind, RegExp][] = [
  ['restroom', /(rest|wash|bath) ?room|toilet|lavatory|sanit[aä]|waschraum|dusch|wcs?\b|\bbad\b/],
  ['kitchen', /kitchen|pantry|k(ü|ue)che/],
  ['stairwell', /\bstair|treppe|stiege/],
  ['office', /office|b(ü|ue?)ro/],
];

/** Removes invisible characters, and collapses line breaks and runs of spaces. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim();
}

/** Two area names, or two point labels, with the same key count as the same. */
export function getLabelKey(text: string): string {
  return normalizeLabel(text).normalize('NFKC').toLowerCase().replaceAll('ß', 'ss');
}

/** Recognizes a kind by a German or English word in `text`. */
export function parseAreaKind(text: string): AreaKind {
  const key = getLabelKey(text);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? 'other';
}

export function findMissingLabels(labels: string[], existingLabels: string[]): string[] {
  const existingKeys = new Set(existingLabels.map(getLabelKey));
  return labels.filter((label) => !existingKeys.has(getLabelKey(label)));
}
