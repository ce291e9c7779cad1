// Importing this module gives the test file its own in-process server on the shared test database.
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { connectBackOffice } from '../../dev/back-office/connection';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { closeContext, createContext } from '../../src/context';
import { createHttpServer } from '../../src/http/httpServer';
import { createLogger } from '../../src/logger';
import { connectDatabaseOwner } from './databaseOwner';
import { createResident, type ResidentOptions } from './fixtures';

export const databaseUrl = inject('databaseUrl');
export const context = createContext(parseConfig({ DATABASE_URL: databaseUrl }), createLogger('error'));
export const server = createHttpServer(context.config, createApp(context)).listen(0, '127.0.0.1');

/** Staff's connection, limited to the back office's grants. */
export const backOffice = connectBackOffice(databaseUrl);
export const databaseOwner = connectDatabaseOwner(databaseUrl);

afterAll(async () => {
  server.closeAllConnections();
  server.close();
  await Promise.all([closeContext(context), backOffice.end(), databaseOwner.end()]);
});

export function createClient(accessToken?: string) {
  const client = supertest.agent(server);
  return accessToken ? client.auth(accessToken, { type: 'bearer' }) : client;
}

export async function signIn({ email, password }: { email: string; password: string }) {
  const { body } = await createClient().post('/auth/login').send({ email, password }).expect(200);
  const tokens: { accessToken: string; refreshToken: string } = body;
  return { ...tokens, client: createClient(tokens.accessToken) };
}

export async function createSignedInResident(options: ResidentOptions = {}) {
  const resident = await createResident(backOffice, options);
  return { ...resident, ...(await signIn(resident)) };
}

export type SignedInResident = Awaited<ReturnType<typeof createSignedInResident>>;
