import type { Request } from 'express';
import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Sessions } from '../database/schema.generated';
import { ProblemError } from '../http/problems';
import { SESSION_OCCUPANCIES_SQL, type Occupancy } from '../properties/access';
import type { TokenPair } from './schemas';
import { computeSha256, createTokenPair } from './tokens';

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

export interface Session {
  id: string;
  residentId: string;
  occupancies: Occupancy[];
}

type TokenColumns = Pick<Insertable<Sessions>, 'access_token_hash' | 'refresh_token_hash'> &
  Record<'access_expires_at' | 'expires_at', RawBuilder<string>>;

function createTokenColumns({ accessToken, refreshToken }: TokenPair): TokenColumns {
  return {
    access_token_hash: computeSha256(accessToken),
    access_expires_at: sql`now() + interval '15 minutes'`,
    refresh_token_hash: computeSha256(refreshToken),
    expires_at: sql`now() + interval '90 days'`,
  };
}

/** A session also accepts the refresh token last presented, in case the response that replaced it was lost. */
function matchRefreshToken(tokenHash: Buffer): RawBuilder<boolean> {
  return sql`(refresh_token_hash = ${tokenHash} OR previous_refresh_token_hash = ${tokenHash})`;
}

export async function createSession(database: Database, residentId: string): Promise<TokenPair> {
  const tokens = createTokenPair();
  await database
    .insertInto('sessions')
    .values({ resident_id: residentId, ...createTokenColumns(tokens) })
    .execute();
  return tokens;
}

export async function refreshSession(database: Database, refreshToken: string): Promise<TokenPair> {
  const tokenHash = computeSha256(refreshToken);
  const tokens = createTokenPair();
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set({ previous_refresh_token_hash: tokenHash, ...createTokenColumns(tokens) })
    .where(matchRefreshToken(tokenHash))
    .where(sql<boolean>`expires_at > now() AND resident_id IS NOT NULL`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return tokens;

  const session = await database
    .selectFrom('sessions')
    .select('resident_id')
    .where(matchRefreshToken(tokenHash))
    .executeTakeFirst();
  throw new ProblemError(session?.resident_id === null ? 'account_deleted' : 'invalid_token');
}

export async function deleteSession(database: Database, refreshToken: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where(matchRefreshToken(computeSha256(refreshToken)))
    .execute();
}

type SessionRow = Omit<Session, 'residentId'> & { residentId: string | null; isCurrent: boolean };

// Plain text, because it runs on every request and the query builder would compile it each time.
const FIND_SESSION_SQL = `
  SELECT id, resident_id AS "residentId", access_expires_at > now() AND expires_at > now() AS "isCurrent",
    ${SESSION_OCCUPANCIES_SQL} AS occupancies
  FROM sessions WHERE access_token_hash = $1`;

/** Resolves the request's access token to its resident and their active occupancies, in one query. */
export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const accessToken = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) throw new ProblemError('invalid_token');

  const query = CompiledQuery.raw(FIND_SESSION_SQL, [computeSha256(accessToken)]);
  const [session] = (await database.executeQuery<SessionRow>(query)).rows;

  if (!session) throw new ProblemError('invalid_token');
  if (session.residentId === null) throw new ProblemError('account_deleted');
  if (!session.isCurrent) throw new ProblemError('invalid_token');
  return { id: session.id, residentId: session.residentId, occupancies: session.occupancies };
}
