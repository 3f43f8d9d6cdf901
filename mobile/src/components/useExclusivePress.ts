import { useRef, useState } from 'react';

/** A handler that returns a promise blocks further presses until the promise settles. */
export type PressHandler = () => unknown;

interface ExclusivePress {
  handlePress: () => void;
  isPending: boolean;
}

export function useExclusivePress(onPress?: PressHandler): ExclusivePress {
  // The ref blocks a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { handlePress, isPending };
}
