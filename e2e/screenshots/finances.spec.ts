import type { Page } from '@playwright/test';
import { insertStatement } from '../../server/dev/back-office/finances';
import { createResident } from '../../server/tests/support/fixtures';
import { injectFault, pressButton, pressTab, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createExtremeResident, createOrdinaryResident } from '../support/residents';
import { test } from '../support/test';

const FINANCE_PATHS = /\/(account|levies|statements)$/;

async function captureFinanceScreens(page: Page, suffix: string) {
  await waitForText(page, 'Balance owing');
  await captureScreen(page, `finances/home${suffix}`);

  await pressTab(page, 'Finances');
  await waitForText(page, 'Special levy');
  await captureScreen(page, `finances/levies${suffix}`);

  await pressButton(page, /^Special levy/);
  await waitForText(page, 'Left to pay');
  await captureScreen(page, `finances/levy-sheet${suffix}`);

  await page.getByRole('dialog').getByRole('button', { name: 'How to pay' }).click();
  await waitForText(page, 'Bank details');
  await captureScreen(page, `finances/how-to-pay${suffix}`);

  await pressButton(page, 'Back');
  await pressTab(page, 'Statements');
  await waitForText(page, 'Issued');
  await captureScreen(page, `finances/statements${suffix}`);

  await page.getByRole('button', { name: ' statement, ' }).first().click();
  await waitForText(page, 'Transactions');
  await captureScreen(page, `finances/statement${suffix}`);
}

test('ordinary data', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice));
  await captureFinanceScreens(page, '');
});

test('extreme data', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  await insertStatement(backOffice, {
    propertyId: resident.propertyId,
    periodStart: '2025-12-15',
    periodEnd: '2026-03-14',
    closingBalance: '1234567.89',
    lines: [
      { date: '2026-01-02', description: 'Contribution to the ten-year maintenance reserve fund', amount: '1234000' },
    ],
  });
  await signInToHome(page, resident);
  await captureFinanceScreens(page, '-extreme');
});

test('paid up, then offline', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice, 'settled'));
  await waitForText(page, 'All paid up');
  await captureScreen(page, 'finances/home-paid-up');

  await injectFault(page, /./, 'no-connection');
  await page.reload();
  await waitForText(page, "You're offline");
  await captureScreen(page, 'finances/home-offline');

  await pressTab(page, 'Finances');
  await captureScreen(page, 'finances/levies-offline');
});

test('empty', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressTab(page, 'Finances');
  await waitForText(page, 'No levies yet');
  await captureScreen(page, 'finances/levies-empty');

  await pressTab(page, 'Statements');
  await waitForText(page, 'No statements yet');
  await captureScreen(page, 'finances/statements-empty');

  await pressButton(page, 'How to pay');
  await waitForText(page, 'No payment details yet');
  await captureScreen(page, 'finances/how-to-pay-empty');
});

for (const fault of ['hang', 'server-error', 'no-connection'] as const) {
  test(`nothing cached: ${fault}`, async ({ page, backOffice }) => {
    await injectFault(page, FINANCE_PATHS, fault);
    await signInToHome(page, await createResident(backOffice));
    await captureScreen(page, `finances/home-${fault}`);
    await pressTab(page, 'Finances');
    await captureScreen(page, `finances/uncached-${fault}`);
  });

  test(`statement not cached: ${fault}`, async ({ page, backOffice }) => {
    await injectFault(page, /^\/statements\/./, fault);
    await signInToHome(page, await createOrdinaryResident(backOffice));
    await pressTab(page, 'Finances');
    await pressTab(page, 'Statements');
    await page.getByRole('button', { name: ' statement, ' }).first().click();
    await captureScreen(page, `finances/statement-${fault}`);
  });
}
