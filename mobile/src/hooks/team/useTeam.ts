import type { UseQueryResult } from '@tanstack/react-query';

import { getTeam, type Team } from '../../storage/queries/team';
import { useLiveQuery } from '../useLiveQuery';

export type { Team };

export function useTeam(): UseQueryResult<Team> {
  return useLiveQuery(['team'], getTeam);
}
