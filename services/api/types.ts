import type { components } from './schema.generated';

/** The API's records by name: `Schemas['Levy']`. Regenerate with `npm run generate:api`. */
export type Schemas = components['schemas'];
