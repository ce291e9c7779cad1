import { readFile } from 'node:fs/promises';
import { completeDeletion, listPendingDeletionRequests } from '../../server/dev/back-office/privacy';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome, waitForText } from '../support/actions';
import { openDeleteAccountPage, submitDeleteAccountPage } from '../support/deleteAccountPage';
import { createOrdinaryResident } from '../support/residents';
import { expect, test } from '../support/test';

test('a resident takes a copy, requests deletion, and is signed out once staff complete it', async ({
  page,
  backOffice,
}) => {
  const resident = await createOrdinaryResident(backOffice);
  await signInToHome(page, resident);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Request data deletion');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download my data first')]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*records\/statements\.json/s);

  await pressButton(page, 'Request deletion');
  await pressButton(page, 'Yes, request deletion');
  await waitForText(page, 'Your request is with the estate');

  await completeDeletion(backOffice, resident.residentId);
  await waitForText(page, 'Your data has been deleted');
  await pressButton(page, 'Done');

  await waitForText(page, 'Welcome home');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(resident.residentId);
});

test('the dark theme survives a restart on a phone whose system theme is light', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.locator('html.dark')).toHaveCount(1);
});

test.describe('/delete-account', () => {
  test.use({ javaScriptEnabled: false });

  test('records a request and shows its reference', async ({ page, backOffice }) => {
    const resident = await createResident(backOffice);
    await openDeleteAccountPage(page);

    await submitDeleteAccountPage(page, resident);

    await waitForText(page, 'Your request is with the estate');
    const requests = await listPendingDeletionRequests(backOffice);
    const request = requests.find(({ residentId }) => residentId === resident.residentId);
    await expect(page.getByRole('definition').first()).toHaveText(String(request?.reference));
  });

  test('shows a refused email again as text', async ({ page }) => {
    const email = '"><h2>Zoë</h2>@example.com';
    await openDeleteAccountPage(page);

    await submitDeleteAccountPage(page, { email, password: 'not the password' });

    await expect(page.getByRole('alert')).toContainText('Invalid credentials');
    await expect(page.getByLabel('Email')).toHaveValue(email);
    await expect(page.getByRole('heading')).toHaveCount(1);
  });
});
