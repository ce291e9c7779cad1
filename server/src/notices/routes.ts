import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { pageQuerySchema } from '../http/pagination';
import { requireRecord } from '../http/problems';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../http/schemas';
import { requireEstateOccupancy } from '../properties/access';
import { findCurrentNotice, insertNoticeRead, listNotices } from './queries';
import { noticePageSchema, noticeSchema, type Notice } from './schemas';

async function requireVisibleNotice(database: Database, session: Session, noticeId: string): Promise<Notice> {
  const notice = requireRecord(await findCurrentNotice(database, session.residentId, noticeId));
  requireEstateOccupancy(session, notice.estateId);
  return notice;
}

export const noticeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/estates/:id/notices',
    operationId: 'listNotices',
    summary: "Lists every pinned notice on the first page, then the estate's other notices, newest first.",
    params: idParamsSchema,
    query: pageQuerySchema,
    result: noticePageSchema,
    handle: ({ database, session, params, query }) => {
      const { estateId } = requireEstateOccupancy(session, params.id);
      return listNotices(database, { residentId: session.residentId, estateId }, query);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/notices/:id',
    operationId: 'getNotice',
    summary: 'Returns one notice that is posted and has not expired.',
    params: idParamsSchema,
    result: noticeSchema,
    handle: ({ database, session, params }) => requireVisibleNotice(database, session, params.id),
  }),

  defineRoute({
    method: 'post',
    path: '/notices/:id/read',
    operationId: 'markNoticeRead',
    summary: 'Records that the resident has opened the notice.',
    params: idParamsSchema,
    handle: async ({ database, session, params }) => {
      const notice = await requireVisibleNotice(database, session, params.id);
      await insertNoticeRead(database, session.residentId, notice.id);
    },
  }),
];
