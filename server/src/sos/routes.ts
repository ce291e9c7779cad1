import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { requireRecord } from '../http/problems';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../http/schemas';
import {
  cancelAlert,
  findAlert,
  findLatestAlert,
  raiseAlert,
  recordEarlyCancellation,
  setAlertLocation,
} from './queries';
import { latestSosAlertSchema, sosAlertSchema, sosLocationSchema, sosRequestSchema, type SosAlert } from './schemas';

/** Requires no occupancy: security responds to an alert until it closes, so its sender must be able to cancel it. */
async function requireAlert(database: Database, session: Session, id: string): Promise<SosAlert> {
  return requireRecord(await findAlert(database, session.residentId, id));
}

export const sosRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sos',
    operationId: 'raiseSosAlert',
    summary: "Alerts estate security. While the resident's alert is active, a new clientId raises that alert again.",
    body: sosRequestSchema,
    result: sosAlertSchema,
    isIdempotentCreate: true,
    isRateLimitExempt: true,
    handle: async ({ database, session, body, response }) => {
      const { alert, isCreated } = await raiseAlert(database, session, body);
      response.status(isCreated ? 201 : 200);
      return alert;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sos/latest',
    operationId: 'getLatestSosAlert',
    summary: "Returns the resident's most recent alert, also after its occupancy has ended, or null.",
    result: latestSosAlertSchema,
    handle: async ({ database, session }) => ({ alert: (await findLatestAlert(database, session.residentId)) ?? null }),
  }),
  defineRoute({
    method: 'post',
    path: '/sos/:id/cancel',
    operationId: 'cancelSosAlert',
    summary: "Cancels an active alert. `id` is the alert's id, or the clientId of its latest request.",
    params: idParamsSchema,
    result: sosAlertSchema,
    isRateLimitExempt: true,
    handle: async ({ database, session, params }) => {
      await recordEarlyCancellation(database, session.residentId, params.id);
      return cancelAlert(database, await requireAlert(database, session, params.id));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/sos/:id/location',
    operationId: 'setSosAlertLocation',
    summary: "Sets an active alert's location and leaves its status alone. `id` is as for cancellation.",
    params: idParamsSchema,
    body: sosLocationSchema,
    result: sosAlertSchema,
    isRateLimitExempt: true,
    handle: async ({ database, session, params, body }) =>
      setAlertLocation(database, await requireAlert(database, session, params.id), body),
  }),
];
