import { test as base, expect } from '@playwright/test';
import { connectBackOffice, type BackOfficePool } from '../../server/dev/back-office/connection';
import { connectDatabaseOwner } from '../../server/tests/support/databaseOwner';

// Chromium logs every 4xx response and dropped connection, which the tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

export const test = base.extend<{ consoleCheck: void }, { backOffice: BackOfficePool; databaseOwner: BackOfficePool }>({
  backOffice: [
    async ({}, use) => {
      const pool = connectBackOffice(process.env.TEST_DATABASE_URL as string);
      await use(pool);
      await pool.end();
    },
    { scope: 'worker' },
  ],
  databaseOwner: [
    async ({}, use) => {
      const pool = connectDatabaseOwner(process.env.TEST_DATABASE_URL as string);
      await use(pool);
      await pool.end();
    },
    { scope: 'worker' },
  ],
  /** Fails any test during which the page logs an error or throws. */
  consoleCheck: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
      });
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
