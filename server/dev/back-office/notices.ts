import { queryId, type BackOffice } from './connection';

export interface NoticeInput {
  estateId: string;
  title: string;
  bodyMarkdown?: string;
  pinned?: boolean;
  /** Defaults to now. A future time schedules the notice. */
  postedAt?: string | Date;
  expiresAt?: string | Date;
}

export function insertNotice(backOffice: BackOffice, notice: NoticeInput): Promise<string> {
  return queryId(
    backOffice,
    `INSERT INTO notices (estate_id, title, body_markdown, pinned, posted_at, expires_at)
     VALUES ($1, $2, $3, $4, coalesce($5, now()), $6) RETURNING id`,
    [
      notice.estateId,
      notice.title,
      notice.bodyMarkdown ?? '',
      notice.pinned ?? false,
      notice.postedAt,
      notice.expiresAt,
    ],
  );
}

export async function pinNotice(backOffice: BackOffice, noticeId: string): Promise<void> {
  await backOffice.query('UPDATE notices SET pinned = true WHERE id = $1', [noticeId]);
}

export async function deleteNotice(backOffice: BackOffice, noticeId: string): Promise<void> {
  await backOffice.query('DELETE FROM notices WHERE id = $1', [noticeId]);
}

export function findEstateId(backOffice: BackOffice, estateName: string): Promise<string> {
  return queryId(backOffice, 'SELECT id FROM estates WHERE lower(name) = lower($1)', [estateName]);
}

/** Returns the latest notice with this title. */
export function findNoticeId(backOffice: BackOffice, title: string): Promise<string> {
  return queryId(backOffice, 'SELECT id FROM notices WHERE lower(title) = lower($1) ORDER BY posted_at DESC', [title]);
}
