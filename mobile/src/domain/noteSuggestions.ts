const SEPARATOR = ', ';

const normalizeNote = (note: string): string => note.trim().toLowerCase();

/** Returns the point's recent notes, then the common defects, without duplicates. */
export function getNoteSuggestions(recentNotes: string[], commonDefects: string[]): string[] {
  const suggestions = [...recentNotes, ...commonDefects];
  const normalized = suggestions.map(normalizeNote);
  return suggestions.filter((note, index) => normalized.indexOf(normalizeNote(note)) === index);
}

const addSeparators = (text: string): string => SEPARATOR + text.trim() + SEPARATOR;

/** Whether `suggestion` is a whole comma-separated part of `note`. */
export function includesSuggestion(note: string, suggestion: string): boolean {
  return addSeparators(note).includes(addSeparators(suggestion));
}

/** Appends `suggestion` to `note`, or removes it when `note` already includes it. */
export function toggleSuggestion(note: string, suggestion: string): string {
  if (includesSuggestion(note, suggestion)) {
    const remainder = addSeparators(note).replace(addSeparators(suggestion), SEPARATOR);
    return remainder.slice(SEPARATOR.length, -SEPARATOR.length);
  }
  const typedText = note.trim().replace(/,$/, '');
  return typedText ? typedText + SEPARATOR + suggestion : suggestion;
}
