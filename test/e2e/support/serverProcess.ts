import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Starts the real API with a database of its own and the control routes.
 * `options` are command-line options of `dev.test_server`: `--port N`, `--keep-data`.
 */
export async function startServerProcess(
  databaseName: string,
  options: string[] = [],
): Promise<ServerProcess> {
  const child = spawn('.venv/bin/python', ['-m', 'dev.test_server', databaseName, ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  if (typeof url !== 'string') throw new Error(`dev.test_server exited with code ${url}`);

  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
