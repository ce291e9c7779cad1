import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/databases';

declare module 'vitest' {
  export interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function createSharedDatabase(project: TestProject) {
  const database = await createTemporaryDatabase();
  project.provide('databaseUrl', database.url);
  return database.drop;
}
