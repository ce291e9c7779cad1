import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../dev/back-office/connection';
import { insertStatement } from '../../dev/back-office/finances';
import { addStaffComment, insertIssue } from '../../dev/back-office/issues';
import { insertNotice } from '../../dev/back-office/notices';
import { addOccupancy, getRelativeDate } from '../support/fixtures';
import { backOffice, createResidentWithDevice, databaseOwner, listPushJobs, runJobs, sender } from './pushScenario';
import { acknowledgeSos, postNotice, postStatement, startIssue } from './staffWrites';

describe.each([
  { kind: 'statement', write: postStatement, title: 'Your statement is ready', body: 'Unit 14, Willow Creek Estate' },
  { kind: 'notice', write: postNotice, title: 'Water off on Tuesday', body: 'New notice from Willow Creek Estate' },
  { kind: 'issue', write: startIssue, title: 'Your issue is in progress', body: 'Gate motor stuck' },
  {
    kind: 'sos',
    write: acknowledgeSos,
    title: 'Security has seen your SOS',
    body: 'They have acknowledged your alert.',
  },
])('a staff write of kind $kind', ({ kind, write, title, body }) => {
  it('sends one message that names the record', async () => {
    const resident = await createResidentWithDevice();
    const { estateId, propertyId } = resident;

    const recordId = await write(backOffice, resident);
    await runJobs();

    expect(sender.listMessages(resident.token)).toEqual([
      { title, body, target: { kind, recordId, estateId, propertyId } },
    ]);
  });

  it('sends nothing to a resident of another estate', async () => {
    const [resident, outsider] = await Promise.all([createResidentWithDevice(), createResidentWithDevice()]);

    await write(backOffice, resident);
    await runJobs();

    expect(sender.listMessages(outsider.token)).toEqual([]);
  });

  it('queues nothing when it is rolled back', async () => {
    const resident = await createResidentWithDevice();

    const transaction = runTransaction(backOffice, async (client) => {
      await write(client, resident);
      throw new Error('rolled back');
    });

    await expect(transaction).rejects.toThrow('rolled back');
    expect(await listPushJobs()).toEqual([]);
  });
});

describe('statements', () => {
  it.each([
    ['issued long ago', { periodEnd: getRelativeDate(-20), issuedAt: getRelativeDate(-19) }],
    ['for an old period, with no issue time', { periodEnd: '2020-01-31' }],
  ])('queues nothing for an imported statement %s', async (_description, fields) => {
    const { propertyId } = await createResidentWithDevice();

    await insertStatement(backOffice, { propertyId, periodStart: '2020-01-01', ...fields });

    expect(await listPushJobs()).toEqual([]);
  });

  it("does not announce the previous occupant's statement", async () => {
    const resident = await createResidentWithDevice({ historyStartDate: getRelativeDate(0) });

    await postStatement(backOffice, resident);
    await runJobs();

    expect(sender.attempts).toEqual([]);
  });
});

describe('notices', () => {
  it('queues nothing for an imported notice', async () => {
    const { estateId } = await createResidentWithDevice();

    await insertNotice(backOffice, { estateId, title: 'Old news', postedAt: getRelativeDate(-5) });

    expect(await listPushJobs()).toEqual([]);
  });

  it('schedules a future-dated notice for its time', async () => {
    const { estateId } = await createResidentWithDevice();
    const postedAt = new Date(Date.now() + 3_600_000);

    await insertNotice(backOffice, { estateId, title: 'Later', postedAt });

    expect(await listPushJobs()).toMatchObject([{ runAt: postedAt }]);
  });

  it('sends a scheduled notice once when staff bring it forward', async () => {
    const { estateId, token } = await createResidentWithDevice();
    const noticeId = await insertNotice(backOffice, { estateId, title: 'Later', postedAt: getRelativeDate(5) });

    await backOffice.query('UPDATE notices SET posted_at = now() WHERE id = $1', [noticeId]);
    await runJobs();

    expect(sender.listTitles(token)).toEqual(['Later']);
    expect(await listPushJobs()).toEqual([]);
  });

  it('does not announce a notice that has expired', async () => {
    const { estateId } = await createResidentWithDevice();

    await insertNotice(backOffice, { estateId, title: 'Over', expiresAt: new Date(Date.now() - 1000) });
    await runJobs();

    expect(sender.attempts).toEqual([]);
  });

  it('sends one message to a resident with two properties in the estate', async () => {
    const resident = await createResidentWithDevice();
    await addOccupancy(backOffice, resident.residentId, { estateId: resident.estateId, unitLabel: 'Unit 15' });

    await postNotice(backOffice, resident);
    await runJobs();

    expect(sender.attempts).toHaveLength(1);
  });

  it('shortens a long title without splitting a character', async () => {
    const { estateId, token } = await createResidentWithDevice();

    await insertNotice(backOffice, { estateId, title: '🚧'.repeat(190) });
    await runJobs();

    expect(sender.listTitles(token)).toEqual([`${'🚧'.repeat(180)}…`]);
  });
});

describe('issues', () => {
  it('announces a staff comment without quoting it', async () => {
    const resident = await createResidentWithDevice();
    const issueId = await insertIssue(backOffice, { ...resident, title: 'Leak' });

    await addStaffComment(backOffice, issueId, 'The repair costs R 900.00');
    await runJobs();

    expect(sender.listMessages(resident.token)).toMatchObject([{ title: 'New comment on your issue', body: 'Leak' }]);
  });

  it("queues nothing for a new issue or the resident's own comment", async () => {
    const issueId = await insertIssue(backOffice, await createResidentWithDevice());

    await databaseOwner.query(
      "INSERT INTO issue_events (issue_id, kind, text, by_staff) VALUES ($1, 'comment', 'Thanks', false)",
      [issueId],
    );

    expect(await listPushJobs()).toEqual([]);
  });

  it("sends nothing to the reporter's co-occupant", async () => {
    const reporter = await createResidentWithDevice();
    const { token } = await createResidentWithDevice({ estateId: reporter.estateId, propertyId: reporter.propertyId });

    await startIssue(backOffice, reporter);
    await runJobs();

    expect(sender.listMessages(token)).toEqual([]);
  });
});

it('sends only the current status of an SOS that has changed twice', async () => {
  const resident = await createResidentWithDevice();
  const alertId = await acknowledgeSos(backOffice, resident);

  await backOffice.query("UPDATE sos_alerts SET status = 'resolved' WHERE id = $1", [alertId]);
  await runJobs();

  expect(sender.listTitles(resident.token)).toEqual(['Your SOS has been resolved']);
});
