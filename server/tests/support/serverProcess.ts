// Shared by the server, app and browser tests, so it imports no test framework.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 90_000;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the server as a child process on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
  entryPoint = 'dev/main.ts',
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: `${port}`,
      LOG_LEVEL: 'error',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The server did not answer ${url}/health; exitCode is ${child.exitCode}`);
    }
    await delay(100);
  }
  return { url, child, stop };
}
