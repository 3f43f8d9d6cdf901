import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Rendition } from '../api/types';
import { getMediaUri } from '../sync/mediaCache';
import { useApiClient } from './useApiClient';
import { useLocalStore } from './useLocalStore';

/** Yields the URI of a file on the phone. A failed download is repeated after reconnecting. */
export function useMediaUri(key: string, rendition: Rendition): UseQueryResult<string> {
  const store = useLocalStore();
  const client = useApiClient();
  return useQuery({
    queryKey: ['media', key, rendition],
    queryFn: () => getMediaUri(store, client, key, rendition),
  });
}
