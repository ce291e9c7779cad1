import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createPage, parseCursor } from '../http/pagination';
import { timestampSortKeySchema, type Issue, type IssueDetail, type IssueListQuery, type IssuePage } from './schemas';

export interface IssueOwnership {
  id: string;
  propertyId: string;
  reporterId: string;
}

const ISSUE_COLUMNS = sql`
  id, client_id AS "clientId", reference_number AS "referenceNumber", property_id AS "propertyId",
  reporter_id AS "reporterId", location_type AS "locationType", common_area AS "commonArea", category, title,
  description, status, created_at AS "createdAt", updated_at AS "updatedAt",
  (SELECT count(*)::int FROM issue_photos WHERE issue_id = issues.id) AS "photoCount"`;

export const PHOTO_JSON = sql`json_build_object(
  'id', id, 'clientId', client_id, 'issueId', issue_id, 'objectKey', object_key, 'width', width, 'height', height)`;

export const EVENT_JSON = sql`json_build_object(
  'id', id, 'clientId', client_id, 'issueId', issue_id, 'kind', kind, 'status', status, 'text', text,
  'byStaff', by_staff, 'at', to_char(at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'))`;

// The predicate of issues_open_index.
const IS_OPEN = sql`status < 'resolved'`;
const STATE_FILTERS = { open: IS_OPEN, closed: sql`NOT ${IS_OPEN}`, all: sql`true` };

export async function listIssues(database: Database, reporterId: string, query: IssueListQuery): Promise<IssuePage> {
  const sortKey = parseCursor(query.cursor, timestampSortKeySchema);
  const isOwnIssue = sql`reporter_id = ${reporterId} AND property_id = ${query.propertyId}`;
  const [issues, counts] = await Promise.all([
    sql<Issue>`
      SELECT ${ISSUE_COLUMNS} FROM issues
      WHERE ${isOwnIssue} AND ${STATE_FILTERS[query.state ?? 'all']}
        AND ${sortKey ? sql`(updated_at, id) < (${sortKey[0]}, ${sortKey[1]})` : sql`true`}
      ORDER BY updated_at DESC, id DESC
      LIMIT ${query.limit + 1}
    `.execute(database),
    database
      .selectFrom('issues')
      .select([
        sql<number>`count(*) FILTER (WHERE ${STATE_FILTERS.open})::int`.as('openCount'),
        sql<number>`count(*) FILTER (WHERE ${STATE_FILTERS.closed})::int`.as('closedCount'),
      ])
      .where(isOwnIssue.$castTo<boolean>())
      .executeTakeFirstOrThrow(),
  ]);
  return { ...createPage(issues.rows, query.limit, ({ updatedAt, id }) => [updatedAt, id]), ...counts };
}

export async function findIssueDetail(database: Database, issueId: string): Promise<IssueDetail | undefined> {
  const { rows } = await sql<IssueDetail>`
    SELECT ${ISSUE_COLUMNS}, get_last_reopen_date(issues) AS "lastReopenDate",
      (SELECT coalesce(json_agg(${PHOTO_JSON} ORDER BY sequence_number), '[]')
        FROM issue_photos WHERE issue_id = issues.id) AS photos,
      (SELECT coalesce(json_agg(${EVENT_JSON} ORDER BY at, sequence_number), '[]')
        FROM issue_events WHERE issue_id = issues.id) AS events
    FROM issues WHERE id = ${issueId}
  `.execute(database);
  return rows[0];
}

export function findIssueOwnership(database: Database, issueId: string): Promise<IssueOwnership | undefined> {
  return database
    .selectFrom('issues')
    .select(['id', 'property_id as propertyId', 'reporter_id as reporterId'])
    .where('id', '=', issueId)
    .executeTakeFirst();
}

export function findPhotoContent(
  database: Database,
  issueId: string,
  photoId: string,
): Promise<{ content: Buffer } | undefined> {
  return database
    .selectFrom('issue_photos')
    .innerJoin('media_objects', 'media_objects.object_key', 'issue_photos.object_key')
    .select('content')
    .where('id', '=', photoId)
    .where('issue_id', '=', issueId)
    .executeTakeFirst();
}
