import { defineRoute, type Route } from '../http/route';
import { saveDevice } from './queries';
import { deviceSchema } from './schemas';

export const deviceRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/devices',
    operationId: 'saveDevice',
    summary: "Registers the phone's push token and notification preferences until the session ends.",
    body: deviceSchema,
    handle: ({ database, session, body }) => saveDevice(database, session, body),
  }),
];
