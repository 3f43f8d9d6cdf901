import type { UseQueryResult } from '@tanstack/react-query';

import { getDraft } from '../storage/drafts';
import { useLiveQuery } from './useLiveQuery';

/** The data is null when there is no draft. */
export function useDraft<Content>(key: string): UseQueryResult<Content | null> {
  return useLiveQuery(['draft', key], (reader) => getDraft<Content>(reader, key));
}
