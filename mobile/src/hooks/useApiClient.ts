import type { ApiClient } from '../api/client';
import { ApiClientContext } from '../session/context';
import { useRequiredContext } from './useRequiredContext';

/** Returns the client of the current session, or an anonymous one while signed out. */
export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'SessionProvider');
}
