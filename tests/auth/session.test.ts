import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setBalance } from '../../server/dev/back-office/finances';
import { expireAccessToken, expireSession } from '../../server/tests/support/databaseOwner';
import { createResident } from '../../server/tests/support/fixtures';
import { signInToHome, submitSignIn, waitUntilStored } from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';

async function arrangeSignedInResident() {
  const resident = await createResident(backOffice);
  await setBalance(backOffice, resident.propertyId, '111.00');
  const phone = await signInToHome(resident);
  await waitUntilStored(phone, '"outstandingAmount"');
  return { ...resident, phone };
}

it('refreshes an expired access token once for concurrent requests', async () => {
  const { phone, residentId, propertyId } = await arrangeSignedInResident();
  await expireAccessToken(databaseOwner, residentId);
  await setBalance(backOffice, propertyId, '222.00');

  phone.restartApp();

  expect(await screen.findByText('R 222.00')).toBeOnTheScreen();
  expect(phone.network.countRequests(/^POST \/auth\/refresh/)).toBe(1);
});

it('returns to Sign-in with the reason when the session has expired', async () => {
  const { phone, residentId } = await arrangeSignedInResident();
  await expireSession(databaseOwner, residentId);

  phone.restartApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it.each(['drop-response' as const, { status: 503 }, { status: 401 }])(
  'stays signed in when the refresh fails with %j',
  async (fault) => {
    const { phone, residentId } = await arrangeSignedInResident();
    await expireAccessToken(databaseOwner, residentId);
    phone.network.injectFault(/^POST \/auth\/refresh/, fault);

    phone.restartApp();

    expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('R 111.00')).toBeOnTheScreen();
  },
);

it("does not show one resident's cache to the next", async () => {
  const { phone, residentId } = await arrangeSignedInResident();
  await expireSession(databaseOwner, residentId);
  phone.restartApp();
  await screen.findByText(/Your session has ended/);
  phone.network.injectFault(/\/account$/, 'drop-request');

  await submitSignIn(await createResident(backOffice));

  expect(await screen.findByText(/isn't saved on your phone yet/)).toBeOnTheScreen();
  expect(screen.queryByText('R 111.00')).toBeNull();
});

it('discards tokens that survived a reinstall', async () => {
  const { phone } = await arrangeSignedInResident();
  const tokens = await phone.tokenStorage.load();
  screen.unmount();
  await AsyncStorage.clear();
  await phone.tokenStorage.save(tokens!);

  phone.launchApp();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await phone.tokenStorage.load()).toBeUndefined();
});
