import type { Express } from 'express';
import { createApp } from './app';
import type { Config } from './config';
import { closeContext, createContext, type Context } from './context';
import { assertDatabaseReachable } from './database/connection';
import { assertDatabaseMigrated } from './database/migrations';
import { closeHttpServer, createHttpServer, startListening } from './http/httpServer';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import type { PushSender } from './push/pushSender';

export interface ServerOptions {
  config: Config;
  /** Lets an entry point mount the API inside its own Express app. */
  wrapApp?: (app: Express, context: Context) => Express;
  /** Replaces the sender that `config` describes. */
  pushSender?: PushSender;
}

/** The listeners stay registered, because a repeated signal with none would terminate the process mid-shutdown. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** A client retries a request that this interrupts, and JobRecovery releases the jobs. */
function scheduleForcedExit({ config, logger }: Context): void {
  setTimeout(() => {
    logger.error({ timeoutSeconds: config.SHUTDOWN_TIMEOUT_SECONDS }, 'shutdown timed out');
    process.exit(1);
  }, config.SHUTDOWN_TIMEOUT_SECONDS * 1000).unref();
}

/** Serves the API and runs jobs until SIGINT or SIGTERM, then finishes the requests and jobs in flight. */
export async function runServer({ config, wrapApp = (app) => app, pushSender }: ServerOptions): Promise<void> {
  await assertDatabaseReachable(config.DATABASE_URL);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createContext(config, logger, pushSender);
  const server = createHttpServer(config, wrapApp(createApp(context), context));
  const worker = await startWorker(context);
  await startListening(server, config);
  logger.info({ host: config.HOST, port: config.PORT }, 'listening');

  await waitForTerminationSignal();
  logger.info('shutting down');
  scheduleForcedExit(context);
  await Promise.all([closeHttpServer(server), context.eventHub.close(), worker.stop()]);
  await closeContext(context);
}
