import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createApiClient } from '../api/client';
import { ApiClientContext, SessionContext } from '../session/context';
import { createSessionStore } from '../session/sessionStore';
import { useAdapters } from './AdaptersProvider';
import { createQueryClient } from './queryClient';

/** Provides the session and its API client. Renders nothing until the session is restored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { apiUrl, tokenStore } = useAdapters();
  const [store] = useState(() => createSessionStore(tokenStore));
  const [queryClient] = useState(createQueryClient);
  const isRestored = useStore(store, (state) => state.isRestored);
  const token = useStore(store, (state) => state.session?.token);

  const client = useMemo(() => {
    const onUnauthenticated = () => token && store.getState().endSession(token);
    return createApiClient({ apiUrl, token, onUnauthenticated });
  }, [apiUrl, store, token]);

  useEffect(() => {
    void store.getState().restore();
  }, [store]);

  if (!isRestored) return null;
  return (
    <SessionContext value={store}>
      <ApiClientContext value={client}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
