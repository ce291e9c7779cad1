import { expect, it } from 'vitest';
import { createResident } from '../support/fixtures';
import { backOffice, createClient, createSignedInResident, databaseOwner } from '../support/testServer';

function submitForm({ email, password }: { email?: string; password?: string }) {
  return createClient().post('/delete-account').type('form').send({ email, password });
}

it('shows the reference of the request that the app made', async () => {
  const resident = await createSignedInResident();
  const { body } = await resident.client.post('/me/deletion-request');

  const response = await submitForm(resident);

  expect(response.text).toContain(`<dd>${body.reference}</dd>`);
});

it('accepts the email in another case and with spaces around it', async () => {
  const { client, email, password } = await createSignedInResident();

  await submitForm({ email: ` ${email.toUpperCase()} `, password });

  expect((await client.get('/me/deletion-request')).body.status).toBe('pending');
});

it('starts no session', async () => {
  const resident = await createResident(backOffice);

  await submitForm(resident).expect(200);

  const { rowCount } = await databaseOwner.query('SELECT FROM sessions WHERE resident_id = $1', [resident.residentId]);
  expect(rowCount).toBe(0);
});

it('records nothing for a wrong password', async () => {
  const { client, email } = await createSignedInResident();

  const response = await submitForm({ email, password: 'not the password' });

  expect(response.text).toContain('Invalid credentials');
  expect((await client.get('/me/deletion-request')).text).toBe('null');
});

it('asks again, in HTML, for an empty form', async () => {
  const response = await submitForm({});

  expect(response).toMatchObject({ status: 400, type: 'text/html' });
  expect(response.text).toContain('Enter the email and password');
});

it('escapes the email that it shows again', async () => {
  const response = await submitForm({ email: '"><b>{{x}}@example.com', password: 'not the password' });

  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;{{x}}@example.com"');
});

it("shares sign-in's limit on failed passwords", async () => {
  const resident = await createResident(backOffice);
  const wrongCredentials = { email: resident.email, password: 'not the password' };
  await Promise.all(Array.from({ length: 10 }, () => createClient().post('/auth/login').send(wrongCredentials)));

  const response = await submitForm(resident);

  expect(response.status).toBe(429);
  expect(response.text).toContain('Too many attempts');
});
