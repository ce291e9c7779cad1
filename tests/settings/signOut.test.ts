import { screen, waitFor } from '@testing-library/react-native';
import { arrangeSettings, signOutFromSettings } from '../privacy/deletionScenario';
import { pressButton, waitUntilStored } from '../support/actions';
import { databaseOwner } from '../support/database';

async function countRows(tableName: 'sessions' | 'device_tokens', residentId: string) {
  return (await databaseOwner.query(`SELECT FROM ${tableName} WHERE resident_id = $1`, [residentId])).rowCount;
}

it('stays signed in until the resident confirms', async () => {
  const { phone } = await arrangeSettings();
  await pressButton('Sign out');

  await pressButton('Stay signed in');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(await phone.tokenStorage.load()).toBeDefined();
});

it('ends the session on the server', async () => {
  const { residentId } = await arrangeSettings();

  await signOutFromSettings();

  await waitFor(async () => expect(await countRows('sessions', residentId)).toBe(0));
});

it('unregisters the device', async () => {
  const { residentId } = await arrangeSettings();
  await waitFor(async () => expect(await countRows('device_tokens', residentId)).toBe(1));

  await signOutFromSettings();

  await waitFor(async () => expect(await countRows('device_tokens', residentId)).toBe(0));
});

describe('without a connection', () => {
  async function arrangeOfflineSignOut() {
    const resident = await arrangeSettings();
    resident.phone.setAirplaneMode(true);
    await signOutFromSettings();
    await waitUntilStored(resident.phone, 'pending-logouts');
    return resident;
  }

  it("clears the resident's data from the phone at once", async () => {
    const { phone, residentId } = await arrangeOfflineSignOut();

    await waitFor(async () => expect(await phone.dumpStorage()).not.toContain(residentId));
    expect(await phone.tokenStorage.load()).toBeUndefined();
  });

  it('ends the session when the connection returns, even after a restart', async () => {
    const { phone, residentId } = await arrangeOfflineSignOut();
    phone.restartApp();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(await countRows('sessions', residentId)).toBe(1);

    phone.setAirplaneMode(false);

    await waitFor(async () => expect(await countRows('sessions', residentId)).toBe(0));
    await waitFor(async () => expect(await phone.tokenStorage.pendingLogouts.load()).toBeUndefined());
  });
});
