import { screen } from '@testing-library/react-native';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

/** A resident who has signed in and opened Settings. */
export async function arrangeSettings() {
  const resident = await createResident(backOffice);
  const phone = await signInToHome(resident);
  await pressButton('Settings');
  return { ...resident, phone };
}

/** From Settings. */
export async function confirmDeletionRequest() {
  await pressButton('Request data deletion');
  await pressButton('Request deletion');
  await pressButton('Yes, request deletion');
}

export async function arrangePendingRequest() {
  const resident = await arrangeSettings();
  await confirmDeletionRequest();
  await screen.findByText('Your request is with the estate');
  return resident;
}

export async function signOutFromSettings() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}
