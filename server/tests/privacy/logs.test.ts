import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/logger';
import { context, createSignedInResident, databaseOwner } from '../support/testServer';
import { populateResident } from './populatedResident';

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => void lines.push(line) }) };
}

it("logs none of a resident's details, text, coordinates or secrets", async () => {
  const { lines, logger } = createRecordingLogger();
  const server = createApp({ ...context, logger }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  const resident = await createSignedInResident();
  const { fullName, email, password, accessToken, refreshToken } = resident;
  const client = supertest.agent(server).auth(accessToken, { type: 'bearer' });

  const { personalValues } = await populateResident({ ...resident, client });
  await client.post('/delete-account').type('form').send({ email, password });
  await client.post('/auth/refresh').send({ refreshToken });
  await client.get(`/unknown/${email}`);

  const log = lines.join('');
  expect(log).toContain('/delete-account');
  const secrets = [...personalValues, fullName, password, accessToken, refreshToken];
  expect(secrets.filter((value) => log.includes(value))).toEqual([]);
});

it('logs a database error without the row values that it quotes', async () => {
  const { lines, logger } = createRecordingLogger();
  const { email } = await createSignedInResident();
  const error = await databaseOwner
    .query("INSERT INTO residents (full_name, email) VALUES ('Duplicate', $1)", [email])
    .catch((reason: unknown) => reason);

  logger.error({ error }, 'request failed');

  expect(lines).toEqual([expect.stringContaining('residents_email_key')]);
  expect(lines[0]).not.toContain(email);
});
