import { useState, type ReactElement } from 'react';

import { createPoint, renamePoint } from '../../../api/checklists';
import type { Point } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import type { AreaDetail } from '../../../storage/queries/areas';
import { PointSheet } from '../shared/PointSheet';

interface AreaPointSheetProps {
  area: AreaDetail;
  /** The point to edit. Without it the sheet adds points. */
  point?: Point;
  onClose: () => void;
}

export function AreaPointSheet({ area, point, onClose }: AreaPointSheetProps): ReactElement {
  const client = useApiClient();
  const { generateId } = useLocalStore();
  // Changes only after a success, so that a retry creates no second point.
  const [newId, setNewId] = useState(generateId);
  const save = useOnlineMutation(
    (label: string) =>
      point
        ? renamePoint(client, point.id, label)
        : createPoint(client, area.id, { id: newId, label }),
    { errorDisplay: 'inline', onSuccess: () => setNewId(generateId()) },
  );
  const otherPoints = area.points.filter(({ id }) => id !== (point?.id ?? newId));
  return (
    <PointSheet
      label={point?.label}
      otherLabels={otherPoints.map(({ label }) => label)}
      error={save.errorMessage}
      onSave={save.run}
      onClose={onClose}
    />
  );
}
