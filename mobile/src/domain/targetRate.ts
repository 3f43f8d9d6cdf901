/** Reads a percentage with a decimal point or comma. Returns null for blank text, NaN for invalid. */
export function parseTargetRate(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = /^\s*(\d{1,3}(?:[.,]\d0*)?)\s*%?\s*$/.exec(text)?.[1];
  const rate = Number(digits?.replace(',', '.'));
  return rate <= 100 ? rate : NaN;
}
