import { screen } from '@testing-library/react-native';
import { arrangeSettings, signOutFromSettings } from '../privacy/deletionScenario';
import { fillField, findHome, pressButton, submitSignIn } from '../support/actions';

const NEW_PASSWORD = 'correct horse battery';

async function submitPasswords(currentPassword: string, newPassword: string) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await pressButton('Save new password');
}

it('changes the password that signs the resident in', async () => {
  const { email, password } = await arrangeSettings();

  await submitPasswords(password, NEW_PASSWORD);

  await screen.findByText('Your password has been changed.');
  await signOutFromSettings();
  await submitSignIn({ email, password: NEW_PASSWORD });
  expect(await findHome()).toBeOnTheScreen();
});

it('reports a wrong current password and keeps what was typed', async () => {
  await arrangeSettings();

  await submitPasswords('not the password', NEW_PASSWORD);

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

it.each([
  { description: 'of 9 characters', newPassword: 'a'.repeat(9), message: /Use at least 10 characters/ },
  { description: 'of 74 bytes', newPassword: 'é'.repeat(37), message: /That is too long/ },
  { description: 'that is the current one', newPassword: 'the current password', message: /differs from your current/ },
])('refuses a new password $description without a request', async ({ newPassword, message }) => {
  const { phone } = await arrangeSettings();

  await submitPasswords('the current password', newPassword);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(phone.network.countRequests(/\/me\/password/)).toBe(0);
});

it('says offline that the change needs a connection', async () => {
  const { phone, password } = await arrangeSettings();
  phone.setAirplaneMode(true);

  await submitPasswords(password, NEW_PASSWORD);

  expect(await screen.findByText(/It needs a connection/)).toBeOnTheScreen();
});
