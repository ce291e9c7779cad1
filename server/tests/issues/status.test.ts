import { expect, it, vi } from 'vitest';
import { runTransaction } from '../../dev/back-office/connection';
import { insertIssue, setIssueStatus, type IssueInput } from '../../dev/back-office/issues';
import { getRelativeDate } from '../support/fixtures';
import { backOffice, createSignedInResident, databaseOwner } from '../support/testServer';

async function arrangeIssue(issue: Partial<IssueInput> = {}) {
  const resident = await createSignedInResident();
  const id = await insertIssue(backOffice, { ...resident, ...issue });
  return {
    id,
    postAction: (action: string) => resident.client.post(`/issues/${id}/${action}`),
    getIssue: async () => (await resident.client.get(`/issues/${id}`)).body,
  };
}

function insertStatusEvent(issueId: string, text?: string) {
  return backOffice.query(
    `INSERT INTO issue_events (issue_id, kind, status, text) VALUES ($1, 'status', 'resolved', $2)`,
    [issueId, text],
  );
}

it('writes one event for each change by staff, who may skip forward', async () => {
  const { id, getIssue } = await arrangeIssue();

  for (const status of ['in_progress', 'in_progress', 'closed']) await setIssueStatus(backOffice, id, status);

  expect((await getIssue()).events).toMatchObject([
    { status: 'submitted' },
    { status: 'in_progress', byStaff: true },
    { status: 'closed', byStaff: true },
  ]);
});

it.each([
  ['in_progress', 'acknowledged'],
  ['resolved', 'in_progress'],
  ['submitted', 'withdrawn'],
  ['withdrawn', 'closed'],
] as const)('refuses a move by staff from %s to %s', async (status, nextStatus) => {
  const { id } = await arrangeIssue({ status });

  await expect(setIssueStatus(backOffice, id, nextStatus)).rejects.toThrow(`from ${status} to ${nextStatus}`);
});

it('shows one event when the back office inserts its own before and after the change', async () => {
  const { id, getIssue } = await arrangeIssue();

  await insertStatusEvent(id);
  await setIssueStatus(backOffice, id, 'resolved');
  await insertStatusEvent(id);

  expect((await getIssue()).events).toMatchObject([{ status: 'submitted' }, { status: 'resolved' }]);
});

it("keeps the text of the back office's own status event as a comment", async () => {
  const { id, getIssue } = await arrangeIssue({ status: 'resolved' });

  await insertStatusEvent(id, 'Replaced the trap.');

  expect((await getIssue()).events).toMatchObject([
    { kind: 'status' },
    { kind: 'comment', text: 'Replaced the trap.' },
  ]);
});

it('withdraws a submitted issue as the resident', async () => {
  const { postAction } = await arrangeIssue();

  const response = await postAction('withdraw');

  expect(response.body).toMatchObject({ status: 'withdrawn', events: [{}, { status: 'withdrawn', byStaff: false }] });
});

it.each([
  ['withdraw', 'acknowledged'],
  ['withdraw', 'withdrawn'],
  ['reopen', 'submitted'],
  ['reopen', 'in_progress'],
  ['reopen', 'closed'],
] as const)('refuses to %s an issue that is %s', async (action, status) => {
  const { postAction } = await arrangeIssue({ status });

  const response = await postAction(action);

  expect(response.body).toMatchObject({ status: 409, code: 'issue_status_conflict' });
});

it("answers 409 to a withdrawal that waited for staff's uncommitted change", async () => {
  const { id, postAction } = await arrangeIssue();

  const { pendingResponse } = await runTransaction(backOffice, async (transaction) => {
    await setIssueStatus(transaction, id, 'acknowledged');
    const { rows } = await transaction.query('SELECT pg_backend_pid() AS pid');
    const pendingResponse = postAction('withdraw').then((response) => response);
    const blockedQuery = 'SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))';
    await vi.waitUntil(async () => (await databaseOwner.query(blockedQuery, [rows[0].pid])).rowCount, 5000);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(409);
});

it("counts the last day to reopen in the estate's time zone", async () => {
  const { getIssue } = await arrangeIssue({ status: 'resolved', createdAt: '2026-03-01T22:30:00Z' });

  expect((await getIssue()).lastReopenDate).toBe('2026-03-16');
});

it.each([
  [14, 200],
  [15, 409],
])('answers a reopen %i days after the resolution with %i', async (dayCount, expectedStatus) => {
  const { postAction } = await arrangeIssue({
    status: 'resolved',
    createdAt: `${getRelativeDate(-dayCount)}T00:00+02`,
  });

  const response = await postAction('reopen');

  expect(response.status).toBe(expectedStatus);
});

it('counts the 14 days from the latest resolution', async () => {
  const { id, postAction, getIssue } = await arrangeIssue({ status: 'resolved', createdAt: getRelativeDate(-10) });
  await postAction('reopen');

  await setIssueStatus(backOffice, id, 'resolved');

  expect((await getIssue()).lastReopenDate).toBe(getRelativeDate(14));
});
