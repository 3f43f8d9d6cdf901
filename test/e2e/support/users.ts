import type { Session } from '../../../mobile/src/session/sessionStore';
import { createApiClient, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** A signed-in member: hand it to `openPhone`, or act as the member through `api`. */
export interface User {
  session: Session;
  id: string;
  name: string;
  email: string | null;
  api: ApiClient;
}

export interface Foreman extends User {
  linkToken: string;
  pin: string;
}

function createUser(server: TestServer, session: Session): User {
  const { id, name, email } = session.member;
  return { session, id, name, email, api: createApiClient(server.url, session.token) };
}

async function verifyEmail(server: TestServer, email: string) {
  const code = await server.receiveCode(email, () =>
    server.api.post('/auth/request-code', { email }),
  );
  return server.api.post('/auth/verify', { email, code });
}

export async function signInByEmail(server: TestServer, email: string): Promise<User> {
  return createUser(server, (await verifyEmail(server, email)).session);
}

export async function signInByPin(
  server: TestServer,
  linkToken: string,
  pin: string,
): Promise<Foreman> {
  const session = await server.api.post('/auth/foreman', { linkToken, pin });
  return { ...createUser(server, session), linkToken, pin };
}

/** Registers a company and returns its administrator. */
export async function registerCompany(
  server: TestServer,
  { email, ...registration }: { email: string; companyName: string; name: string; locale: string },
): Promise<User> {
  const { setupToken } = await verifyEmail(server, email);
  return createUser(
    server,
    await server.api.post('/auth/register', { setupToken, ...registration }),
  );
}
