import { screen } from '@testing-library/react-native';
import { setBalance } from '../../server/dev/back-office/finances';
import { createResident } from '../../server/tests/support/fixtures';
import { findHome, submitSignIn } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone } from '../support/phone';

test('Acceptance check 1, sign-in with one property: lands on Home for that property', async () => {
  const resident = await createResident(backOffice, { unitLabel: 'Unit 7', estate: { name: 'Oak Park' } });
  await setBalance(backOffice, resident.propertyId, '1234.50');
  (await createPhone()).launchApp();

  await submitSignIn(resident);

  expect(await findHome('Unit 7 · Oak Park')).toBeOnTheScreen();
  expect(await screen.findByText('R 1,234.50')).toBeOnTheScreen();
});
