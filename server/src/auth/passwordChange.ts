import bcrypt from 'bcrypt';
import type { Request } from 'express';
import type { Context } from '../context';
import { ProblemError, requireRecord } from '../http/problems';
import { BCRYPT_COST } from './credentials';
import { findCredentialsByEmail, findResident } from './queries';
import { limitPasswordFailures } from './rateLimits';
import type { PasswordChange } from './schemas';
import type { Session } from './sessions';

/** A field error rather than a 401, which would tell the client that its token is invalid. */
function createIncorrectPasswordError(): ProblemError {
  return new ProblemError('validation_failed', { errors: [{ field: 'currentPassword', code: 'incorrect' }] });
}

/** Replaces the password and ends the resident's other sessions. A wrong guess counts toward sign-in's rate limit. */
export async function changePassword(
  { database, rateLimiters, session }: Pick<Context, 'database' | 'rateLimiters'> & { session: Session },
  { currentPassword, newPassword }: PasswordChange,
  request: Request,
): Promise<void> {
  const email = requireRecord(await findResident(database, session.residentId))
    .email.trim()
    .normalize();
  const currentHash = await limitPasswordFailures(rateLimiters, { email, address: request.ip ?? '' }, async () => {
    const { passwordHash } = requireRecord(await findCredentialsByEmail(database, email));
    if (!(await bcrypt.compare(currentPassword, passwordHash))) throw createIncorrectPasswordError();
    return passwordHash;
  });
  const newHash = await bcrypt.hash(newPassword, BCRYPT_COST);

  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('resident_credentials')
      .set({ password_hash: newHash })
      .where('resident_id', '=', session.residentId)
      // Staff may have reset the password since it was compared.
      .where('password_hash', '=', currentHash)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw createIncorrectPasswordError();
    await transaction
      .deleteFrom('sessions')
      .where('resident_id', '=', session.residentId)
      .where('id', '<>', session.id)
      .execute();
  });
}
