import type { ApiClient } from './client';
import type { Schemas } from './types';

export async function createArea(
  client: ApiClient,
  propertyId: string,
  body: Schemas['AreaCreation'],
): Promise<void> {
  await client.post(`/properties/${propertyId}/areas`, body);
}

export async function updateArea(
  client: ApiClient,
  areaId: string,
  body: Schemas['AreaUpdate'],
): Promise<void> {
  await client.patch(`/areas/${areaId}`, body);
}

export async function deleteArea(client: ApiClient, areaId: string): Promise<void> {
  await client.delete(`/areas/${areaId}`);
}

export async function duplicateArea(
  client: ApiClient,
  areaId: string,
  body: Schemas['AreaCopy'],
): Promise<void> {
  await client.post(`/areas/${areaId}/duplicate`, body);
}

export async function reorderAreas(
  client: ApiClient,
  propertyId: string,
  ids: string[],
): Promise<void> {
  await client.put(`/properties/${propertyId}/area-order`, { ids });
}

export async function createPoint(
  client: ApiClient,
  areaId: string,
  body: Schemas['PointCreation'],
): Promise<void> {
  await client.post(`/areas/${areaId}/points`, body);
}

export async function renamePoint(
  client: ApiClient,
  pointId: string,
  label: string,
): Promise<void> {
  await client.patch(`/points/${pointId}`, { label });
}

export async function deletePoint(client: ApiClient, pointId: string): Promise<void> {
  await client.delete(`/points/${pointId}`);
}

export async function reorderPoints(
  client: ApiClient,
  areaId: string,
  ids: string[],
): Promise<void> {
  await client.put(`/areas/${areaId}/point-order`, { ids });
}

/** The server skips the labels that the area already has. */
export async function applyTemplate(
  client: ApiClient,
  areaId: string,
  labels: string[],
): Promise<void> {
  await client.post(`/areas/${areaId}/apply-template`, { labels });
}

export async function importChecklist(
  client: ApiClient,
  propertyId: string,
  body: Schemas['ChecklistImport'],
): Promise<Schemas['ImportResult']> {
  return (await client.post<Schemas['ImportResult']>(`/properties/${propertyId}/import`, body))
    .data;
}
