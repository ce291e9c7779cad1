import { defineRoute, type Route } from '../http/route';
import { createListSchema } from '../http/schemas';
import { listProperties } from './queries';
import { propertySchema } from './schemas';

export const propertyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/properties',
    operationId: 'listProperties',
    summary: "Lists the properties of the resident's active occupancies, each with its estate and balance.",
    result: createListSchema(propertySchema).meta({ id: 'PropertyList' }),
    handle: async ({ database, session }) => ({ items: await listProperties(database, session.residentId) }),
  }),
];
