function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** Returns whether every word of `search` occurs in `texts`, ignoring case and diacritics. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  if (search === '') return true;
  const content = normalizeText(texts.join(' '));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
