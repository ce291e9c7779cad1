import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, pressControl, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';

test('Acceptance check 12, dark theme: the app restarts still in dark theme', async () => {
  const phone = await signInToHome(await createResident(backOffice));
  await pressButton('Settings');
  await pressControl('radio', 'Dark');
  await waitUntilStored(phone, '"dark"');
  screen.unmount();
  // A new process starts in the system's theme.
  colorScheme.set('system');

  phone.launchApp();

  await findHome();
  expect(colorScheme.get()).toBe('dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  await pressButton('Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
