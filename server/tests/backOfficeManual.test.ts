import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { connectBackOffice, type BackOfficePool } from '../dev/back-office/connection';
import { createTemporaryDatabase, type TemporaryDatabase } from '../dev/databases';

const manual = readFileSync(path.join(__dirname, '../../docs/back-office.md'), 'utf8');
const sqlBlocks = [...manual.matchAll(/^```sql\n(.*?)^```/gms)].map((match) => match[1]);

let database: TemporaryDatabase;
let backOffice: BackOfficePool;

// The examples select rows by name, so they need a database of their own.
beforeAll(async () => {
  database = await createTemporaryDatabase();
  backOffice = connectBackOffice(database.url);
});

afterAll(async () => {
  await backOffice.end();
  await database.drop();
});

it("runs every SQL example of docs/back-office.md under the back office's role", async () => {
  for (const sqlBlock of sqlBlocks) await backOffice.query(sqlBlock);

  const { rows } = await backOffice.query(
    'SELECT balance, closing_balance FROM accounts JOIN statements USING (property_id)',
  );
  expect(rows).toEqual([{ balance: '2050.00', closing_balance: '2050.00' }]);
});

it.each(['resident_credentials', 'sessions', 'device_tokens'])('denies the back office access to %s', async (table) => {
  await expect(backOffice.query(`SELECT FROM ${table}`)).rejects.toThrow('permission denied');
});

it('lets PUBLIC execute none of our functions', async () => {
  const { rows } = await backOffice.query(
    `SELECT proname FROM pg_proc
     WHERE pronamespace = 'public'::regnamespace AND has_function_privilege('public', oid, 'EXECUTE')
       AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = pg_proc.oid AND deptype = 'e')`,
  );

  expect(rows).toEqual([]);
});
