import { expect, it } from 'vitest';
import { expireAccessToken, expireSession } from '../support/databaseOwner';
import { createClient, createSignedInResident, databaseOwner } from '../support/testServer';

function postRefresh(refreshToken: string) {
  return createClient().post('/auth/refresh').send({ refreshToken });
}

it('refuses an expired access token', async () => {
  const { client, residentId } = await createSignedInResident();
  await expireAccessToken(databaseOwner, residentId);

  const response = await client.get('/me');

  expect(response.body).toMatchObject({ status: 401, code: 'invalid_token' });
});

it('issues a working access token on refresh', async () => {
  const { refreshToken } = await createSignedInResident();

  const { body } = await postRefresh(refreshToken);

  expect((await createClient(body.accessToken).get('/me')).status).toBe(200);
});

it('accepts a refresh token again when its response was lost', async () => {
  const { refreshToken } = await createSignedInResident();
  await postRefresh(refreshToken);
  await postRefresh(refreshToken);

  const response = await postRefresh(refreshToken);

  expect(response.status).toBe(200);
});

it('refuses a refresh token after its successor was presented', async () => {
  const { refreshToken } = await createSignedInResident();
  const { body } = await postRefresh(refreshToken);
  await postRefresh(body.refreshToken);

  const response = await postRefresh(refreshToken);

  expect(response.status).toBe(401);
});

it('refuses to refresh an expired session', async () => {
  const { refreshToken, residentId } = await createSignedInResident();
  await expireSession(databaseOwner, residentId);

  const response = await postRefresh(refreshToken);

  expect(response.body).toMatchObject({ status: 401, code: 'invalid_token' });
});

it('extends the session to 90 days on refresh', async () => {
  const { refreshToken, residentId } = await createSignedInResident();
  await databaseOwner.query("UPDATE sessions SET expires_at = now() + '1 day' WHERE resident_id = $1", [residentId]);

  await postRefresh(refreshToken);

  const { rows } = await databaseOwner.query(
    'SELECT round(extract(epoch FROM expires_at - now()) / 86400)::int AS days FROM sessions WHERE resident_id = $1',
    [residentId],
  );
  expect(rows).toEqual([{ days: 90 }]);
});

it('revokes the access token on logout', async () => {
  const { client, refreshToken } = await createSignedInResident();

  await createClient().post('/auth/logout').send({ refreshToken }).expect(204);

  expect((await client.get('/me')).status).toBe(401);
});

it('forbids caching of resident data', async () => {
  const { client } = await createSignedInResident();

  const response = await client.get('/me');

  expect(response.headers['cache-control']).toBe('no-store');
});
