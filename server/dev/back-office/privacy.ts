import { queryId, type BackOffice } from './connection';

export interface PendingDeletionRequest {
  reference: number;
  dueDate: string;
  residentId: string;
  fullName: string;
  email: string;
  activeProperties: string[];
}

export async function listPendingDeletionRequests(backOffice: BackOffice): Promise<PendingDeletionRequest[]> {
  const { rows } = await backOffice.query<PendingDeletionRequest>(
    `SELECT reference, due_date::text AS "dueDate", resident_id AS "residentId", full_name AS "fullName", email,
       active_properties AS "activeProperties"
     FROM pending_deletion_requests ORDER BY due_date, reference`,
  );
  return rows;
}

/** Records a request that the resident made at the office. */
export async function recordDeletionRequest(backOffice: BackOffice, residentId: string): Promise<void> {
  await backOffice.query(
    'UPDATE residents SET deletion_requested_at = now() WHERE id = $1 AND deletion_requested_at IS NULL',
    [residentId],
  );
}

/** Throws unless the resident has a pending request. */
export async function declineDeletion(backOffice: BackOffice, residentId: string, reason: string): Promise<void> {
  await backOffice.query(
    'SELECT decline_deletion_request((SELECT reference FROM pending_deletion_requests WHERE resident_id = $1), $2)',
    [residentId, reason],
  );
}

/** Throws unless the resident has a pending request, so that a cancelled one is never completed. */
export async function completeDeletion(backOffice: BackOffice, residentId: string): Promise<void> {
  await queryId(backOffice, 'DELETE FROM residents WHERE id = $1 AND deletion_requested_at IS NOT NULL RETURNING id', [
    residentId,
  ]);
}
