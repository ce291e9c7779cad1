import { recordDeletionRequest } from '../../server/dev/back-office/privacy';
import { createResident } from '../../server/tests/support/fixtures';
import { injectFault, pressButton, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { fillReport } from '../support/issueActions';
import { createExtremeResident } from '../support/residents';
import { test } from '../support/test';

test('settings and sign-out', async ({ page, backOffice }) => {
  const profile = { email: 'thandi.mokoena@example.org', phone: '082 555 0199' };
  await signInToHome(page, await createResident(backOffice, profile));
  await pressButton(page, 'Settings');
  await waitForText(page, 'Appearance');
  await captureScreen(page, 'settings/settings');

  await injectFault(page, /^\/me\/export/, 'hang');
  await pressButton(page, /^Download my data/);
  await page.getByText(/^Gatehouse \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/exporting');

  await pressButton(page, 'Sign out');
  await waitForText(page, 'Sign out?');
  await captureScreen(page, 'settings/sign-out');
});

test('sign-out with an unsent report', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await injectFault(page, /^\/issues$/, 'no-connection');
  await pressButton(page, 'Report an issue');
  await fillReport(page, 'Leak under the kitchen sink');
  await pressButton(page, 'Send report');
  await waitForText(page, 'Your report');
  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await waitForText(page, 'Not everything has been sent');
  await captureScreen(page, 'settings/sign-out-unsent');
});

test('extreme settings, offline, with a pending request', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  await recordDeletionRequest(backOffice, resident.residentId);
  await signInToHome(page, resident);
  await injectFault(page, /^\/me$/, 'no-connection');
  await pressButton(page, 'Settings');
  await waitForText(page, "You're offline");
  await captureScreen(page, 'settings/extreme');

  await page.getByText(/^Gatehouse \d/).scrollIntoViewIfNeeded();
  await waitForText(page, 'Pending');
  await captureScreen(page, 'settings/deletion-pending');
});

test('change password', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressButton(page, 'Settings');
  await pressButton(page, 'Change password');
  await waitForText(page, 'At least 10 characters');
  await captureScreen(page, 'settings/password');

  await pressButton(page, 'Save new password');
  await waitForText(page, 'Enter your current password.');
  await captureScreen(page, 'settings/password-errors');
});
