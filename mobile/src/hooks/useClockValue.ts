import { useCallback, useSyncExternalStore } from 'react';

import { useSyncEngine } from './useSyncEngine';

const CHECK_INTERVAL_MS = 30_000;

/** Derives a value from the corrected clock, and renders again only when that value changes. */
export function useClockValue<Value extends string | boolean>(
  derive: (now: number) => Value,
): Value {
  const { state, store } = useSyncEngine();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_INTERVAL_MS);
      // A sync, which also follows each return to the foreground, corrects the clock.
      const unsubscribe = state.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [state],
  );
  return useSyncExternalStore(subscribe, () => derive(store.clock.now()));
}
