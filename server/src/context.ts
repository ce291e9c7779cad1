import type { Logger } from 'pino';
import { createRateLimiters, type RateLimiters } from './auth/rateLimits';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { EventHub } from './live-updates/EventHub';
import { createPushSender } from './push/createPushSender';
import type { PushSender } from './push/pushSender';

/** What every route handler depends on. One instance per server process. */
export interface Context {
  config: Config;
  logger: Logger;
  database: Database;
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
    rateLimiters: createRateLimiters(pool),
    eventHub: new EventHub(config.DATABASE_URL, logger),
    pushSender,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.eventHub.close();
  context.pushSender.close();
  await context.database.destroy();
}
