import { screen } from '@testing-library/react-native';
import { createResident } from '../../server/tests/support/fixtures';
import { arrangeSettings, signOutFromSettings } from '../privacy/deletionScenario';
import { pressButton, pressControl, signInToHome, submitSignIn } from '../support/actions';
import { backOffice } from '../support/database';

it("shows the resident's name, email and phone", async () => {
  const resident = await createResident(backOffice, { fullName: 'Zoë van der Merwe', phone: '082 555 0199' });
  await signInToHome(resident);

  await pressButton('Settings');

  expect(await screen.findByText('Zoë van der Merwe')).toBeOnTheScreen();
  expect(screen.getByText(`${resident.email} 082 555 0199`)).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await arrangeSettings();

  expect(await screen.findByText(/^Gatehouse \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('keeps the theme across a sign-out', async () => {
  const { phone, ...resident } = await arrangeSettings();
  await pressControl('radio', 'Light');
  await signOutFromSettings();
  phone.restartApp();

  await submitSignIn(resident);
  await pressButton('Settings');

  expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
});
