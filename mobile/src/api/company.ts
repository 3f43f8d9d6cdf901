import type { ApiClient } from './client';
import type { Schemas } from './types';

type CompanyUpdate = Schemas['CompanyUpdate'];

export async function updateCompany(client: ApiClient, body: CompanyUpdate): Promise<void> {
  await client.patch('/company', body);
}

export async function fetchSubscription(client: ApiClient): Promise<Schemas['Subscription']> {
  return (await client.get('/company/subscription')).data;
}

/** Returns a short-lived URL of the ZIP file, which needs no sign-in. */
export async function createExportUrl(client: ApiClient): Promise<string> {
  return (await client.post<Schemas['SignedUrl']>('/company/export')).data.url;
}

export async function deleteCompany(client: ApiClient, confirmation: string): Promise<void> {
  await client.post('/company/delete', { confirmation });
}
