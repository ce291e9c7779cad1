import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { promisify } from 'node:util';
import type { Express } from 'express';
import { createApp } from './app';
import type { Config } from './config';
import { closeContext, createContext, type Context } from './context';
import { assertDatabaseReachable } from './database/connection';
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

function createHttpServer({ TLS_CERT_FILE, TLS_KEY_FILE }: Config, app: Express): http.Server {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer(app);
  return https.createServer({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }, app);
}

/** Serves the API and runs jobs until SIGINT or SIGTERM, then finishes the requests and jobs in flight. */
export async function runServer({ config, wrapApp = (app) => app, pushSender }: ServerOptions): Promise<void> {
  await assertDatabaseReachable(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createContext(config, logger, pushSender);
  const worker = await startWorker(context);

  const server = createHttpServer(config, wrapApp(createApp(context), context)).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  logger.info({ host: config.HOST, port: config.PORT }, 'listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([promisify(server.close.bind(server))(), context.eventHub.close(), worker.stop()]);
  await closeContext(context);
}
