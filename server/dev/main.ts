import cors from 'cors';
import express, { type Express } from 'express';
import { parseConfig } from '../src/config';
import type { Context } from '../src/context';
import { runCommand } from '../src/runCommand';
import { runServer } from '../src/server';
import { loadEnvironmentFiles } from './environment';
import { createFakePushRouter } from './push/fakePushRouter';
import { FakePushSender } from './push/FakePushSender';

const pushSender = new FakePushSender();

/** The browser preview is served from another port, so it needs CORS. The release server sends no CORS header. */
function wrapApp(app: Express, { database }: Context): Express {
  return express()
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use(createFakePushRouter(pushSender, database))
    .use(app);
}

runCommand(async () => {
  loadEnvironmentFiles();
  await runServer({ config: parseConfig(process.env), wrapApp, pushSender });
});
