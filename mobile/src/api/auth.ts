import type { ApiClient } from './client';
import type { Schemas } from './types';

export type MemberSession = Schemas['MemberSession'];

export async function requestCode(client: ApiClient, body: Schemas['CodeRequest']): Promise<void> {
  await client.post('/auth/request-code', body);
}

export async function verifyCode(
  client: ApiClient,
  body: Schemas['CodeVerification'],
): Promise<Schemas['VerificationResult']> {
  return (await client.post('/auth/verify', body)).data;
}

export async function registerCompany(
  client: ApiClient,
  body: Schemas['Registration'],
): Promise<MemberSession> {
  return (await client.post('/auth/register', body)).data;
}

export async function fetchForemanGreeting(
  client: ApiClient,
  linkToken: string,
): Promise<Schemas['ForemanGreeting']> {
  return (await client.post('/auth/foreman-link', { linkToken })).data;
}

export async function signInForeman(
  client: ApiClient,
  body: Schemas['ForemanCredentials'],
): Promise<MemberSession> {
  return (await client.post('/auth/foreman', body)).data;
}
