import { expect, it } from 'vitest';
import { insertLevyCharge, insertStatement, setBalance } from '../../dev/back-office/finances';
import { completeDeletion } from '../../dev/back-office/privacy';
import { computeSha256 } from '../../src/auth/tokens';
import { deleteExpiredRows } from '../../src/jobs/cleanup';
import { expireAccessToken } from '../support/databaseOwner';
import { operations } from '../support/openApi';
import { backOffice, context, createClient, createSignedInResident, databaseOwner } from '../support/testServer';
import { listResidentTables, listTables, searchTables } from './catalog';
import { createPopulatedResident } from './populatedResident';

function deleteResident({ residentId }: { residentId: string }) {
  return backOffice.query('DELETE FROM residents WHERE id = $1', [residentId]);
}

function computeKeyHashes({ residentId, email }: { residentId: string; email: string }) {
  return [residentId, email].map((subject) => computeSha256(subject).toString('base64url'));
}

// Fails when a new table refers to residents: add a row for it to populateResident, so that the tests below cover it.
it('starts from a resident who has a row in every table that can hold their data', async () => {
  const resident = await createPopulatedResident();

  const values = [...resident.personalValues, resident.issueId, ...computeKeyHashes(resident)];
  const matches = await searchTables(await listTables(), values);

  const expectedTables = [...(await listResidentTables()), 'media_objects', 'rate_limits'];
  expect(Object.keys(matches)).toEqual(expect.arrayContaining(expectedTables));
});

it("leaves nothing of the resident's in any column of any table", async () => {
  const resident = await createPopulatedResident();

  await deleteResident(resident);

  const tableNames = await listTables();
  expect(tableNames).toContain('graphile_worker._private_jobs');
  expect(await searchTables(tableNames, [...resident.personalValues, ...computeKeyHashes(resident)])).toEqual({});
});

it("leaves a co-resident's rows untouched", async () => {
  const resident = await createPopulatedResident();
  const coResident = await createPopulatedResident({ propertyId: resident.propertyId, estateId: resident.estateId });
  const tableNames = [...(await listResidentTables()), 'media_objects'];
  const values = [...coResident.personalValues, coResident.issueId];
  const rowsBefore = await searchTables(tableNames, values);

  await deleteResident(resident);

  expect(await searchTables(tableNames, values)).toEqual(rowsBefore);
});

it("keeps the property's account, statements and levies", async () => {
  const resident = await createPopulatedResident();
  const { propertyId } = resident;
  await setBalance(backOffice, propertyId, '600.00');
  await insertStatement(backOffice, { propertyId, periodStart: '2020-01-01', periodEnd: '2020-01-31' });
  const tableNames = ['accounts', 'statements', 'levy_charges'];
  const rowsBefore = await searchTables(tableNames, [propertyId]);

  await deleteResident(resident);

  expect(Object.keys(rowsBefore)).toEqual(tableNames);
  expect(await searchTables(tableNames, [propertyId])).toEqual(rowsBefore);
});

it("hides the deleted resident's history from the next occupant", async () => {
  const resident = await createSignedInResident();
  const { propertyId, estateId } = resident;
  await insertStatement(backOffice, { propertyId, periodStart: '2020-01-01', periodEnd: '2020-01-31' });
  await insertLevyCharge(backOffice, { propertyId, amount: '600.00', paidAmount: '600.00', dueDate: '2020-01-31' });
  await deleteResident(resident);

  const { client } = await createSignedInResident({ propertyId, estateId });

  expect((await client.get('/statements').query({ propertyId })).body.items).toEqual([]);
  expect((await client.get('/levies').query({ propertyId })).body.items).toEqual([]);
});

it('keeps the request as a receipt of a reference, a status and dates', async () => {
  const { client, residentId } = await createSignedInResident();
  const { body } = await client.post('/me/deletion-request');

  await completeDeletion(backOffice, residentId);

  const { rows } = await backOffice.query('SELECT * FROM deletion_requests WHERE reference = $1', [body.reference]);
  const date = expect.any(Date);
  expect(rows).toEqual([
    {
      id: expect.any(String),
      reference: body.reference,
      status: 'completed',
      requested_at: date,
      due_date: date,
      closed_at: date,
      resident_id: null,
      decline_reason: null,
    },
  ]);
});

it('answers account_deleted on every protected route', async () => {
  const resident = await createSignedInResident();
  const protectedOperations = operations.filter(({ isProtected }) => isProtected);

  await deleteResident(resident);

  for (const { method, path } of protectedOperations) {
    const response = await resident.client[method](path.replace(/\{\w+\}/g, resident.propertyId));
    expect(response.body, `${method} ${path}`).toMatchObject({ status: 401, code: 'account_deleted' });
  }
});

it('answers account_deleted to both tokens weeks later', async () => {
  const resident = await createSignedInResident();
  await expireAccessToken(databaseOwner, resident.residentId);
  await databaseOwner.query("UPDATE sessions SET expires_at = expires_at - interval '8 weeks' WHERE resident_id = $1", [
    resident.residentId,
  ]);
  await deleteResident(resident);
  await deleteExpiredRows(context.database);

  const accessResponse = await resident.client.get('/me');
  const refreshResponse = await createClient().post('/auth/refresh').send({ refreshToken: resident.refreshToken });

  expect([accessResponse.body.code, refreshResponse.body.code]).toEqual(['account_deleted', 'account_deleted']);
});

it("treats a deleted resident's credentials like any unknown ones", async () => {
  const resident = await createSignedInResident();
  await deleteResident(resident);

  const response = await createClient()
    .post('/auth/login')
    .send({ email: resident.email, password: resident.password });

  expect(response.body.code).toBe('invalid_credentials');
});
