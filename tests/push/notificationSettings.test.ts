import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { PermissionState } from '@/services/device/permissions';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, pressControl, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { findServerPreferences, waitForServerPreferences } from './pushScenario';

const ALL_ON = { statements: true, notices: true, issues: true, reminders: true };

async function openSettings() {
  const phone = await signInToHome(await createResident(backOffice));
  await waitForServerPreferences(phone, ALL_ON);
  await pressButton(/Settings/);
  return phone;
}

async function openSettingsWithPermission(permission: PermissionState) {
  const phone = await openSettings();
  phone.setForeground(false);
  await phone.pushGateway.setPermission(permission);
  await phone.pushGateway.unregister();
  phone.setForeground(true);
  return phone;
}

test.each([
  ['Statements', 'statements'],
  ['Notices', 'notices'],
  ['Issue updates', 'issues'],
  ['Due reminders', 'reminders'],
])('the %s switch turns off only that preference on the server', async (label, preference) => {
  const phone = await openSettings();

  await pressControl('switch', label);

  await waitForServerPreferences(phone, { ...ALL_ON, [preference]: false });
});

test('says that SOS updates cannot be turned off', async () => {
  await openSettings();

  expect(await screen.findByText("These can't be turned off")).toBeOnTheScreen();
  expect(screen.getAllByRole('switch')).toHaveLength(4);
});

test('says that a change made offline is waiting, until the connection returns', async () => {
  const phone = await openSettings();
  phone.setAirplaneMode(true);
  await pressControl('switch', 'Notices');
  await screen.findByText(/^Saved on this phone/);

  phone.setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText(/^Saved on this phone/)).not.toBeOnTheScreen());
  expect(await findServerPreferences(phone.pushGateway.token)).toMatchObject({ notices: false });
});

test('a change made offline survives a restart and reaches the server', async () => {
  const phone = await openSettings();
  phone.setAirplaneMode(true);
  await pressControl('switch', 'Notices');
  await waitUntilStored(phone, '"notices":false');

  phone.restartApp();
  await pressButton(/Settings/);
  phone.setAirplaneMode(false);

  expect(await screen.findByRole('switch', { name: 'Notices' })).not.toBeChecked();
  await waitForServerPreferences(phone, { notices: false });
});

test('undoing a change whose response was lost reaches the server', async () => {
  const phone = await openSettings();
  phone.network.injectFault(/^PUT \/devices/, 'drop-response', 1);
  await pressControl('switch', 'Notices');
  await screen.findByText(/^Saved on this phone/);

  await pressControl('switch', 'Notices');

  await waitForServerPreferences(phone, ALL_ON);
});

test('a change made before there is a token is sent once notifications are allowed', async () => {
  const phone = await openSettingsWithPermission('denied');
  await pressControl('switch', 'Due reminders');

  await pressButton('Turn on notifications');

  await waitForServerPreferences(phone, { ...ALL_ON, reminders: false });
});

test("links to the phone's settings when it blocks notifications", async () => {
  const openPhoneSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettingsWithPermission('blocked');
  await screen.findByText('Your phone is blocking notifications');

  await pressButton('Open phone settings');

  expect(openPhoneSettings).toHaveBeenCalledTimes(1);
});

test("registers on returning from the phone's settings with notifications allowed", async () => {
  const phone = await openSettingsWithPermission('blocked');
  await screen.findByText('Your phone is blocking notifications');
  phone.setForeground(false);

  await phone.pushGateway.setPermission('granted');
  phone.setForeground(true);

  await waitForServerPreferences(phone, ALL_ON);
  expect(screen.queryByText('Your phone is blocking notifications')).not.toBeOnTheScreen();
});
