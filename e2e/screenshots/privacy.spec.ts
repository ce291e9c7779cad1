import type { Page } from '@playwright/test';
import { completeDeletion, declineDeletion } from '../../server/dev/back-office/privacy';
import { createResident } from '../../server/tests/support/fixtures';
import { injectFault, pressButton, signInToHome, waitForText } from '../support/actions';
import { captureScreen, captureWebPage } from '../support/captureScreen';
import { openDeleteAccountPage, submitDeleteAccountPage } from '../support/deleteAccountPage';
import { test } from '../support/test';

const REQUEST_PATH_PATTERN = /^\/me\/deletion-request/;

async function openDeletion(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /data deletion/i);
}

test('request, pending and deleted', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await openDeletion(page);
  await waitForText(page, 'What is deleted');
  await captureScreen(page, 'privacy/explanation');

  await pressButton(page, 'Request deletion');
  await waitForText(page, 'Ask for your data to be deleted?');
  await captureScreen(page, 'privacy/confirmation');

  await pressButton(page, 'Yes, request deletion');
  await waitForText(page, 'Your request is with the estate');
  await captureScreen(page, 'privacy/pending');

  await completeDeletion(backOffice, resident.residentId);
  await waitForText(page, 'Your data has been deleted');
  await captureScreen(page, 'privacy/deleted');
});

test('overdue and declined', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await backOffice.query("UPDATE residents SET deletion_requested_at = now() - interval '35 days' WHERE id = $1", [
    resident.residentId,
  ]);
  await signInToHome(page, resident);
  await openDeletion(page);
  await waitForText(page, 'This was due by');
  await captureScreen(page, 'privacy/overdue');

  const reason =
    'The insurance claim for the burst geyser in your unit is still open. Please ask again once it is settled.';
  await declineDeletion(backOffice, resident.residentId, reason);
  await waitForText(page, reason);
  await captureScreen(page, 'privacy/declined');
});

test('without a connection', async ({ page, context, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await openDeletion(page);
  await pressButton(page, 'Request deletion');
  await injectFault(page, REQUEST_PATH_PATTERN, 'no-connection');
  await pressButton(page, 'Yes, request deletion');
  await waitForText(page, "We couldn't confirm your request");
  await captureScreen(page, 'privacy/confirmation-failed');

  await pressButton(page, 'Keep my account');
  await context.setOffline(true);
  await waitForText(page, 'Requesting deletion needs a connection.');
  await captureScreen(page, 'privacy/offline');
});

for (const [name, fault] of [
  ['loading', 'hang'],
  ['error', 'server-error'],
  ['offline-uncached', 'no-connection'],
] as const) {
  test(name, async ({ page, backOffice }) => {
    await injectFault(page, REQUEST_PATH_PATTERN, fault);
    await signInToHome(page, await createResident(backOffice));
    await openDeletion(page);
    await waitForText(page, fault === 'hang' ? 'Delete your data' : 'Try again');
    await captureScreen(page, `privacy/${name}`);
  });
}

test('/delete-account', async ({ page, backOffice }) => {
  await openDeleteAccountPage(page);
  await captureWebPage(page, 'privacy/page');

  await submitDeleteAccountPage(page, { email: 'thandi@example.org', password: 'wrong password' });
  await waitForText(page, 'Invalid credentials');
  await captureWebPage(page, 'privacy/page-invalid');

  await submitDeleteAccountPage(page, await createResident(backOffice));
  await waitForText(page, 'Reference');
  await captureWebPage(page, 'privacy/page-receipt');
});
