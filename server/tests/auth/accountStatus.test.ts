import { expect, it } from 'vitest';
import { expireSession } from '../support/databaseOwner';
import { backOffice, createClient, createSignedInResident, databaseOwner } from '../support/testServer';

function postAccountStatus(residentId: string) {
  return createClient().post('/auth/account-status').send({ residentId });
}

it('does not report a resident as deleted when only their session has expired', async () => {
  const { residentId } = await createSignedInResident();
  await expireSession(databaseOwner, residentId);

  const response = await postAccountStatus(residentId);

  expect(response.body).toEqual({ isDeleted: false });
});

it('reports a deleted resident', async () => {
  const { residentId } = await createSignedInResident();
  await backOffice.query('DELETE FROM residents WHERE id = $1', [residentId]);

  const response = await postAccountStatus(residentId);

  expect(response.body).toEqual({ isDeleted: true });
});
