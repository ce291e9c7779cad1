import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { createPage, parseCursor, type PageQuery } from '../http/pagination';
import { requireRecord } from '../http/problems';
import { MAX_COUNTED_NOTICES, noticeSortKeySchema, type Notice, type NoticePage } from './schemas';

/** True for a row of `notices` that is posted and has not expired. */
export const IS_CURRENT_NOTICE = sql<boolean>`(posted_at <= now() AND (expires_at IS NULL OR expires_at > now()))`;

interface NoticeReader {
  residentId: string;
  estateId: string;
}

function matchReadNotice(residentId: string): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM notice_reads WHERE notice_id = notices.id AND resident_id = ${residentId})`;
}

function selectCurrentNotices(residentId: string): RawBuilder<Notice> {
  return sql`
    SELECT id, estate_id AS "estateId", title, body_markdown AS "bodyMarkdown", pinned, posted_at AS "postedAt",
      expires_at AS "expiresAt", ${matchReadNotice(residentId)} AS "isRead"
    FROM notices WHERE ${IS_CURRENT_NOTICE}`;
}

/** Counts within the first MAX_COUNTED_NOTICES of the list, so that the cost does not grow with the estate's history. */
async function countUnreadNotices(database: Database, { residentId, estateId }: NoticeReader): Promise<number> {
  const { rows } = await sql<{ unreadCount: number }>`
    SELECT count(*)::integer AS "unreadCount"
    FROM (
      SELECT id FROM notices WHERE estate_id = ${estateId} AND ${IS_CURRENT_NOTICE}
      ORDER BY pinned DESC, posted_at DESC, id DESC
      LIMIT ${sql.lit(MAX_COUNTED_NOTICES)}
    ) AS notices
    WHERE NOT ${matchReadNotice(residentId)}
  `.execute(database);
  return requireRecord(rows[0]).unreadCount;
}

/** The first page holds every pinned notice in addition to `limit` others. */
export async function listNotices(
  database: Database,
  reader: NoticeReader,
  { cursor, limit }: PageQuery,
): Promise<NoticePage> {
  const sortKey = parseCursor(cursor, noticeSortKeySchema);
  const estateNotices = sql`${selectCurrentNotices(reader.residentId)} AND estate_id = ${reader.estateId}`;
  const pageQuery = sql<Notice>`
    ${estateNotices} AND pinned AND ${sql.lit(!sortKey)}
    UNION ALL (
      ${estateNotices} AND NOT pinned
        AND ${sortKey ? sql`(posted_at, id) < (${sortKey[0]}, ${sortKey[1]})` : sql`true`}
      ORDER BY posted_at DESC, id DESC
      LIMIT ${limit + 1}
    )
    ORDER BY pinned DESC, "postedAt" DESC, id DESC`;
  const [{ rows }, unreadCount] = await Promise.all([
    pageQuery.execute(database),
    countUnreadNotices(database, reader),
  ]);

  const pinnedCount = rows.filter(({ pinned }) => pinned).length;
  return { ...createPage(rows, pinnedCount + limit, ({ postedAt, id }) => [postedAt, id]), unreadCount };
}

export async function findCurrentNotice(
  database: Database,
  residentId: string,
  noticeId: string,
): Promise<Notice | undefined> {
  const { rows } = await sql<Notice>`${selectCurrentNotices(residentId)} AND id = ${noticeId}`.execute(database);
  return rows[0];
}

/** Does nothing if the resident has already read the notice, or if it has just been deleted. */
export async function insertNoticeRead(database: Database, residentId: string, noticeId: string): Promise<void> {
  await sql`
    INSERT INTO notice_reads (notice_id, resident_id)
    SELECT id, ${residentId} FROM notices WHERE id = ${noticeId} FOR KEY SHARE
    ON CONFLICT DO NOTHING
  `.execute(database);
}
