import type { ApiClient } from './client';
import type { Schemas } from './types';

export type ProfileUpdate = Schemas['ProfileUpdate'];

export async function updateProfile(client: ApiClient, body: ProfileUpdate): Promise<void> {
  await client.patch('/me', body);
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
