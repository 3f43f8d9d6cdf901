import type { MemberSession } from '../../api/auth';
import { useSession } from '../useSession';

/** Returns a function that starts a session, in the member's own language. */
export function useSignIn(): (session: MemberSession) => Promise<void> {
  const signIn = useSession((state) => state.signIn);
  const updateSettings = useSession((state) => state.updateSettings);
  return async (session) => {
    await signIn(session);
    await updateSettings({ language: null });
  };
}
