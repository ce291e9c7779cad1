import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD, TEST_RESIDENTS } from '../../dev/seed/testLogins';
import { injectFault, pressButton, pressTab, signInToHome } from '../support/actions';
import { createOrdinaryResident } from '../support/residents';
import { expect, test } from '../support/test';

test('a seeded resident signs in, picks a property and opens a statement PDF', async ({ page }) => {
  await signInToHome(page, { ...TEST_RESIDENTS.twoProperties, password: TEST_PASSWORD }, 'Unit 14');
  await pressTab(page, 'Finances');
  await pressTab(page, 'Statements');
  await page.getByRole('button', { name: ' statement, ' }).first().click();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Open PDF')]);

  expect(download.suggestedFilename()).toMatch(/^Statement \w+ \d{4} - Unit 14\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a cold start without a connection shows the cached balance', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice));
  await expect(page.getByText('600.00 overdue')).toBeVisible();
  await injectFault(page, /./, 'no-connection');

  await page.reload();

  await expect(page.getByText("You're offline. Last updated")).toBeVisible();
  await expect(page.getByText('600.00 overdue')).toBeVisible();
});
