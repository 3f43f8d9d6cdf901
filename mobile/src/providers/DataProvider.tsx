import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { ProfileContext } from '../hooks/useMember';
import { useOpenSyncEngine } from '../hooks/useOpenSyncEngine';
import { useProfileUpdates } from '../hooks/useProfileUpdates';
import { useSession } from '../hooks/useSession';
import { SyncEngineContext, useSyncEngine } from '../hooks/useSyncEngine';
import { useQueryInvalidation, useSyncTriggers } from '../hooks/useSyncTriggers';
import type { Session } from '../session/sessionStore';
import { createQueryClient } from './queryClient';

function BackgroundSync({ session }: { session: Session }): null {
  const engine = useSyncEngine();
  useQueryInvalidation(engine);
  useSyncTriggers(engine, session.token);
  useProfileUpdates(session.member.id);
  return null;
}

interface MemberDataProps {
  session: Session;
  children: ReactNode;
}

function MemberData({ session, children }: MemberDataProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const { engine, error, retry } = useOpenSyncEngine(session.member);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (error) {
    return (
      <Screen>
        <ScrollContent>
          <ErrorState error={error} onRetry={retry} />
        </ScrollContent>
      </Screen>
    );
  }
  if (!engine) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SyncEngineContext value={engine}>
        <ProfileContext value={session}>
          <BackgroundSync session={session} />
          {children}
        </ProfileContext>
      </SyncEngineContext>
    </QueryClientProvider>
  );
}

/** Opens the signed-in member's data and keeps it in sync. Nothing of it outlives the session. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSession((state) => state.session);
  if (!session) return null;
  return (
    <MemberData key={session.token} session={session}>
      {children}
    </MemberData>
  );
}
