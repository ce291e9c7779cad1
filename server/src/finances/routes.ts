import { createPageSchema } from '../http/pagination';
import { defineRoute, type Route } from '../http/route';
import { createListSchema, idParamsSchema } from '../http/schemas';
import { requireOccupancy, requireVisibleStatement } from '../properties/access';
import { getAccount, listLevies } from './levyQueries';
import {
  accountSchema,
  levySchema,
  propertyPageQuerySchema,
  statementDetailSchema,
  statementLineSchema,
  statementSchema,
} from './schemas';
import { findStatementDetail, findStatementPdf, listStatements } from './statementQueries';

export const financeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/properties/:id/account',
    operationId: 'getAccount',
    summary: "Returns the property's balance and levy totals.",
    params: idParamsSchema,
    result: accountSchema,
    handle: ({ database, session, params }) => getAccount(database, requireOccupancy(session, params.id)),
  }),

  defineRoute({
    method: 'get',
    path: '/levies',
    operationId: 'listLevies',
    summary: 'Lists every unpaid levy on the first page, then paid levies, newest first.',
    query: propertyPageQuerySchema,
    result: createPageSchema(levySchema).meta({ id: 'LevyPage' }),
    handle: ({ database, session, query }) => listLevies(database, requireOccupancy(session, query.propertyId), query),
  }),

  defineRoute({
    method: 'get',
    path: '/statements',
    operationId: 'listStatements',
    summary: "Lists the property's statements, newest first.",
    query: propertyPageQuerySchema,
    result: createPageSchema(statementSchema).meta({ id: 'StatementPage' }),
    handle: ({ database, session, query }) =>
      listStatements(database, requireOccupancy(session, query.propertyId), query),
  }),

  defineRoute({
    method: 'get',
    path: '/statements/:id',
    operationId: 'getStatement',
    summary: 'Returns one statement with its totals and lines.',
    params: idParamsSchema,
    result: statementDetailSchema,
    handle: async ({ database, session, params }) =>
      requireVisibleStatement(session, await findStatementDetail(database, params.id)),
  }),

  defineRoute({
    method: 'get',
    path: '/statements/:id/lines',
    operationId: 'listStatementLines',
    summary: "Lists the statement's lines in date order, each with the running balance.",
    params: idParamsSchema,
    result: createListSchema(statementLineSchema),
    handle: async ({ database, session, params }) => ({
      items: requireVisibleStatement(session, await findStatementDetail(database, params.id)).lines,
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/statements/:id/pdf',
    operationId: 'getStatementPdf',
    summary: "Downloads the statement's PDF.",
    params: idParamsSchema,
    responseContentType: 'application/pdf',
    handle: async ({ database, session, params, response }) => {
      const { periodEnd, content } = requireVisibleStatement(session, await findStatementPdf(database, params.id));
      response.attachment(`statement-${periodEnd}.pdf`).send(content);
    },
  }),
];
