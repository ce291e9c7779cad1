import { isDeepStrictEqual } from 'node:util';
import { authenticateRequest } from '../auth/sessions';
import { defineRoute, type Route } from '../http/route';
import { changeEventSchema } from './schemas';

export const liveUpdateRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'streamEvents',
    summary: "Streams a `ready` event, then a `change` event whenever the resident's data changes.",
    responseContentType: 'text/event-stream',
    streamMessage: changeEventSchema,
    handle: async ({ database, eventHub, session, request, response }) => {
      const stream = await eventHub.openStream(session, response);
      // The hub cannot have closed this stream for a change of access that committed before it was registered.
      if (isDeepStrictEqual(await authenticateRequest(database, request), session)) stream.sendReady();
      else stream.close();
    },
  }),
];
