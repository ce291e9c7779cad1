import { act, screen, waitFor } from '@testing-library/react-native';
import { createScriptedMessage } from '@/dev/stand-ins/scriptedMessages';
import { deleteNotice, insertNotice } from '../../server/dev/back-office/notices';
import { pressButton, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { arrangeNotices, countStoredReads, findRowTitles, openNotice, openNoticesTab } from './noticeScenario';

const DATED_NOTICES = [
  { title: 'Notice January', postedAt: '2024-01-01T08:00Z', pinned: true },
  { title: 'Notice February', postedAt: '2024-02-01T08:00Z' },
  { title: 'Notice March', postedAt: '2024-03-01T08:00Z', pinned: true },
  { title: 'Notice April', postedAt: '2024-04-01T08:00Z' },
];

async function arrangeCachedNotice(expiresAt?: string | Date) {
  const scenario = await arrangeNotices({ title: 'Water off', bodyMarkdown: 'From **nine**', expiresAt });
  await waitUntilStored(scenario.phone, 'Water off');
  scenario.phone.setAirplaneMode(true);
  return scenario;
}

afterEach(() => jest.restoreAllMocks());

it('lists pinned notices first, then the newest', async () => {
  await arrangeNotices(...DATED_NOTICES);

  await openNoticesTab();

  expect(await findRowTitles()).toEqual(['Notice March', 'Notice January', 'Notice April', 'Notice February']);
});

it('shows the three latest by date on Home, pinned or not', async () => {
  await arrangeNotices(...DATED_NOTICES);

  expect(await findRowTitles()).toEqual(['Notice April', 'Notice March', 'Notice February']);
});

it('counts the unread notices beyond the first page on the tab', async () => {
  await arrangeNotices(...Array.from({ length: 55 }, (_, index) => ({ title: `Notice ${index}` })));

  expect(await screen.findByRole('tab', { name: 'Notices, 55 unread' })).toBeOnTheScreen();
});

it('shows 99+ for more unread notices than the server counts', async () => {
  await arrangeNotices(...Array.from({ length: 101 }, (_, index) => ({ title: `Notice ${index}` })));

  expect(await screen.findByRole('tab', { name: 'Notices, 99+ unread' })).toBeOnTheScreen();
});

it("shows the posted time in the estate's time zone", async () => {
  await arrangeNotices({ title: 'Water off', postedAt: '2024-02-29T22:30Z' });

  await openNotice('Water off');

  expect(screen.getByText('Fri 1 Mar 2024 at 00:30')).toBeOnTheScreen();
});

it('opens a notice offline that was never opened online', async () => {
  const { phone } = await arrangeCachedNotice();
  phone.restartApp();

  await openNotice('Water off');

  expect(screen.getByText('nine')).toBeOnTheScreen();
});

it('opens a notice that is in no cached list', async () => {
  const { phone, resident } = await arrangeNotices();
  const { estateId, propertyId } = resident;
  await screen.findByText('No notices right now');
  phone.network.injectFault(/^GET \/estates\//, { status: 500 });
  const recordId = await insertNotice(backOffice, { estateId, title: 'Water off', bodyMarkdown: 'From **nine**' });

  act(() => phone.pushGateway.openMessage(createScriptedMessage({ kind: 'notice', recordId, estateId, propertyId })));

  expect(await screen.findByText('nine')).toBeOnTheScreen();
});

it('keeps a notice read across a restart offline', async () => {
  const { phone } = await arrangeCachedNotice();
  await openNotice('Water off');
  await waitUntilStored(phone, 'unsentIds');

  phone.restartApp();

  expect(await screen.findByRole('button', { name: /^Water off\./ })).toBeOnTheScreen();
});

it('sends a read made offline once the connection returns', async () => {
  const { phone, resident } = await arrangeCachedNotice();
  await openNotice('Water off');

  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await countStoredReads(resident.residentId)).toBe(1));
});

it('sends later reads when an earlier one is of a deleted notice', async () => {
  const { phone, resident, noticeIds } = await arrangeNotices({ title: 'Withdrawn' }, { title: 'Water off' });
  await waitUntilStored(phone, 'Water off');
  phone.setAirplaneMode(true);
  await openNotice('Withdrawn');
  await pressButton('Back');
  await openNotice('Water off');
  await deleteNotice(backOffice, noticeIds[0] as string);

  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await countStoredReads(resident.residentId)).toBe(1));
});

it('hides a cached notice that expired while the app was closed', async () => {
  const { phone } = await arrangeCachedNotice('2099-01-01T00:00Z');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01T00:00Z'));

  phone.restartApp();

  expect(await screen.findByText('No notices right now')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
});

it('hides an open notice that expired while the app was in the background', async () => {
  const { phone } = await arrangeCachedNotice('2099-01-01T00:00Z');
  await openNotice('Water off');
  phone.setForeground(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01T00:00Z'));

  phone.setForeground(true);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

it('explains that an open notice has been deleted', async () => {
  const { noticeIds } = await arrangeNotices({ title: 'Water off' });
  await openNotice('Water off');

  await deleteNotice(backOffice, noticeIds[0] as string);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
