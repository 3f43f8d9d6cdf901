import type { UseQueryResult } from '@tanstack/react-query';

import type { Area } from '../../api/types';
import { findNextDueArea } from '../../domain/inspection';
import { listAreaSummaries } from '../../storage/queries/areas';
import { getInspection } from '../../storage/queries/common';
import { useLiveQuery } from '../useLiveQuery';
import { useToday } from '../useToday';

/** The area to inspect after `inspectionId` in the same property, or null when none is due. */
export function useNextDueArea(inspectionId: string): UseQueryResult<Area | null> {
  const month = useToday().slice(0, 7);
  return useLiveQuery(['nextDueArea', inspectionId, month], async (reader) => {
    const inspection = await getInspection(reader, inspectionId);
    if (!inspection) return null;
    const areas = await listAreaSummaries(reader, inspection.propertyId);
    return findNextDueArea(areas, inspection.areaId, month);
  });
}
