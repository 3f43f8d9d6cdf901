import type { ApiClient } from './client';
import type { Change, PullPage, Schemas } from './types';

export async function pushChanges(
  client: ApiClient,
  changes: Change[],
): Promise<Schemas['PushResponse']> {
  return (await client.post<Schemas['PushResponse']>('/sync', { changes })).data;
}

/** A null `cursor` starts a full load. */
export async function pullPage(client: ApiClient, cursor: string | null): Promise<PullPage> {
  return (await client.get<PullPage>('/sync', { params: { since: cursor } })).data;
}
