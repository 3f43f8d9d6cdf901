import { useStore } from 'zustand';

import { SessionContext } from '../session/context';
import type { SessionState } from '../session/sessionStore';
import { useRequiredContext } from './useRequiredContext';

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionContext, 'SessionProvider'), select);
}
