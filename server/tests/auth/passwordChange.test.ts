import { expect, it } from 'vitest';
import { createClient, createSignedInResident, signIn, type SignedInResident } from '../support/testServer';

const NEW_PASSWORD = 'correct horse battery';

function postPassword({ client, password }: Pick<SignedInResident, 'client' | 'password'>, newPassword = NEW_PASSWORD) {
  return client.post('/me/password').send({ currentPassword: password, newPassword });
}

function postLogin(email: string, password: string) {
  return createClient().post('/auth/login').send({ email, password });
}

it('replaces the password', async () => {
  const resident = await createSignedInResident();

  await postPassword(resident).expect(204);

  expect((await postLogin(resident.email, NEW_PASSWORD)).status).toBe(200);
  expect((await postLogin(resident.email, resident.password)).status).toBe(401);
});

it('ends every session but the one that changed the password', async () => {
  const resident = await createSignedInResident();
  const otherSession = await signIn(resident);

  await postPassword(resident);

  expect((await otherSession.client.get('/me')).status).toBe(401);
  expect((await resident.client.get('/me')).status).toBe(200);
});

it('refuses a wrong current password as a field error', async () => {
  const { client } = await createSignedInResident();

  const response = await postPassword({ client, password: 'not the password' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'currentPassword', code: 'incorrect' }] });
});

it("counts wrong current passwords toward sign-in's limit", async () => {
  const { client, email, password } = await createSignedInResident();

  await Promise.all(Array.from({ length: 10 }, () => postPassword({ client, password: 'not the password' })));

  expect((await postLogin(email, password)).status).toBe(429);
});

it.each([
  { description: '9 characters', newPassword: 'a'.repeat(9), code: 'too_small' },
  { description: '5 emoji', newPassword: '🔑'.repeat(5), code: 'too_small' },
  { description: '73 bytes', newPassword: 'a'.repeat(73), code: 'too_big' },
  { description: '37 two-byte characters', newPassword: 'é'.repeat(37), code: 'too_big' },
])('refuses a new password of $description', async ({ newPassword, code }) => {
  const response = await postPassword(await createSignedInResident(), newPassword);

  expect(response.body.errors).toEqual([{ field: 'newPassword', code }]);
});

it.each([10, 72])('accepts a new password of %i characters', async (length) => {
  const response = await postPassword(await createSignedInResident(), 'a'.repeat(length));

  expect(response.status).toBe(204);
});

it('accepts the new password at sign-in however its accents are composed', async () => {
  const resident = await createSignedInResident();

  await postPassword(resident, 'crème brûlée'.normalize('NFD'));

  expect((await postLogin(resident.email, 'crème brûlée'.normalize('NFC'))).status).toBe(200);
});
