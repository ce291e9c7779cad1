import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import { afterEach, expect, it, vi } from 'vitest';
import { setResidentPassword } from '../../dev/back-office/residents';
import { createResident } from '../support/fixtures';
import { backOffice, createClient, createSignedInResident } from '../support/testServer';

function postLogin(email: string, password: string) {
  return createClient().post('/auth/login').send({ email, password });
}

function failLogin(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => postLogin(email, 'wrong password')));
}

afterEach(() => vi.restoreAllMocks());

it('returns an access token that identifies the resident', async () => {
  const { client, residentId, email } = await createSignedInResident({ fullName: 'Zoë Naidoo' });

  const response = await client.get('/me');

  expect(response.body).toMatchObject({ id: residentId, fullName: 'Zoë Naidoo', email });
});

it('ignores case and surrounding spaces in the email', async () => {
  const { email, password } = await createResident(backOffice);

  const response = await postLogin(`  ${email.toUpperCase()} `, password);

  expect(response.status).toBe(200);
});

it('accepts a password whose accents are typed in decomposed form', async () => {
  const { email } = await createResident(backOffice, { password: 'crème brûlée'.normalize('NFC') });

  const response = await postLogin(email, 'crème brûlée'.normalize('NFD'));

  expect(response.status).toBe(200);
});

it('gives an unknown email and a wrong password the same response', async () => {
  const { email } = await createResident(backOffice);

  const wrongPassword = await postLogin(email, 'wrong password');
  const unknownEmail = await postLogin(`${randomUUID()}@example.com`, 'wrong password');

  expect(wrongPassword.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

it('spends the same bcrypt cost on an unknown email as on a wrong password', async () => {
  const { email } = await createResident(backOffice);
  const compare = vi.spyOn(bcrypt, 'compare');

  await postLogin(email, 'wrong password');
  await postLogin(`${randomUUID()}@example.com`, 'wrong password');

  expect(compare.mock.calls.map(([, hash]) => bcrypt.getRounds(hash))).toEqual([10, 10]);
});

it('rate limits an account after 10 failures', async () => {
  const { email, password } = await createResident(backOffice);
  await failLogin(email, 10);

  const response = await postLogin(email, password);

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('does not rate limit a neighbour on the same address', async () => {
  const neighbour = await createResident(backOffice);
  await failLogin(`${randomUUID()}@example.com`, 12);

  const response = await postLogin(neighbour.email, neighbour.password);

  expect(response.status).toBe(200);
});

it('names the missing fields of an empty request', async () => {
  const response = await createClient().post('/auth/login');

  expect(response.type).toBe('application/problem+json');
  expect(response.body.errors).toMatchObject([{ field: 'email' }, { field: 'password' }]);
});

it('ends every session when staff set a new password', async () => {
  const { client, residentId } = await createSignedInResident();

  await setResidentPassword(backOffice, residentId, randomUUID());

  expect((await client.get('/me')).status).toBe(401);
});

it('rejects a second resident whose email differs only in case', async () => {
  const { email } = await createResident(backOffice);

  await expect(createResident(backOffice, { email: email.toUpperCase() })).rejects.toThrow('residents_email_key');
});
