import { requireRecord } from '../http/problems';
import { definePublicRoute, defineRoute, type Route } from '../http/route';
import { verifyCredentials } from './credentials';
import { changePassword } from './passwordChange';
import { findResident } from './queries';
import { consumeAccountStatusAllowance } from './rateLimits';
import {
  accountStatusBodySchema,
  accountStatusSchema,
  credentialsSchema,
  passwordChangeSchema,
  refreshTokenBodySchema,
  residentSchema,
  tokenPairSchema,
} from './schemas';
import { createSession, deleteSession, refreshSession } from './sessions';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Starts a session with the credentials that the estate issued.',
    body: credentialsSchema,
    result: tokenPairSchema,
    handle: async ({ database, rateLimiters, body, request }) => {
      const residentId = await verifyCredentials({ database, rateLimiters }, body, request);
      return createSession(database, residentId);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchanges a refresh token for a new token pair.',
    body: refreshTokenBodySchema,
    result: tokenPairSchema,
    handle: ({ database, body }) => refreshSession(database, body.refreshToken),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'Ends the session. An unknown token also answers 204.',
    body: refreshTokenBodySchema,
    handle: ({ database, body }) => deleteSession(database, body.refreshToken),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/account-status',
    operationId: 'getAccountStatus',
    summary: "Tells a phone whose session has ended whether to remove that resident's data.",
    body: accountStatusBodySchema,
    result: accountStatusSchema,
    handle: async ({ database, rateLimiters, body, request }) => {
      await consumeAccountStatusAllowance(rateLimiters, request.ip ?? '');
      return { isDeleted: !(await findResident(database, body.residentId)) };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getResident',
    summary: 'Returns the signed-in resident.',
    result: residentSchema,
    handle: async ({ database, session }) => requireRecord(await findResident(database, session.residentId)),
  }),

  defineRoute({
    method: 'post',
    path: '/me/password',
    operationId: 'changePassword',
    summary: "Replaces the password and ends the resident's other sessions.",
    body: passwordChangeSchema,
    handle: ({ database, rateLimiters, session, body, request }) =>
      changePassword({ database, rateLimiters, session }, body, request),
  }),
];
