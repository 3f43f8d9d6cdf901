import { QueryClient } from '@tanstack/react-query';

/** Queries read SQLite or report a missing connection themselves, so none is paused or retried. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
