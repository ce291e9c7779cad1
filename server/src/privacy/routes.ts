import { defineRoute, type Route } from '../http/route';
import { sendExportArchive } from './exportArchive';
import { deleteAccountPageRoutes } from './pageRoutes';
import { cancelDeletionRequest, findLatestDeletionRequest, requestDeletion } from './queries';
import { deletionRequestSchema, latestDeletionRequestSchema } from './schemas';

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/me/deletion-request',
    operationId: 'requestDeletion',
    summary: 'Records a deletion request, or returns the one that is already pending.',
    result: deletionRequestSchema,
    isIdempotentCreate: true,
    handle: async ({ database, session, response }) => {
      const { deletionRequest, isNew } = await requestDeletion(database, session.residentId);
      response.status(isNew ? 201 : 200);
      return deletionRequest;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/me/deletion-request',
    operationId: 'getDeletionRequest',
    summary: "Returns the resident's latest deletion request, or null if they have made none.",
    result: latestDeletionRequestSchema,
    handle: ({ database, session }) => findLatestDeletionRequest(database, session.residentId),
  }),

  defineRoute({
    method: 'delete',
    path: '/me/deletion-request',
    operationId: 'cancelDeletionRequest',
    summary: 'Cancels the pending deletion request, if there is one, and returns the latest request.',
    result: latestDeletionRequestSchema,
    handle: ({ database, session }) => cancelDeletionRequest(database, session.residentId),
  }),

  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportResidentData',
    summary: "Streams a ZIP of the resident's records and photos.",
    responseContentType: 'application/zip',
    handle: ({ database, session, response }) => sendExportArchive(database, session.residentId, response),
  }),

  ...deleteAccountPageRoutes,
];
