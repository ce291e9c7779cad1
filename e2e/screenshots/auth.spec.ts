import { TEST_PASSWORD, TEST_RESIDENTS } from '../../dev/seed/testLogins';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { expireSession } from '../../server/tests/support/databaseOwner';
import { addOccupancy, createResident, createUnlinkedResident } from '../../server/tests/support/fixtures';
import { openApp, pressButton, signInToHome, submitSignIn, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createExtremeResident } from '../support/residents';
import { test } from '../support/test';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await waitForText(page, 'Welcome home');
  await captureScreen(page, 'auth/sign-in');

  await pressButton(page, 'Sign in');
  await waitForText(page, 'Enter your password.');
  await captureScreen(page, 'auth/sign-in-empty-fields');

  await submitSignIn(page, { email: 'thandi@example.org', password: 'wrong password' });
  await waitForText(page, 'Invalid credentials');
  await captureScreen(page, 'auth/sign-in-invalid');
});

test('expired session', async ({ page, backOffice, databaseOwner }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await expireSession(databaseOwner, resident.residentId);
  await page.reload();
  await waitForText(page, 'Your session has ended');
  await captureScreen(page, 'auth/session-expired');
});

test('no properties', async ({ page, backOffice }) => {
  await openApp(page);
  await submitSignIn(page, await createUnlinkedResident(backOffice));
  await waitForText(page, 'No properties linked');
  await captureScreen(page, 'auth/no-properties');
});

test('property picker', async ({ page }) => {
  await signInToHome(page, { ...TEST_RESIDENTS.twoProperties, password: TEST_PASSWORD }, 'Flat 3B');
  await waitForText(page, 'in credit');
  await captureScreen(page, 'auth/home-with-other-arrears');

  await pressButton(page, /Switch property$/);
  await waitForText(page, 'Which property?');
  await captureScreen(page, 'auth/picker');
});

test('extreme picker and ended access', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  await addOccupancy(backOffice, resident.residentId);
  await signInToHome(page, resident, 'Penthouse');
  await pressButton(page, /Switch property$/);
  await waitForText(page, 'Which property?');
  await captureScreen(page, 'auth/picker-extreme');

  await endOccupancy(backOffice, resident);
  await page.reload();
  await waitForText(page, 'Your access has ended');
  await captureScreen(page, 'auth/access-ended');
});
