import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import type { Request } from 'express';
import type { Context } from '../context';
import { ProblemError } from '../http/problems';
import { findCredentialsByEmail } from './queries';
import { limitPasswordFailures } from './rateLimits';
import type { Credentials } from './schemas';

/** Equals the cost in set_resident_password. */
export const BCRYPT_COST = 10;

// Compared when the email is unknown, so that the response takes as long as for a wrong password.
const UNMATCHABLE_PASSWORD_HASH = bcrypt.hashSync(randomUUID(), BCRYPT_COST);

/** Returns the resident's id, or throws invalid_credentials or rate_limited. */
export function verifyCredentials(
  { database, rateLimiters }: Pick<Context, 'database' | 'rateLimiters'>,
  { email, password }: Credentials,
  request: Request,
): Promise<string> {
  return limitPasswordFailures(rateLimiters, { email, address: request.ip ?? '' }, async () => {
    const stored = await findCredentialsByEmail(database, email);
    const isMatch = await bcrypt.compare(password, stored?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH);
    if (!stored || !isMatch) throw new ProblemError('invalid_credentials');
    return stored.residentId;
  });
}
