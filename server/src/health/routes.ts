import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Reports whether the server can reach its database. Also answers HEAD.',
    result: z.object({ status: z.literal('ok') }),
    handle: async ({ database }) => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
  }),
];
