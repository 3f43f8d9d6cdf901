/** Runs the development API, the report worker and Expo until one of them ends or Ctrl-C. */
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { getDevApiUrl } from './apiUrl';

/** A phone needs this address in links and photo URLs; `localhost` would be the phone itself. */
function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

const publicUrl = process.env.PUBLIC_URL ?? getDevApiUrl(findLanAddress() ?? 'localhost');

const { result } = concurrently(
  [
    { command: '.venv/bin/python -m dev.server', cwd: 'server', env: { PUBLIC_URL: publicUrl } },
    { command: 'expo start', cwd: 'dev' },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
