import { runResidentTransaction, type Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ProblemError } from '../http/problems';
import type { NormalizedPhoto } from './photoNormalization';
import { EVENT_JSON, PHOTO_JSON } from './queries';
import type { IssueEvent, IssuePhoto, NewComment, NewIssue } from './schemas';

export interface IdempotentResult<Row> {
  record: Row;
  /** False if a row with the same clientId already existed. */
  isCreated: boolean;
}

export function insertIssue(
  database: Database,
  reporterId: string,
  issue: NewIssue,
): Promise<IdempotentResult<{ id: string }>> {
  return runResidentTransaction(database, async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('issues')
      .values({
        client_id: issue.clientId,
        property_id: issue.propertyId,
        reporter_id: reporterId,
        location_type: issue.locationType,
        common_area: issue.commonArea || null,
        category: issue.category,
        title: issue.title,
        description: issue.description ?? '',
      })
      .onConflict((conflict) => conflict.columns(['reporter_id', 'client_id']).doNothing())
      .executeTakeFirstOrThrow();
    const record = await transaction
      .selectFrom('issues')
      .select('id')
      .where('reporter_id', '=', reporterId)
      .where('client_id', '=', issue.clientId)
      .executeTakeFirstOrThrow();
    return { record, isCreated: numInsertedOrUpdatedRows === 1n };
  });
}

export function insertComment(
  database: Database,
  issueId: string,
  { clientId, text }: NewComment,
): Promise<IdempotentResult<IssueEvent>> {
  return runResidentTransaction(database, async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('issue_events')
      .values({ issue_id: issueId, client_id: clientId, kind: 'comment', text, by_staff: false })
      .onConflict((conflict) => conflict.columns(['issue_id', 'client_id']).doNothing())
      .executeTakeFirstOrThrow();
    const { record } = await transaction
      .selectFrom('issue_events')
      .select(EVENT_JSON.$castTo<IssueEvent>().as('record'))
      .where('issue_id', '=', issueId)
      .where('client_id', '=', clientId)
      .executeTakeFirstOrThrow();
    return { record, isCreated: numInsertedOrUpdatedRows === 1n };
  });
}

export function insertPhoto(
  database: Database,
  issueId: string,
  clientId: string,
  { content, width, height }: NormalizedPhoto,
): Promise<IdempotentResult<IssuePhoto>> {
  const photoRecord = PHOTO_JSON.$castTo<IssuePhoto>().as('record');
  return runResidentTransaction(database, async (transaction) => {
    // With the issue locked, a concurrent repeat finds the first upload's row instead of counting against the limit.
    await transaction.selectFrom('issues').select('id').where('id', '=', issueId).forNoKeyUpdate().execute();
    const existing = await transaction
      .selectFrom('issue_photos')
      .select(photoRecord)
      .where('issue_id', '=', issueId)
      .where('client_id', '=', clientId)
      .executeTakeFirst();
    if (existing) return { record: existing.record, isCreated: false };

    const { object_key } = await transaction
      .insertInto('media_objects')
      .values({ content_type: 'image/jpeg', content })
      .returning('object_key')
      .executeTakeFirstOrThrow();
    const { record } = await transaction
      .insertInto('issue_photos')
      .values({ issue_id: issueId, client_id: clientId, object_key, width, height })
      .returning(photoRecord)
      .executeTakeFirstOrThrow();
    return { record, isCreated: true };
  }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'issue_photos_count_check') ? new ProblemError('photo_limit_reached') : error;
  });
}

/** Throws issue_status_conflict unless the database allows the resident this move from the current status. */
export async function updateIssueStatus(
  database: Database,
  issueId: string,
  status: 'withdrawn' | 'in_progress',
): Promise<void> {
  const { numUpdatedRows } = await runResidentTransaction(database, (transaction) =>
    transaction
      .updateTable('issues')
      .set({ status })
      .where('id', '=', issueId)
      .where('status', '<>', status)
      .executeTakeFirstOrThrow(),
  ).catch((error: unknown) => {
    throw isConstraintViolation(error, 'issues_status_move_check') ? new ProblemError('issue_status_conflict') : error;
  });
  if (numUpdatedRows === 0n) throw new ProblemError('issue_status_conflict');
}
