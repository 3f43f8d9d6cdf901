import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(__dirname, '../../../dev');

/** Exports the browser preview and serves it, unless PREVIEW_URL names a running Metro. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => void server.close();
}
