import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { useApiClient } from './useApiClient';
import { useIsScreenFocused } from './useIsScreenFocused';

/** For data that only the server has. Refetches when its screen regains focus or a connection. */
export function useOnlineQuery<Data>(
  key: QueryKey,
  request: (client: ApiClient) => Promise<Data>,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<Data> {
  const client = useApiClient();
  const isFocused = useIsScreenFocused();
  return useQuery({ queryKey: key, queryFn: () => request(client), enabled: enabled && isFocused });
}
