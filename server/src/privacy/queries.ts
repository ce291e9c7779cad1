import { sql } from 'kysely';
import { runResidentTransaction, type Database } from '../database/connection';
import { ProblemError } from '../http/problems';
import type { DeletionRequest } from './schemas';

export async function findLatestDeletionRequest(
  database: Database,
  residentId: string,
): Promise<DeletionRequest | null> {
  const deletionRequest = await database
    .selectFrom('deletion_requests')
    .select([
      'reference',
      'status',
      'requested_at as requestedAt',
      'due_date as dueDate',
      'closed_at as closedAt',
      'decline_reason as declineReason',
    ])
    .where('resident_id', '=', residentId)
    .orderBy('reference', 'desc')
    .limit(1)
    .executeTakeFirst();
  return deletionRequest ?? null;
}

/** Returns the resident's pending request. The open_deletion_request trigger inserts it if there was none. */
export function requestDeletion(
  database: Database,
  residentId: string,
): Promise<{ deletionRequest: DeletionRequest; isNew: boolean }> {
  return runResidentTransaction(database, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('residents')
      .set({ deletion_requested_at: sql`now()` })
      .where('id', '=', residentId)
      .where('deletion_requested_at', 'is', null)
      .executeTakeFirstOrThrow();
    const deletionRequest = await findLatestDeletionRequest(transaction, residentId);
    // Staff deleted the resident after this request was authenticated.
    if (!deletionRequest) throw new ProblemError('account_deleted');
    return { deletionRequest, isNew: numUpdatedRows > 0 };
  });
}

/** Returns the latest request. The close_deletion_request trigger cancels it if it was pending. */
export function cancelDeletionRequest(database: Database, residentId: string): Promise<DeletionRequest | null> {
  return runResidentTransaction(database, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('residents')
      .set({ deletion_requested_at: null })
      .where('id', '=', residentId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new ProblemError('account_deleted');
    return findLatestDeletionRequest(transaction, residentId);
  });
}
