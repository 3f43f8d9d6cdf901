import type { ApiClient } from './client';
import type { Schemas } from './types';

type PropertyUpdate = Schemas['PropertyUpdate'];
type InspectionPage = Schemas['InspectionPage'];

export async function createProperty(
  client: ApiClient,
  body: Schemas['PropertyCreation'],
): Promise<void> {
  await client.post('/properties', body);
}

export async function updateProperty(
  client: ApiClient,
  propertyId: string,
  body: PropertyUpdate,
): Promise<void> {
  await client.patch(`/properties/${propertyId}`, body);
}

export async function deleteProperty(client: ApiClient, propertyId: string): Promise<void> {
  await client.delete(`/properties/${propertyId}`);
}

export async function createRecipient(
  client: ApiClient,
  propertyId: string,
  body: Schemas['RecipientCreation'],
): Promise<void> {
  await client.post(`/properties/${propertyId}/recipients`, body);
}

export async function updateRecipient(
  client: ApiClient,
  recipientId: string,
  body: Schemas['RecipientUpdate'],
): Promise<void> {
  await client.put(`/recipients/${recipientId}`, body);
}

export async function deleteRecipient(client: ApiClient, recipientId: string): Promise<void> {
  await client.delete(`/recipients/${recipientId}`);
}

export async function fetchInspectionPage(
  client: ApiClient,
  propertyId: string,
  cursor: string | null,
): Promise<InspectionPage> {
  const path = `/properties/${propertyId}/inspections`;
  return (await client.get<InspectionPage>(path, { params: { cursor } })).data;
}
