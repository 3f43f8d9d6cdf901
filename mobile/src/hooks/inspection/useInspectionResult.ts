import type { UseQueryResult } from '@tanstack/react-query';

import { fetchInspectionDetail } from '../../api/inspections';
import type { InspectionResult } from '../../domain/inspection';
import { getInspectionResult, type LocalInspectionResult } from '../../storage/queries/inspection';
import { useLiveQuery } from '../useLiveQuery';
import { useOnlineQuery } from '../useOnlineQuery';

export function useLocalInspectionResult(
  inspectionId: string,
): UseQueryResult<LocalInspectionResult | null> {
  return useLiveQuery(['inspectionResult', inspectionId], (reader) =>
    getInspectionResult(reader, inspectionId),
  );
}

/** Reads an inspection from this phone, or from the server when the phone no longer keeps it. */
export function useInspectionResult(inspectionId: string): UseQueryResult<InspectionResult | null> {
  const local = useLocalInspectionResult(inspectionId);
  const isOnlyOnServer = local.data === null;
  const remote = useOnlineQuery(
    ['inspectionDetail', inspectionId],
    (client) => fetchInspectionDetail(client, inspectionId),
    { enabled: isOnlyOnServer },
  );
  return isOnlyOnServer ? remote : local;
}
