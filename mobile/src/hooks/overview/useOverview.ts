import type { UseQueryResult } from '@tanstack/react-query';

import type { Overview } from '../../domain/overview';
import { getOverview } from '../../storage/queries/overview';
import { useLiveQuery } from '../useLiveQuery';
import { useMember } from '../useMember';
import { useToday } from '../useToday';

export function useOverview(): UseQueryResult<Overview> {
  const today = useToday();
  const { id: memberId } = useMember();
  return useLiveQuery(['overview', today], (reader) => getOverview(reader, today, memberId));
}
