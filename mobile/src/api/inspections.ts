import type { ApiClient } from './client';
import type { Schemas } from './types';

export async function fetchInspectionDetail(
  client: ApiClient,
  inspectionId: string,
): Promise<Schemas['InspectionDetail']> {
  const path = `/inspections/${encodeURIComponent(inspectionId)}`;
  return (await client.get<Schemas['InspectionDetail']>(path)).data;
}
