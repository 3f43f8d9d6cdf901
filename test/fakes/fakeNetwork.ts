import type { Network } from '../../mobile/src/adapters/types';

interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(isInitiallyConnected = true): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
