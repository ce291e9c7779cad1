import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addStaffComment, insertIssue } from '../../dev/back-office/issues';
import { backOffice, createSignedInResident, type SignedInResident } from '../support/testServer';

function postIssue({ client, propertyId }: SignedInResident, fields: object = {}) {
  const issue = { clientId: randomUUID(), propertyId, locationType: 'unit', category: 'plumbing', title: 'Leak' };
  return client.post('/issues').send({ ...issue, ...fields });
}

it("creates a submitted issue with a reference number and the resident's event", async () => {
  const response = await postIssue(await createSignedInResident());

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'submitted',
    referenceNumber: expect.any(Number),
    photos: [],
    events: [{ kind: 'status', status: 'submitted', byStaff: false, at: expect.stringMatching(/^\d{4}-.+Z$/) }],
  });
});

it('creates one issue for concurrent requests with one clientId', async () => {
  const resident = await createSignedInResident();
  const clientId = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => postIssue(resident, { clientId })));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it("does not match another resident's clientId", async () => {
  const clientId = randomUUID();
  await postIssue(await createSignedInResident(), { clientId });

  const response = await postIssue(await createSignedInResident(), { clientId });

  expect(response.status).toBe(201);
});

it.each([
  [{ locationType: 'common' }, 'commonArea', 'required'],
  [{ locationType: 'common', commonArea: '  ' }, 'commonArea', 'required'],
  [{ locationType: 'unit', commonArea: 'Pool' }, 'commonArea', 'not_allowed'],
  [{ title: ' 💧💧 ' }, 'title', 'too_small'],
  [{ title: 'a'.repeat(81) }, 'title', 'too_big'],
  [{ title: 'Le\0ak' }, 'title', 'invalid_character'],
  [{ description: 'a'.repeat(1001) }, 'description', 'too_big'],
  [{ category: 'roof' }, 'category', 'invalid_value'],
])('refuses invalid fields, case %#', async (fields, field, code) => {
  const response = await postIssue(await createSignedInResident(), fields);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field, code }] });
});

it.each([
  ['emoji', '💧'.repeat(80), '💧'.repeat(80)],
  ['decomposed accents', 'e\u0301'.repeat(80), '\u00e9'.repeat(80)],
  ['padded text', ` ${'水'.repeat(80)}\n`, '水'.repeat(80)],
])('accepts a title of 80 characters of %s', async (_name, title, expectedTitle) => {
  const response = await postIssue(await createSignedInResident(), { title });

  expect(response.body.title).toBe(expectedTitle);
});

it('hides an issue from another occupant of the same property', async () => {
  const reporter = await createSignedInResident();
  const { client, propertyId } = await createSignedInResident({
    propertyId: reporter.propertyId,
    estateId: reporter.estateId,
  });
  const issueId = await insertIssue(backOffice, reporter);

  const [list, detail] = await Promise.all([
    client.get('/issues').query({ propertyId }),
    client.get(`/issues/${issueId}`),
  ]);

  expect(list.body).toMatchObject({ items: [], openCount: 0 });
  expect(detail.status).toBe(404);
});

it.each([
  ['open', ['in_progress', 'acknowledged', 'submitted']],
  ['closed', ['withdrawn', 'closed', 'resolved']],
])('lists the %s issues with both counts', async (state, expectedStatuses) => {
  const resident = await createSignedInResident();
  for (const status of ['submitted', 'acknowledged', 'in_progress', 'resolved', 'closed', 'withdrawn'] as const) {
    await insertIssue(backOffice, { ...resident, status });
  }

  const response = await resident.client.get('/issues').query({ propertyId: resident.propertyId, state });

  expect(response.body).toMatchObject({
    items: expectedStatuses.map((status) => ({ status })),
    openCount: 3,
    closedCount: 3,
  });
});

it('pages through issues of one instant without a gap or a repeat', async () => {
  const resident = await createSignedInResident();
  const createdAt = '2026-12-01T08:00:00.123456Z';
  const issueIds = await Promise.all([1, 2, 3].map(() => insertIssue(backOffice, { ...resident, createdAt })));
  const query = { propertyId: resident.propertyId, limit: 2 };

  const firstPage = await resident.client.get('/issues').query(query);
  const secondPage = await resident.client.get('/issues').query({ ...query, cursor: firstPage.body.nextCursor });

  expect([...firstPage.body.items, ...secondPage.body.items].map(({ id }) => id).sort()).toEqual(issueIds.sort());
});

it('lists the issue with the latest comment first', async () => {
  const resident = await createSignedInResident();
  const olderIssueId = await insertIssue(backOffice, resident);
  await insertIssue(backOffice, resident);
  await addStaffComment(backOffice, olderIssueId, 'On our way.');

  const response = await resident.client.get('/issues').query({ propertyId: resident.propertyId });

  expect(response.body.items[0].id).toBe(olderIssueId);
});

it('stores one comment for concurrent requests with one clientId', async () => {
  const resident = await createSignedInResident();
  const path = `/issues/${await insertIssue(backOffice, resident)}`;
  const comment = { clientId: randomUUID(), text: ' Any news? ' };

  const responses = await Promise.all([1, 2].map(() => resident.client.post(`${path}/comments`).send(comment)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await resident.client.get(path)).body.events).toMatchObject([
    { kind: 'status' },
    { kind: 'comment', text: 'Any news?', byStaff: false },
  ]);
});

it.each([
  ['blank', ' ', 'too_small'],
  ['overlong', 'a'.repeat(1001), 'too_big'],
])('refuses a %s comment', async (_name, text, code) => {
  const resident = await createSignedInResident();
  const issueId = await insertIssue(backOffice, resident);

  const response = await resident.client.post(`/issues/${issueId}/comments`).send({ clientId: randomUUID(), text });

  expect(response.body.errors).toEqual([{ field: 'text', code }]);
});
