import { createMemoryServer, Refusal } from '../../../test/server/memoryServer';
import { createApiClient } from './client';
import { createApiError, NetworkError } from './errors';

function connectClient(token?: string) {
  const server = createMemoryServer();
  server.connect();
  const onUnauthenticated = jest.fn();
  const client = createApiClient({ apiUrl: 'https://api.test', token, onUnauthenticated });
  return { server, client, onUnauthenticated };
}

test("a refusal carries the server's code and details", async () => {
  const { server, client } = connectClient();
  server.setHandler('POST /auth/foreman', () => {
    throw new Refusal(422, 'pin_invalid', { attemptsLeft: 2 });
  });

  await expect(client.post('/auth/foreman')).rejects.toMatchObject({
    code: 'pin_invalid',
    body: { attemptsLeft: 2 },
  });
});

test('a request without an answer rejects with a NetworkError', async () => {
  const { server, client } = connectClient();
  server.isReachable = false;

  await expect(client.get('/sync')).rejects.toBeInstanceOf(NetworkError);
});

test('a refused token is reported', async () => {
  const { server, client, onUnauthenticated } = connectClient('token');
  server.setHandler('GET /sync', () => {
    throw new Refusal(401, 'unauthenticated');
  });

  await client.get('/sync').catch(() => undefined);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test("a captive portal's page does not pass as the API's answer", async () => {
  const { client } = connectClient('token');
  client.defaults.adapter = async (config) => ({ status: 200, data: '<html>', config }) as never;

  await expect(client.get('/sync')).rejects.toThrow();
});

test("a proxy's 401 does not count as a refused token", () => {
  expect(createApiError(401, '<html>').code).toBe('service_unavailable');
});
