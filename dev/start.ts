// `npm run dev`: prepares the database, then runs the API server and Expo until either exits.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { connectBackOffice } from '../server/dev/back-office/connection';
import { getDevelopmentDatabaseUrl, prepareDatabase } from '../server/dev/databases';
import { runCommand } from '../server/src/runCommand';
import { seedIfEmpty } from './seed/seed';
import { formatTestLogins } from './seed/testLogins';

const REPOSITORY_ROOT = path.join(__dirname, '..');

async function prepareSeededDatabase(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const backOffice = connectBackOffice(databaseUrl);
  await seedIfEmpty(backOffice);
  await backOffice.end();
}

runCommand(async () => {
  await prepareSeededDatabase();
  console.log(formatTestLogins());

  // The server listens on every interface, so that a phone on the LAN can reach it.
  const { HOST = '0.0.0.0', PORT = '3000', LOG_LEVEL = 'warn' } = process.env;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: { ...process.env, HOST, PORT, LOG_LEVEL },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  // Expo gets the terminal, for its QR code and key commands. Arguments after `npm run dev --` go to it.
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: PORT },
    stdio: 'inherit',
  });

  await Promise.race([once(server, 'exit'), once(expo, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  process.exitCode = server.exitCode || expo.exitCode || 0;
  server.kill();
  expo.kill();
});
