import type { UseQueryResult } from '@tanstack/react-query';

import type { Member } from '../api/types';
import { listMembers } from '../storage/queries/common';
import { useLiveQuery } from './useLiveQuery';

/** Sorted by name, deactivated members included. */
export function useMembers(): UseQueryResult<Member[]> {
  return useLiveQuery(['members'], listMembers);
}
