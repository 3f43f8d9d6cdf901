import type { Schemas } from '../api/types';

type PropertyRanking = Schemas['PropertyRanking'];

export type RankingCriterion = 'rate' | 'change';

export interface RankedProperty extends PropertyRanking {
  /** Equal values share a rank. Null for a property without the value. */
  rank: number | null;
}

/** Sorts by `criterion`, highest first, and puts properties without that value last. */
export function rankProperties(
  properties: readonly PropertyRanking[],
  criterion: RankingCriterion,
): RankedProperty[] {
  const ranked = properties
    .filter((property) => property[criterion] !== null)
    .sort((first, second) => second[criterion]! - first[criterion]!);
  const values = ranked.map((property) => property[criterion]);
  const unranked = properties.filter((property) => property[criterion] === null);
  return [
    ...ranked.map((property) => ({ ...property, rank: values.indexOf(property[criterion]) + 1 })),
    ...unranked.map((property) => ({ ...property, rank: null })),
  ];
}
