import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setResidentPassword } from '../../dev/back-office/residents';
import { backOffice, createSignedInResident, databaseOwner, signIn } from '../support/testServer';

const prefs = { statements: true, notices: true, issues: true, reminders: true };

function createDevice() {
  return { token: randomUUID(), platform: 'ios', prefs };
}

async function listDevices(residentId: string) {
  const { rows } = await databaseOwner.query(
    'SELECT token, platform, prefs FROM device_tokens WHERE resident_id = $1',
    [residentId],
  );
  return rows;
}

async function createRegisteredResident() {
  const resident = await createSignedInResident();
  const device = createDevice();
  await resident.client.put('/devices').send(device).expect(204);
  return { ...resident, device };
}

it('updates the preferences of a registered token', async () => {
  const { client, residentId, device } = await createRegisteredResident();
  const changedDevice = { ...device, prefs: { ...prefs, notices: false } };

  await client.put('/devices').send(changedDevice);

  expect(await listDevices(residentId)).toEqual([changedDevice]);
});

it("replaces the session's token when the phone gets a new one", async () => {
  const { client, residentId } = await createRegisteredResident();
  const newDevice = createDevice();

  await client.put('/devices').send(newDevice);

  expect(await listDevices(residentId)).toEqual([newDevice]);
});

it('gives a token to the resident who registered it last', async () => {
  const [first, second] = await Promise.all([createRegisteredResident(), createSignedInResident()]);

  await second.client.put('/devices').send(first.device);

  expect(await listDevices(first.residentId)).toEqual([]);
  expect(await listDevices(second.residentId)).toEqual([first.device]);
});

it('deletes only the token of the session that signs out', async () => {
  const resident = await createRegisteredResident();
  const otherDevice = createDevice();
  await (await signIn(resident)).client.put('/devices').send(otherDevice);

  await resident.client.post('/auth/logout').send({ refreshToken: resident.refreshToken });

  expect(await listDevices(resident.residentId)).toEqual([otherDevice]);
});

it('deletes the token when staff reset the password', async () => {
  const { residentId } = await createRegisteredResident();

  await setResidentPassword(backOffice, residentId, randomUUID());

  expect(await listDevices(residentId)).toEqual([]);
});

it.each([
  ['token', { token: '' }],
  ['token', { token: 'a'.repeat(1025) }],
  ['token', { token: 'a\0b' }],
  ['platform', { platform: 'web' }],
  ['prefs.notices', { prefs: { ...prefs, notices: 'yes' } }],
])('refuses an invalid %s', async (field, override) => {
  const { client } = await createSignedInResident();

  const response = await client.put('/devices').send({ ...createDevice(), ...override });

  expect(response.body).toMatchObject({ code: 'validation_failed', errors: [{ field }] });
});
