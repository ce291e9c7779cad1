import { promisify } from 'node:util';
import express from 'express';
import { verifyCredentials } from '../auth/credentials';
import { credentialsSchema } from '../auth/schemas';
import { convertToProblem } from '../http/errorHandler';
import { PROBLEM_TYPES, type ProblemCode } from '../http/problems';
import { MAX_TEXT_BODY_BYTES, type BodyFormat } from '../http/requestBody';
import { definePublicRoute, type Route } from '../http/route';
import { parseInput } from '../http/validation';
import { renderFormPage, renderReceiptPage } from './pageTemplates';
import { requestDeletion } from './queries';
import { deleteAccountFormSchema } from './schemas';

const FORM_BODY_FORMAT: BodyFormat = {
  contentType: 'application/x-www-form-urlencoded',
  maxBytes: MAX_TEXT_BODY_BYTES,
  parse: promisify(express.urlencoded({ limit: MAX_TEXT_BODY_BYTES })),
};

const ERROR_MESSAGES: Partial<Record<ProblemCode, string>> = {
  validation_failed: 'Enter the email and password that you use for Gatehouse.',
  invalid_credentials: 'Invalid credentials. Check your email and password.',
  rate_limited: 'Too many attempts. Try again in 15 minutes.',
};
const FALLBACK_ERROR_MESSAGE = "We couldn't record your request. Try again in a few minutes.";

// A YYYY-MM-DD date parses as midnight UTC, so formatting it in UTC keeps the day.
const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const deleteAccountPageRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/delete-account',
    operationId: 'getDeleteAccountPage',
    summary: 'Serves the page on which a resident without the app requests deletion.',
    responseContentType: 'text/html',
    handle: async ({ response }) => {
      response.send(renderFormPage({}));
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/delete-account',
    operationId: 'submitDeleteAccountPage',
    summary: "Records a deletion request, with sign-in's checks and rate limit. It starts no session.",
    body: deleteAccountFormSchema,
    bodyFormat: FORM_BODY_FORMAT,
    responseContentType: 'text/html',
    handle: async ({ database, rateLimiters, logger, body, request, response }) => {
      try {
        const credentials = parseInput(credentialsSchema, body);
        const residentId = await verifyCredentials({ database, rateLimiters }, credentials, request);
        const { reference, dueDate } = (await requestDeletion(database, residentId)).deletionRequest;
        response.send(renderReceiptPage({ reference, dueDate: dateFormat.format(Date.parse(dueDate)) }));
      } catch (error) {
        const { code, details } = convertToProblem(error);
        const { status } = PROBLEM_TYPES[code];
        if (status >= 500) logger.error({ error }, 'request failed');
        if (details.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds);
        const errorMessage = ERROR_MESSAGES[code] ?? FALLBACK_ERROR_MESSAGE;
        response.status(status).send(renderFormPage({ email: body.email, errorMessage }));
      }
    },
  }),
];
