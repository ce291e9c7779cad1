import type { Page } from '@playwright/test';
import { TEST_PASSWORD, TEST_RESIDENTS } from '../../dev/seed/testLogins';
import { openApp, pressButton, pressTab, signInToHome, submitSignIn, waitForText } from '../support/actions';
import { captureTallScreen } from '../support/captureScreen';
import { doubleTextSize } from '../support/doubleTextSize';
import { createExtremeResident } from '../support/residents';
import { test } from '../support/test';

async function captureWhenVisible(page: Page, text: string, name: string) {
  await waitForText(page, text);
  await captureTallScreen(page, `large-text/${name}`);
}

test('ordinary data', async ({ page }) => {
  await openApp(page);
  await doubleTextSize(page);
  await captureWhenVisible(page, 'Password', 'sign-in');

  await submitSignIn(page, { ...TEST_RESIDENTS.twoProperties, password: TEST_PASSWORD });
  await captureWhenVisible(page, 'Unit 14', 'picker');

  await page.getByRole('button', { name: 'Unit 14' }).click();
  await captureWhenVisible(page, 'Balance owing', 'home');

  await pressTab(page, /^Notices/);
  await captureWhenVisible(page, 'Pinned', 'notices');

  await pressTab(page, 'Finances');
  await captureWhenVisible(page, 'Special levy', 'levies');

  await pressButton(page, 'How to pay');
  await captureWhenVisible(page, 'Bank details', 'how-to-pay');

  await pressButton(page, 'Back');
  await pressTab(page, 'Statements');
  await captureWhenVisible(page, 'Issued', 'statements');

  await page.getByRole('button', { name: ' statement, ' }).first().click();
  await captureWhenVisible(page, 'Transactions', 'statement');
});

test('extreme data', async ({ page, backOffice }) => {
  await signInToHome(page, await createExtremeResident(backOffice));
  await doubleTextSize(page);
  await captureWhenVisible(page, 'Balance owing', 'home-extreme');

  await pressTab(page, 'Finances');
  await captureWhenVisible(page, 'Special levy', 'levies-extreme');
});
