import type { TokenStore } from '../../mobile/src/adapters/types';

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (value) => void (token = value),
    deleteToken: async () => void (token = null),
  };
}
