import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { parseConfig } from '../src/config';
import { assertDatabaseReachable } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';
import { loadEnvironmentFiles } from './environment';

const GRANTS_SCRIPT_PATH = path.join(__dirname, '../grants/back-office.sql');

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFiles();
  return parseConfig(process.env).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, text: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, then applies the migrations and the back office's grants. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(maintenanceUrl);

  const { rowCount } = await runStatement(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  await migrateDatabase(databaseUrl);
  await runStatement(databaseUrl, await readFile(GRANTS_SCRIPT_PATH, 'utf8'));
}

/** Creates a migrated database with a random name, on the development database's server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `gatehouse_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await prepareDatabase(url);
  return {
    url,
    drop: async () => {
      await runStatement(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
