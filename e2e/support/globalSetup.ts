import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { seedIfEmpty } from '../../dev/seed/seed';
import { connectBackOffice } from '../../server/dev/back-office/connection';
import { startBackend } from '../../tests/support/startBackend';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../build/preview');

/** Serves the output of `npm run export:preview`, with the real server and the seed behind it. */
export default async function startPreview() {
  const stopBackend = await startBackend();
  const backOffice = connectBackOffice(process.env.TEST_DATABASE_URL as string);
  await seedIfEmpty(backOffice);
  await backOffice.end();

  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiPort = new URL(process.env.TEST_API_URL as string).port;
  process.env.TEST_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}/?apiPort=${apiPort}`;

  return async () => {
    server.close();
    await stopBackend();
  };
}
