import type { Locator, Page } from '@playwright/test';
import { insertStatement } from '../../server/dev/back-office/finances';
import { pressTab, signInToHome } from '../support/actions';
import { doubleTextSize } from '../support/doubleTextSize';
import { createExtremeResident } from '../support/residents';
import { expect, test } from '../support/test';

const AMOUNT = '1,234,567.89';

function findVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fails if the element cannot be scrolled fully into view, or if `word` is truncated or split across lines. */
async function expectUnbrokenWord(text: Locator, word: string) {
  await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(text).toBeInViewport({ ratio: 0.99 });
  const layout = await text.evaluate((element, word) => {
    const startIndex = element.textContent.indexOf(word);
    const range = document.createRange();
    range.setStart(element.firstChild as Node, startIndex);
    range.setEnd(element.firstChild as Node, startIndex + word.length);
    return { lineCount: range.getClientRects().length, isTruncated: element.scrollWidth > element.clientWidth };
  }, word);
  expect(layout).toEqual({ lineCount: 1, isTruncated: false });
}

async function expectBalanceCard(page: Page) {
  const overdueChip = findVisibleText(page, `R ${AMOUNT} overdue`);
  await expectUnbrokenWord(findVisibleText(page, `R ${AMOUNT}`).first(), AMOUNT);
  await expectUnbrokenWord(overdueChip, AMOUNT);
  await expectUnbrokenWord(overdueChip, 'overdue');
}

test.describe('at 320 pt with text doubled and 1,234,567.89 overdue', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, backOffice }) => {
    const resident = await createExtremeResident(backOffice);
    const period = { periodStart: '2025-12-01', periodEnd: '2025-12-31' };
    await insertStatement(backOffice, { propertyId: resident.propertyId, ...period, closingBalance: '1234567.89' });
    await signInToHome(page, resident);
    await doubleTextSize(page);
  });

  test('Home shows every digit and the status', async ({ page }) => {
    await expectBalanceCard(page);
  });

  test('Finances shows every digit and the status of the account', async ({ page }) => {
    await pressTab(page, 'Finances');
    const outstandingAmount = findVisibleText(page, /^Outstanding/).locator('+ *');

    await expectUnbrokenWord(outstandingAmount, AMOUNT);
    await expectBalanceCard(page);
  });

  test('Finances shows every digit and the status of the levy', async ({ page }) => {
    await pressTab(page, 'Finances');
    const levyRow = page.getByRole('button', { name: /^Special levy/ });

    await expectUnbrokenWord(levyRow.getByText(`R ${AMOUNT}`, { exact: true }), AMOUNT);
    await expectUnbrokenWord(levyRow.getByText('Overdue', { exact: true }), 'Overdue');
  });

  test("Finances shows every digit of a statement's closing balance", async ({ page }) => {
    await pressTab(page, 'Finances');
    await pressTab(page, 'Statements');

    await expectUnbrokenWord(page.getByRole('button', { name: ' statement, ' }).getByText(AMOUNT), AMOUNT);
  });
});
