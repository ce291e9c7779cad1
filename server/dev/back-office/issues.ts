import sharp from 'sharp';
import type { IssueCategory, IssueStatus } from '../../src/database/schema.generated';
import { queryId, type BackOffice } from './connection';

export interface IssueInput {
  propertyId: string;
  /** The reporter. */
  residentId: string;
  title?: string;
  description?: string;
  category?: IssueCategory;
  /** Absent for an issue in the resident's unit. */
  commonArea?: string;
  status?: IssueStatus;
  createdAt?: string;
}

export function insertIssue(backOffice: BackOffice, issue: IssueInput): Promise<string> {
  return queryId(
    backOffice,
    `INSERT INTO issues
       (property_id, reporter_id, location_type, common_area, category, title, description, status, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, coalesce($9, now()), coalesce($9, now())) RETURNING id`,
    [
      issue.propertyId,
      issue.residentId,
      issue.commonArea ? 'common' : 'unit',
      issue.commonArea,
      issue.category ?? 'plumbing',
      issue.title ?? 'Leak under the kitchen sink',
      issue.description ?? '',
      issue.status ?? 'submitted',
      issue.createdAt,
    ],
  );
}

/** `changedAt` defaults to the current time. */
export async function setIssueStatus(
  backOffice: BackOffice,
  issueId: string,
  status: string,
  changedAt?: string,
): Promise<void> {
  await queryId(
    backOffice,
    'UPDATE issues SET status = $2, updated_at = coalesce($3, updated_at) WHERE id = $1 RETURNING id',
    [issueId, status, changedAt],
  );
}

export function addStaffComment(backOffice: BackOffice, issueId: string, text: string, at?: string): Promise<string> {
  return queryId(
    backOffice,
    `INSERT INTO issue_events (issue_id, kind, text, at)
     VALUES ($1, 'comment', $2, coalesce($3, clock_timestamp())) RETURNING id`,
    [issueId, text, at],
  );
}

export async function insertIssuePhoto(backOffice: BackOffice, issueId: string, jpeg: Buffer): Promise<string> {
  const { width, height } = await sharp(jpeg).metadata();
  return queryId(
    backOffice,
    `WITH media AS (INSERT INTO media_objects (content_type, content) VALUES ('image/jpeg', $2) RETURNING object_key)
     INSERT INTO issue_photos (issue_id, object_key, width, height) SELECT $1, object_key, $3, $4 FROM media RETURNING id`,
    [issueId, jpeg, width, height],
  );
}
