import { unzipSync } from 'fflate';
import type { KyselyPlugin } from 'kysely';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { insertLevyCharge, insertStatement, setBalance } from '../../dev/back-office/finances';
import { endOccupancy } from '../../dev/back-office/residents';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/logger';
import { backOffice, context, createSignedInResident, type SignedInResident } from '../support/testServer';
import { listResidentTables } from './catalog';
import { createPopulatedResident } from './populatedResident';

async function downloadExport({ client }: Pick<SignedInResident, 'client'>) {
  const response = await client.get('/me/export').responseType('blob').expect('Content-Type', 'application/zip');
  const entries = Object.entries(unzipSync(response.body));
  const files = Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
  return {
    files,
    text: Buffer.concat(Object.values(files)).toString(),
    readTable: (tableName: string) => JSON.parse(files[`records/${tableName}.json`]?.toString() ?? '[]'),
  };
}

it('has rows from every table that refers to the resident, except their credentials', async () => {
  const tableNames = await listResidentTables();

  const { readTable } = await downloadExport(await createPopulatedResident());

  expect(tableNames.filter((tableName) => readTable(tableName).length === 0)).toEqual(['resident_credentials']);
});

it("holds the resident's profile, text and coordinates", async () => {
  const resident = await createPopulatedResident();

  const { text } = await downloadExport(resident);

  expect(resident.textValues.filter((value) => !text.includes(value))).toEqual([]);
});

it('holds each photo, byte for byte, under the name that its record gives', async () => {
  const resident = await createPopulatedResident();

  const { files, readTable } = await downloadExport(resident);

  const [photo] = readTable('issue_photos');
  expect(files[photo.fileName]).toEqual(resident.photoContent);
});

it("holds nothing of a co-resident's", async () => {
  const resident = await createPopulatedResident();
  const coResident = await createPopulatedResident({ propertyId: resident.propertyId, estateId: resident.estateId });

  const { files, text } = await downloadExport(resident);

  expect([...coResident.textValues, coResident.issueId].filter((value) => text.includes(value))).toEqual([]);
  expect(Object.values(files)).not.toContainEqual(coResident.photoContent);
});

it('holds no password hash and no token', async () => {
  const resident = await createPopulatedResident();

  const { text } = await downloadExport(resident);

  expect(text).not.toMatch(/\$2[ab]\$|hash/i);
  const { accessToken, refreshToken, deviceToken } = resident;
  expect([accessToken, refreshToken, deviceToken].filter((token) => text.includes(token))).toEqual([]);
});

it("holds the property's finances from the resident's own history only", async () => {
  const resident = await createSignedInResident({ historyStartDate: '2020-02-01' });
  const { propertyId } = resident;
  for (const date of ['2020-01-15', '2020-02-15']) {
    const lines = [{ date, description: 'Levy', amount: '0.10' }];
    await insertStatement(backOffice, { propertyId, periodStart: date, periodEnd: date, lines });
    await insertLevyCharge(backOffice, { propertyId, amount: '0.10', paidAmount: '0.10', dueDate: date });
  }

  const { readTable } = await downloadExport(resident);

  expect(readTable('statements')).toMatchObject([{ periodEnd: '2020-02-15' }]);
  expect(readTable('statement_lines')).toMatchObject([{ date: '2020-02-15', amount: '0.10' }]);
  expect(readTable('levy_charges')).toMatchObject([{ dueDate: '2020-02-15' }]);
});

it("holds a former occupant's issues, but no longer the property's finances", async () => {
  const resident = await createPopulatedResident();
  await setBalance(backOffice, resident.propertyId, '600.00');
  await endOccupancy(backOffice, resident);

  const { readTable } = await downloadExport(resident);

  expect(readTable('issues')).toMatchObject([{ id: resident.issueId }]);
  expect([...readTable('accounts'), ...readTable('levy_charges')]).toEqual([]);
});

it('explains every record file in README.txt', async () => {
  const { files } = await downloadExport(await createSignedInResident());

  const recordFileNames = Object.keys(files).flatMap((name) => name.match(/\w+\.json$/) ?? []);
  expect(
    String(files['README.txt'])
      .match(/\w+\.json/g)
      ?.sort(),
  ).toEqual(recordFileNames.sort());
});

it('fails the download when a photo is gone by the time it is read', async () => {
  const { accessToken } = await createPopulatedResident();
  const missingContentPlugin: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => ({ ...result, rows: result.rows.filter((row) => !('content' in row)) }),
  };
  const database = context.database.withPlugin(missingContentPlugin);
  const server = createApp({ ...context, database, logger: createLogger('silent') }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());

  const download = supertest(server).get('/me/export').auth(accessToken, { type: 'bearer' }).responseType('blob');

  await expect(download).rejects.toThrow(/aborted|socket hang up/);
});
