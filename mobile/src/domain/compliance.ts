/** Returns the percentage, rounded half up to one decimal, or null without ratings. */
export function computeComplianceRate(okCount: number, deficientCount: number): number | null {
  const ratingCount = okCount + deficientCount;
  return ratingCount === 0 ? null : Math.round((okCount * 1000) / ratingCount) / 10;
}
