import type { Response } from 'express';
import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { requireRecord } from '../http/problems';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../http/schemas';
import { requireOccupancy, requireVisibleIssue } from '../properties/access';
import { insertComment, insertIssue, insertPhoto, updateIssueStatus, type IdempotentResult } from './mutations';
import { PHOTO_BODY_FORMAT } from './photoBodyFormat';
import { normalizePhoto } from './photoNormalization';
import { findIssueDetail, findIssueOwnership, findPhotoContent, listIssues } from './queries';
import {
  issueDetailSchema,
  issueEventSchema,
  issueListQuerySchema,
  issuePageSchema,
  issuePhotoSchema,
  newCommentSchema,
  newIssueSchema,
  newPhotoSchema,
  photoParamsSchema,
  type IssueDetail,
} from './schemas';

async function assertIssueVisible(database: Database, session: Session, issueId: string): Promise<void> {
  requireVisibleIssue(session, await findIssueOwnership(database, issueId));
}

async function getIssueDetail(database: Database, session: Session, issueId: string): Promise<IssueDetail> {
  return requireVisibleIssue(session, await findIssueDetail(database, issueId));
}

/** Sets 201 for a new record or 200 for a repeat, and returns the record. */
function applyIdempotentResult<Row>(response: Response, { record, isCreated }: IdempotentResult<Row>): Row {
  response.status(isCreated ? 201 : 200);
  return record;
}

export const issueRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/issues',
    operationId: 'listIssues',
    summary: "Lists the resident's own issues for the property, most recently updated first.",
    query: issueListQuerySchema,
    result: issuePageSchema,
    handle: ({ database, session, query }) => {
      requireOccupancy(session, query.propertyId);
      return listIssues(database, session.residentId, query);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/issues',
    operationId: 'createIssue',
    summary: 'Reports an issue.',
    body: newIssueSchema,
    result: issueDetailSchema,
    isIdempotentCreate: true,
    handle: async ({ database, session, body, response }) => {
      requireOccupancy(session, body.propertyId);
      const { id } = applyIdempotentResult(response, await insertIssue(database, session.residentId, body));
      return getIssueDetail(database, session, id);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/issues/:id',
    operationId: 'getIssue',
    summary: 'Returns one issue with its photos and its events, oldest first.',
    params: idParamsSchema,
    result: issueDetailSchema,
    handle: ({ database, session, params }) => getIssueDetail(database, session, params.id),
  }),

  defineRoute({
    method: 'post',
    path: '/issues/:id/comments',
    operationId: 'createIssueComment',
    summary: "Adds the resident's comment to the issue's timeline.",
    params: idParamsSchema,
    body: newCommentSchema,
    result: issueEventSchema,
    isIdempotentCreate: true,
    handle: async ({ database, session, params, body, response }) => {
      await assertIssueVisible(database, session, params.id);
      return applyIdempotentResult(response, await insertComment(database, params.id, body));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/issues/:id/photos',
    operationId: 'createIssuePhoto',
    summary: "Stores one of the issue's five photos: upright, within 1600 px and without metadata.",
    params: idParamsSchema,
    body: newPhotoSchema,
    bodyFormat: PHOTO_BODY_FORMAT,
    result: issuePhotoSchema,
    isIdempotentCreate: true,
    handle: async ({ database, session, params, body, response }) => {
      await assertIssueVisible(database, session, params.id);
      const photo = await normalizePhoto(body.photo);
      return applyIdempotentResult(response, await insertPhoto(database, params.id, body.clientId, photo));
    },
  }),

  defineRoute({
    method: 'get',
    path: '/issues/:id/photos/:photoId',
    operationId: 'getIssuePhoto',
    summary: 'Downloads one photo.',
    params: photoParamsSchema,
    responseContentType: 'image/jpeg',
    handle: async ({ database, session, params, response }) => {
      await assertIssueVisible(database, session, params.id);
      const { content } = requireRecord(await findPhotoContent(database, params.id, params.photoId));
      response.type('image/jpeg').send(content);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/issues/:id/withdraw',
    operationId: 'withdrawIssue',
    summary: 'Withdraws an issue that is still submitted. Any other status is 409.',
    params: idParamsSchema,
    result: issueDetailSchema,
    handle: async ({ database, session, params }) => {
      await assertIssueVisible(database, session, params.id);
      await updateIssueStatus(database, params.id, 'withdrawn');
      return getIssueDetail(database, session, params.id);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/issues/:id/reopen',
    operationId: 'reopenIssue',
    summary: 'Moves a resolved issue back to in progress, until its lastReopenDate. Otherwise 409.',
    params: idParamsSchema,
    result: issueDetailSchema,
    handle: async ({ database, session, params }) => {
      await assertIssueVisible(database, session, params.id);
      await updateIssueStatus(database, params.id, 'in_progress');
      return getIssueDetail(database, session, params.id);
    },
  }),
];
