import { useState } from 'react';

import { useLocalStore } from '../useLocalStore';

/** An id that is stable while the component is mounted, so that a retry creates no second record. */
export function useNewId(): string {
  const { generateId } = useLocalStore();
  return useState(generateId)[0];
}
