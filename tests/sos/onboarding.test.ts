import { screen } from '@testing-library/react-native';
import { createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, submitSignIn, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone } from '../support/phone';

async function signInOnNewPhone() {
  const phone = await createPhone({ isOnboardingComplete: false });
  phone.locationProvider.availability = 'undetermined';
  await phone.pushGateway.setPermission('undetermined');
  phone.launchApp();
  await submitSignIn(await createResident(backOffice));
  await screen.findByText('Help security find you');
  return phone;
}

test('asks for location and then notifications', async () => {
  const phone = await signInOnNewPhone();

  await pressButton('Allow location');
  await pressButton('Allow notifications');

  await findHome();
  expect(phone.locationProvider.availability).toBe('granted');
  expect(await phone.pushGateway.getPermission()).toBe('granted');
});

test('continues when the resident refuses a prompt', async () => {
  const phone = await signInOnNewPhone();
  phone.locationProvider.promptResult = 'denied';

  await pressButton('Allow location');

  expect(await screen.findByText('Know when it matters')).toBeOnTheScreen();
});

test('can be skipped with no prompt', async () => {
  const phone = await signInOnNewPhone();

  await pressButton('Skip');

  await findHome();
  expect(phone.locationProvider.promptCount).toBe(0);
  expect(await phone.pushGateway.getPermission()).toBe('undetermined');
});

test('is not shown again after a restart', async () => {
  const phone = await signInOnNewPhone();
  await pressButton('Skip');
  await waitUntilStored(phone, 'isOnboardingComplete');

  phone.restartApp();

  expect(await findHome()).toBeOnTheScreen();
});
