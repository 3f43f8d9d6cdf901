import type { ApiClient } from './client';
import type { Schemas } from './types';

type MemberUpdate = Schemas['MemberUpdate'];

export async function inviteMember(client: ApiClient, body: Schemas['Invitation']): Promise<void> {
  await client.post('/members/invitations', body);
}

export async function resendInvitation(client: ApiClient, memberId: string): Promise<void> {
  await client.post(`/members/${memberId}/invitation`);
}

/** Returns the foreman's link. */
export async function createForeman(
  client: ApiClient,
  body: Schemas['ForemanCreation'],
): Promise<string> {
  return (await client.post<Schemas['ForemanLink']>('/members/foremen', body)).data.url;
}

/** Returns a new link. The previous one stops working. */
export async function renewForemanLink(client: ApiClient, memberId: string): Promise<string> {
  return (await client.post<Schemas['ForemanLink']>(`/members/${memberId}/link`)).data.url;
}

export async function resetPin(client: ApiClient, memberId: string, pin: string): Promise<void> {
  await client.put(`/members/${memberId}/pin`, { pin });
}

export async function updateMember(
  client: ApiClient,
  memberId: string,
  body: MemberUpdate,
): Promise<void> {
  await client.patch(`/members/${memberId}`, body);
}

export async function setMemberActive(
  client: ApiClient,
  memberId: string,
  isActive: boolean,
): Promise<void> {
  await client.post(`/members/${memberId}/${isActive ? 'reactivate' : 'deactivate'}`);
}

export async function assignProperties(
  client: ApiClient,
  memberId: string,
  propertyIds: string[],
): Promise<void> {
  await client.put(`/members/${memberId}/properties`, { propertyIds });
}
