import { randomInt } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createPool, type PoolOptions } from '../../src/database/connection';
import { createPreparingPool } from '../../src/database/preparedStatements';
import { createLogger } from '../../src/logger';
import { databaseOwner, databaseUrl } from '../support/testServer';
import { waitUntil } from './deployment';

function openPool(options?: PoolOptions) {
  const pool = createPool(databaseUrl, createLogger('silent'), options);
  onTestFinished(() => pool.end());
  return pool;
}

it('frees the locks of a transaction that a frozen instance leaves open', async () => {
  const lockId = randomInt(2 ** 31);
  const frozenClient = await openPool({ statementTimeoutMs: 2_000 }).connect();
  onTestFinished(() => frozenClient.release(true));

  await frozenClient.query(`BEGIN; SELECT pg_advisory_xact_lock(${lockId})`);

  const tryLock = async () =>
    (await databaseOwner.query('SELECT pg_try_advisory_xact_lock($1) AS "isLocked"', [lockId])).rows[0].isLocked;
  expect(await waitUntil(tryLock)).toBe(true);
});

it('closes a connection that Kysely discards after a failed rollback', async () => {
  const pool = openPool();
  const client = await createPreparingPool(pool).connect();

  client.release(true);

  expect(pool.totalCount).toBe(0);
});
