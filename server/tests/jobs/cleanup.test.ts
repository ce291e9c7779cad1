import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertLevyCharge } from '../../dev/back-office/finances';
import { deleteExpiredRows } from '../../src/jobs/cleanup';
import { expireSession } from '../support/databaseOwner';
import { backOffice, context, createSignedInResident, databaseOwner } from '../support/testServer';

it('deletes expired sessions and keeps current ones', async () => {
  const [expired, current] = await Promise.all([createSignedInResident(), createSignedInResident()]);
  await expireSession(databaseOwner, expired.residentId);

  await deleteExpiredRows(context.database);

  const { rows } = await databaseOwner.query('SELECT resident_id FROM sessions WHERE resident_id = ANY($1)', [
    [expired.residentId, current.residentId],
  ]);
  expect(rows).toEqual([{ resident_id: current.residentId }]);
});

it('deletes an expired rate limit', async () => {
  const key = randomUUID();
  await databaseOwner.query('INSERT INTO rate_limits VALUES ($1, 1, $2)', [key, Date.now() - 1]);

  await deleteExpiredRows(context.database);

  expect((await databaseOwner.query('SELECT FROM rate_limits WHERE key = $1', [key])).rowCount).toBe(0);
});

it('deletes the record of a reminder once its due date is long past', async () => {
  const { residentId, propertyId } = await createSignedInResident();
  const levyId = await insertLevyCharge(backOffice, { propertyId, amount: '900.00', dueDate: '2020-01-31' });
  await databaseOwner.query(
    "INSERT INTO due_reminders VALUES ($1, $2, '2020-01-31', 'due'), ($1, $2, current_date, 'upcoming')",
    [levyId, residentId],
  );

  await deleteExpiredRows(context.database);

  const { rows } = await databaseOwner.query('SELECT stage FROM due_reminders WHERE resident_id = $1', [residentId]);
  expect(rows).toEqual([{ stage: 'upcoming' }]);
});
