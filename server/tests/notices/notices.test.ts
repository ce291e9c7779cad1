import { describe, expect, it } from 'vitest';
import { insertNotice } from '../../dev/back-office/notices';
import { backOffice, createSignedInResident, type SignedInResident } from '../support/testServer';

async function fetchPage({ client, estateId }: SignedInResident, query: object = {}) {
  const { body } = await client.get(`/estates/${estateId}/notices`).query(query).expect(200);
  return { ...body, titles: body.items.map(({ title }: { title: string }) => title) };
}

it('lists pinned notices first, then the newest', async () => {
  const resident = await createSignedInResident();
  const { estateId } = resident;
  await insertNotice(backOffice, { estateId, title: 'Older', postedAt: '2024-02-01T00:00Z' });
  await insertNotice(backOffice, { estateId, title: 'Pinned', postedAt: '2024-01-01T00:00Z', pinned: true });
  await insertNotice(backOffice, { estateId, title: 'Newer', postedAt: '2024-03-01T00:00Z' });

  const page = await fetchPage(resident);

  expect(page.titles).toEqual(['Pinned', 'Newer', 'Older']);
});

it('pages through notices that are a microsecond apart, with pinned ones on the first page only', async () => {
  const resident = await createSignedInResident();
  const { estateId } = resident;
  await insertNotice(backOffice, { estateId, title: 'Pinned', postedAt: '2023-01-01T00:00Z', pinned: true });
  for (const title of ['1', '2', '3']) {
    await insertNotice(backOffice, { estateId, title, postedAt: `2024-01-01T00:00:00.00000${title}Z` });
  }

  const firstPage = await fetchPage(resident, { limit: 2 });
  const secondPage = await fetchPage(resident, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.titles).toEqual(['Pinned', '3', '2']);
  expect(secondPage).toMatchObject({ titles: ['1'], nextCursor: null });
});

it('counts unread notices beyond the page', async () => {
  const resident = await createSignedInResident();
  for (const title of ['1', '2', '3']) await insertNotice(backOffice, { estateId: resident.estateId, title });

  const page = await fetchPage(resident, { limit: 1 });

  expect(page.unreadCount).toBe(3);
});

it('counts unread notices among the first 100 only', async () => {
  const resident = await createSignedInResident();
  const { estateId } = resident;
  for (let index = 0; index < 100; index++) await insertNotice(backOffice, { estateId, title: `Notice ${index}` });
  await insertNotice(backOffice, { estateId, title: 'Old', postedAt: '2020-01-01T00:00Z' });

  const page = await fetchPage(resident);

  expect(page.unreadCount).toBe(100);
});

describe.each([
  { state: 'expired', times: { postedAt: '2024-01-01T00:00Z', expiresAt: '2024-02-01T00:00Z' } },
  { state: 'future-dated', times: { postedAt: '2099-01-01T00:00Z' } },
])('a notice that is $state', ({ times }) => {
  it('is neither listed nor counted', async () => {
    const resident = await createSignedInResident();
    await insertNotice(backOffice, { estateId: resident.estateId, title: 'Hidden', pinned: true, ...times });

    const page = await fetchPage(resident);

    expect(page).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('is not found by its id', async () => {
    const { client, estateId } = await createSignedInResident();
    const noticeId = await insertNotice(backOffice, { estateId, title: 'Hidden', ...times });

    const response = await client.get(`/notices/${noticeId}`);

    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });
});

it('marks a notice read for that resident only', async () => {
  const reader = await createSignedInResident();
  const neighbour = await createSignedInResident({ estateId: reader.estateId });
  const noticeId = await insertNotice(backOffice, { estateId: reader.estateId, title: 'Water off' });

  await reader.client.post(`/notices/${noticeId}/read`).expect(204);

  expect(await fetchPage(reader)).toMatchObject({ items: [{ isRead: true }], unreadCount: 0 });
  expect(await fetchPage(neighbour)).toMatchObject({ items: [{ isRead: false }], unreadCount: 1 });
});

it('stores one read for concurrent requests', async () => {
  const { client, estateId } = await createSignedInResident();
  const noticeId = await insertNotice(backOffice, { estateId, title: 'Water off' });

  await Promise.all([1, 2, 3].map(() => client.post(`/notices/${noticeId}/read`).expect(204)));

  const { rowCount } = await backOffice.query('SELECT FROM notice_reads WHERE notice_id = $1', [noticeId]);
  expect(rowCount).toBe(1);
});
