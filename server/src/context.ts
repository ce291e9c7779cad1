import type { Logger } from 'pino';
import { createRateLimiters, type RateLimiters } from './auth/rateLimits';
import type { Config } from './config';
import { BULK_POOL_OPTIONS, createDatabase, createPool, type Database } from './database/connection';
import { EventHub } from './live-updates/EventHub';
import { createPushSender } from './push/createPushSender';
import type { PushSender } from './push/pushSender';

/** What every route handler depends on. One instance per server process. */
export interface Context {
  config: Config;
  logger: Logger;
  database: Database;
  /** For a statement that may queue tens of thousands of jobs, which can exceed the timeouts of `database`. */
  bulkDatabase: Database;
  rateLimiters: RateLimiters;
  eventHub: EventHub;
  pushSender: PushSender;
}

export function createContext(config: Config, logger: Logger, pushSender = createPushSender(config, logger)): Context {
  const pool = createPool(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    database: createDatabase(pool),
    bulkDatabase: createDatabase(createPool(config.DATABASE_URL, logger, BULK_POOL_OPTIONS)),
    rateLimiters: createRateLimiters(pool),
    eventHub: new EventHub(config.DATABASE_URL, logger),
    pushSender,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.eventHub.close();
  context.pushSender.close();
  await Promise.all([context.database.destroy(), context.bulkDatabase.destroy()]);
}
