import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Resident } from './schemas';

export function findCredentialsByEmail(
  database: Database,
  email: string,
): Promise<{ residentId: string; passwordHash: string } | undefined> {
  return database
    .selectFrom('residents')
    .innerJoin('resident_credentials', 'resident_id', 'residents.id')
    .select(['resident_id as residentId', 'password_hash as passwordHash'])
    .where(sql<boolean>`lower(normalize(btrim(email))) = lower(${email})`)
    .executeTakeFirst();
}

export function findResident(database: Database, residentId: string): Promise<Resident | undefined> {
  return database
    .selectFrom('residents')
    .select([
      'id',
      'full_name as fullName',
      'email',
      'phone',
      'created_at as createdAt',
      'deletion_requested_at as deletionRequestedAt',
    ])
    .where('id', '=', residentId)
    .executeTakeFirst();
}
