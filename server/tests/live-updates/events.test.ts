import type { AddressInfo } from 'node:net';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../dev/back-office/connection';
import { insertLevyCharge, insertStatement, setBalance } from '../../dev/back-office/finances';
import { insertNotice } from '../../dev/back-office/notices';
import { endOccupancy, setResidentPassword } from '../../dev/back-office/residents';
import { expireSession } from '../support/databaseOwner';
import { addOccupancy, type ResidentOptions } from '../support/fixtures';
import { backOffice, createSignedInResident, databaseOwner, server, signIn } from '../support/testServer';
import { openEventStream } from './eventStreamClient';

const PERIOD = { periodStart: '2026-12-01', periodEnd: '2026-12-31' };

function openStream(accessToken: string) {
  return openEventStream(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, accessToken);
}

async function createStreamingResident(options: ResidentOptions = {}) {
  const resident = await createSignedInResident(options);
  return { ...resident, stream: await openStream(resident.accessToken) };
}
type StreamingResident = Awaited<ReturnType<typeof createStreamingResident>>;

function insertIssue({ propertyId, residentId }: { propertyId: string; residentId: string }) {
  return backOffice.query(
    `INSERT INTO issues (property_id, reporter_id, location_type, category, title)
     VALUES ($1, $2, 'unit', 'plumbing', 'Leaking tap') RETURNING id`,
    [propertyId, residentId],
  );
}

function insertSosAlert({ propertyId, residentId }: StreamingResident) {
  return databaseOwner.query('INSERT INTO sos_alerts (property_id, resident_id) VALUES ($1, $2)', [
    propertyId,
    residentId,
  ]);
}

/** Returns the topics sent so far. It waits for a marker change, which has the longest debounce and so arrives last. */
async function collectTopics({ propertyId, stream }: StreamingResident) {
  await backOffice.query("UPDATE properties SET payment_reference = 'marker' WHERE id = $1", [propertyId]);
  return (await stream.waitForTopic('properties')).filter((topic) => topic !== 'properties');
}

it('forbids proxies to buffer or cache the stream', async () => {
  const { stream } = await createStreamingResident();

  expect(Object.fromEntries(stream.response.headers)).toMatchObject({
    'content-type': 'text/event-stream',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
});

it.for<{ write: string; topic: string; run: (resident: StreamingResident) => Promise<unknown> }>([
  { write: 'a balance', topic: 'account', run: ({ propertyId }) => setBalance(backOffice, propertyId, '10.00') },
  {
    write: 'a levy',
    topic: 'levies',
    run: ({ propertyId }) => insertLevyCharge(backOffice, { propertyId, amount: '10.00', dueDate: '2099-01-01' }),
  },
  {
    write: 'a statement',
    topic: 'statements',
    run: ({ propertyId }) => insertStatement(backOffice, { propertyId, ...PERIOD }),
  },
  { write: 'an issue', topic: 'issues', run: insertIssue },
  { write: 'a notice', topic: 'notices', run: ({ estateId }) => insertNotice(backOffice, { estateId, title: 'Hi' }) },
  { write: 'an SOS alert', topic: 'sos', run: insertSosAlert },
  {
    write: "the estate's details",
    topic: 'properties',
    run: ({ estateId }) => backOffice.query("UPDATE estates SET office_phone = '1' WHERE id = $1", [estateId]),
  },
  {
    write: "the resident's details",
    topic: 'resident',
    run: ({ residentId }) => backOffice.query("UPDATE residents SET phone = '1' WHERE id = $1", [residentId]),
  },
])('sends only the topic $topic after a write of $write', async ({ topic, run }) => {
  const resident = await createStreamingResident();

  await run(resident);

  await resident.stream.waitForTopic(topic);
  expect(resident.stream.getEvents()).toEqual([{ topics: [topic], refetchDelayMs: 0 }]);
});

describe('after a write to part of an existing record', () => {
  async function createStreamAfter(arrange: (resident: { propertyId: string; residentId: string }) => Promise<string>) {
    const resident = await createStreamingResident();
    const recordId = await arrange(resident);
    await collectTopics(resident);
    return { recordId, stream: await openStream(resident.accessToken) };
  }

  it('reports a statement line', async () => {
    const { recordId, stream } = await createStreamAfter((ids) => insertStatement(backOffice, { ...ids, ...PERIOD }));

    await backOffice.query(
      "INSERT INTO statement_lines (statement_id, date, description, amount) VALUES ($1, '2026-12-02', 'Levy', 1)",
      [recordId],
    );

    expect(await stream.waitForTopic('statements')).toEqual(['statements']);
  });

  it('reports a PDF that is stored after its statement', async () => {
    const { recordId, stream } = await createStreamAfter(async (ids) => {
      const statementId = await insertStatement(backOffice, { ...ids, ...PERIOD });
      await backOffice.query('UPDATE statements SET pdf_key = id WHERE id = $1', [statementId]);
      return statementId;
    });

    await backOffice.query("INSERT INTO media_objects VALUES ($1, 'application/pdf', '%PDF-')", [recordId]);

    expect(await stream.waitForTopic('statements')).toEqual(['statements']);
  });

  it("reports staff's comment on an issue", async () => {
    const { recordId, stream } = await createStreamAfter(async (ids) => (await insertIssue(ids)).rows[0].id);

    await backOffice.query("INSERT INTO issue_events (issue_id, kind, text) VALUES ($1, 'comment', 'Hi')", [recordId]);

    expect(await stream.waitForTopic('issues')).toEqual(['issues']);
  });
});

describe('sends nothing for', () => {
  it('a rolled-back write', async () => {
    const resident = await createStreamingResident();

    const transactionResult = runTransaction(backOffice, async (transaction) => {
      await insertNotice(transaction, { estateId: resident.estateId, title: 'Draft' });
      await setBalance(transaction, resident.propertyId, '10.00');
      throw new Error('rollback');
    });

    await expect(transactionResult).rejects.toThrow('rollback');
    expect(await collectTopics(resident)).toEqual([]);
  });

  it("a neighbour's balance", async () => {
    const resident = await createStreamingResident();
    const neighbour = await createSignedInResident({ estateId: resident.estateId });

    await setBalance(backOffice, neighbour.propertyId, '10.00');

    expect(await collectTopics(resident)).toEqual([]);
  });

  it("a co-occupant's issue or SOS alert", async () => {
    const resident = await createStreamingResident();
    const coOccupant = await createStreamingResident({ estateId: resident.estateId, propertyId: resident.propertyId });

    await insertIssue(coOccupant);
    await insertSosAlert(coOccupant);

    expect(await collectTopics(resident)).toEqual([]);
  });

  it("the resident's own issue at a property that they have left", async () => {
    const resident = await createSignedInResident();
    const formerOccupancy = { ...resident, ...(await addOccupancy(backOffice, resident.residentId)) };
    await endOccupancy(backOffice, formerOccupancy);
    const stream = await openStream((await signIn(resident)).accessToken);

    await insertIssue(formerOccupancy);

    expect(await collectTopics({ ...resident, stream })).toEqual([]);
  });

  it("another estate's notice", async () => {
    const resident = await createStreamingResident();
    const { estateId } = await createSignedInResident();

    await insertNotice(backOffice, { estateId, title: 'Elsewhere' });

    expect(await collectTopics(resident)).toEqual([]);
  });

  it('a notice before its time', async () => {
    const resident = await createStreamingResident();

    await insertNotice(backOffice, { estateId: resident.estateId, title: 'Later', postedAt: '2099-01-01T00:00Z' });

    expect(await collectTopics(resident)).toEqual([]);
  });

  it('a malformed notification', async () => {
    const resident = await createStreamingResident();

    await backOffice.query("NOTIFY gatehouse_changes, 'not JSON'");

    expect(await collectTopics(resident)).toEqual([]);
  });
});

it('sends one event for a month-end run of thousands of rows', async () => {
  const { propertyId, stream } = await createStreamingResident();

  await runTransaction(backOffice, async (transaction) => {
    await transaction.query(
      `INSERT INTO levy_charges (property_id, description, amount, due_date)
       SELECT $1, 'Levy', 1, '2099-01-01' FROM generate_series(1, 2000)`,
      [propertyId],
    );
    await insertStatement(transaction, { propertyId, ...PERIOD });
    await setBalance(transaction, propertyId, '2000.00');
  });

  await stream.waitForTopic('account');
  expect(stream.getEvents()).toEqual([{ topics: ['levies', 'statements', 'account'], refetchDelayMs: 0 }]);
});

it.for<{ cause: string; run: (resident: StreamingResident) => Promise<unknown> }>([
  { cause: 'a sign-out', run: ({ client, refreshToken }) => client.post('/auth/logout').send({ refreshToken }) },
  { cause: 'a password reset', run: ({ residentId }) => setResidentPassword(backOffice, residentId, 'new password') },
  { cause: 'the expiry of the session', run: ({ residentId }) => expireSession(databaseOwner, residentId) },
  { cause: 'the end of an occupancy', run: (resident) => endOccupancy(backOffice, resident) },
  { cause: 'a new occupancy', run: ({ residentId }) => addOccupancy(backOffice, residentId) },
  {
    cause: 'the deletion of the resident',
    run: ({ residentId }) => databaseOwner.query('DELETE FROM residents WHERE id = $1', [residentId]),
  },
])('closes the stream after $cause', async ({ run }) => {
  const resident = await createStreamingResident();

  await run(resident);

  expect(await resident.stream.closure).toBe('ended');
});

it("keeps the stream open when the resident's other phone signs out", async () => {
  const resident = await createStreamingResident();
  const { client, refreshToken } = await signIn(resident);

  await client.post('/auth/logout').send({ refreshToken }).expect(204);
  await insertNotice(backOffice, { estateId: resident.estateId, title: 'Hi' });

  expect(await resident.stream.waitForTopic('notices')).toEqual(['notices']);
});
