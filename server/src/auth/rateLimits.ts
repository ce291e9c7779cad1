import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from '../http/problems';
import { computeSha256 } from './tokens';

/** A phone asks at launch, on foreground and on reconnection, and only while it holds a signed-out resident's data. */
export const ACCOUNT_STATUS_REQUESTS_PER_MINUTE = 1000;

export interface RateLimiters {
  passwordFailuresByAccount: RateLimiterPostgres;
  passwordFailuresByAddress: RateLimiterPostgres;
  accountStatusByAddress: RateLimiterPostgres;
  writesByResident: RateLimiterPostgres;
}

export function createRateLimiters(pool: Pool): RateLimiters {
  const store = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  return {
    passwordFailuresByAccount: new RateLimiterPostgres({ ...store, keyPrefix: 'account', points: 10, duration: 900 }),
    // A whole estate may share one address behind its Wi-Fi.
    passwordFailuresByAddress: new RateLimiterPostgres({ ...store, keyPrefix: 'address', points: 1000, duration: 900 }),
    accountStatusByAddress: new RateLimiterPostgres({
      ...store,
      keyPrefix: 'status',
      points: ACCOUNT_STATUS_REQUESTS_PER_MINUTE,
      duration: 60,
    }),
    writesByResident: new RateLimiterPostgres({ ...store, keyPrefix: 'write', points: 300, duration: 60 }),
  };
}

function createKey(subject: string): string {
  return computeSha256(subject).toString('base64url');
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ProblemError('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)) });
  }
}

export function consumeWriteAllowance(limiters: RateLimiters, residentId: string): Promise<void> {
  return consumePoint(limiters.writesByResident, createKey(residentId));
}

export function consumeAccountStatusAllowance(limiters: RateLimiters, address: string): Promise<void> {
  return consumePoint(limiters.accountStatusByAddress, createKey(address));
}

/** Counts an attempt before `verifyPassword` runs, so that concurrent guesses count too, and refunds it on success. */
export async function limitPasswordFailures<Result>(
  limiters: RateLimiters,
  { email, address }: { email: string; address: string },
  verifyPassword: () => Promise<Result>,
): Promise<Result> {
  const accountKey = createKey(email.toLowerCase());
  const addressKey = createKey(address);
  await consumePoint(limiters.passwordFailuresByAccount, accountKey);
  await consumePoint(limiters.passwordFailuresByAddress, addressKey);

  const result = await verifyPassword();

  await limiters.passwordFailuresByAccount.delete(accountKey);
  await limiters.passwordFailuresByAddress.reward(addressKey);
  return result;
}
