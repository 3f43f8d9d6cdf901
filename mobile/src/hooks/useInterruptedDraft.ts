import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../providers/AdaptersProvider';
import { recoverInterruptedDraft, type InterruptedDraft } from '../storage/draftPhotos';
import { useLocalStore } from './useLocalStore';

/** Returns the draft whose camera was open when Android ended the app, or null. */
export function useInterruptedDraft<Content>(): InterruptedDraft<Content> | null {
  const store = useLocalStore();
  const { camera } = useAdapters();
  const query = useQuery({
    queryKey: ['interruptedDraft'],
    queryFn: () => recoverInterruptedDraft<Content>(store, camera),
    staleTime: Infinity,
    gcTime: 0,
  });
  return query.data ?? null;
}
