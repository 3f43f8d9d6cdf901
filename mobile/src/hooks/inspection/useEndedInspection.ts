import { useState } from 'react';

import type { Inspection } from '../../api/types';
import { getInspection } from '../../storage/queries/common';
import type { AreaChecklist } from '../../storage/queries/inspection';
import { useLiveQuery } from '../useLiveQuery';

export interface EndedInspection {
  /** Null when the inspection was discarded. */
  completed: Inspection | null;
  dismiss: () => void;
}

/** Reports when the inspection that `checklist` showed is completed or discarded elsewhere. */
export function useEndedInspection(
  checklist: AreaChecklist | null | undefined,
): EndedInspection | null {
  const [shownId, setShownId] = useState<string | null>(null);
  const currentId = checklist?.inspection?.id;
  if (shownId === null && currentId && !checklist.isStartHeld) setShownId(currentId);

  // getInspection follows the alias, so joining another phone's inspection does not end this one.
  const { data: shown } = useLiveQuery(['shownInspection', shownId], async (reader) =>
    shownId ? getInspection(reader, shownId) : null,
  );
  if (shownId === null || shownId === currentId) return null;
  if (shown === undefined || shown?.status === 'inProgress') return null;
  return { completed: shown, dismiss: () => setShownId(null) };
}
