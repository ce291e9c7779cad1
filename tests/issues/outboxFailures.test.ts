import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { addOccupancy } from '../../server/tests/support/fixtures';
import { fillField, pressButton, pressTab } from '../support/actions';
import { backOffice } from '../support/database';
import {
  addPhotos,
  arrangeIssuesTab,
  fillReport,
  POST_COMMENT,
  POST_ISSUE,
  POST_PHOTO,
  sendComment,
  sendReport,
  skipBackoffUntil,
  waitForEmptyOutbox,
  waitForStoredIssues,
} from './issueActions';

async function arrangeExhaustedReport() {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_ISSUE, { status: 500 }, 5);
  await sendReport(phone, 'Leak');
  await skipBackoffUntil(phone, () => screen.queryByText('Not sent — retry'));
  return { resident, phone };
}

async function arrangeRejectedReport() {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_ISSUE, { status: 400 }, 1);
  await sendReport(phone, 'Leak', [100]);
  await screen.findByText(/didn't accept this/);
  return { resident, phone };
}

it('stops after five failed attempts, and sends the report when the resident retries', async () => {
  const { resident, phone } = await arrangeExhaustedReport();
  expect(phone.network.countRequests(POST_ISSUE)).toBe(5);

  await pressButton('Retry now');

  await waitForStoredIssues(resident, [{ title: 'Leak' }]);
});

it("sends a later report past an exhausted one, but not the exhausted one's comment", async () => {
  const { resident, phone } = await arrangeExhaustedReport();
  await sendComment('Any news?');
  await pressButton('Back');

  await sendReport(phone, 'Broken light');

  await waitForStoredIssues(resident, [{ title: 'Broken light', comments: [] }]);
  expect(phone.network.countRequests(POST_COMMENT)).toBe(0);
});

it('sends a rejected report, with its photo, after the resident edits it', async () => {
  const { resident } = await arrangeRejectedReport();

  await pressButton('Edit');
  await fillField('Title', 'Leak in the roof');
  await pressButton('Send report');

  await waitForStoredIssues(resident, [{ title: 'Leak in the roof', photoSizes: ['100x60'] }]);
  expect(await screen.findByRole('heading', { name: /^Issue \d+$/ })).toBeOnTheScreen();
});

it('removes a rejected report and its photo once the resident confirms Discard', async () => {
  const { phone } = await arrangeRejectedReport();

  await pressButton('Discard');
  fireEvent.press(
    within(await screen.findByLabelText('Discard this report?')).getByRole('button', { name: 'Discard' }),
  );

  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
  await waitForEmptyOutbox(phone);
  expect(phone.fileStorage.files.size).toBe(0);
});

it('returns a rejected comment to the comment box for editing', async () => {
  const { phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_COMMENT, { status: 400 });
  await sendReport(phone, 'Leak');
  await sendComment('Any news?');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Any news?')).toBeOnTheScreen();
});

it('reports a photo whose file has gone missing, and sends the rest', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak', [100, 200]);
  const [firstPath = ''] = phone.fileStorage.files.keys();
  await phone.fileStorage.deleteFile(firstPath);

  phone.setAirplaneMode(false);

  expect(await screen.findByText('Sent without 1 photo')).toBeOnTheScreen();
  await waitForStoredIssues(resident, [{ photoSizes: ['200x60'] }]);
});

it('stays on the issue once a photo that was replaced after a restart has been sent', async () => {
  const { phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_PHOTO, { status: 413 }, 1);
  await sendReport(phone, 'Leak', [100]);
  await screen.findByText('Sent without 1 photo');
  phone.restartApp();
  await pressTab('Issues');
  await pressButton('Edit');
  await addPhotos(phone, [200]);

  await pressButton('Send photos');
  await waitForEmptyOutbox(phone);

  expect(await screen.findByRole('heading', { name: /^Issue \d+$/ })).toBeOnTheScreen();
});

it("keeps an ended occupancy's report in view, with the reason", async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak');
  await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Unit 9' });
  await endOccupancy(backOffice, resident);

  phone.setAirplaneMode(false);
  await pressButton('OK');
  await pressTab('Issues');

  expect(await screen.findByText(/no longer have access to the property or issue/)).toBeOnTheScreen();
});

it('keeps the form open and sends nothing when the report cannot be stored', async () => {
  const { phone } = await arrangeIssuesTab();
  await fillReport(phone, 'Leak', [100]);
  const storeEntry = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('database or disk is full'));

  try {
    await pressButton('Send report');

    expect(await screen.findByText(/couldn't save this on your phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
    expect(phone.network.countRequests(POST_ISSUE)).toBe(0);
  } finally {
    jest.mocked(AsyncStorage.setItem).mockImplementation(storeEntry);
  }
});

it('adds a replacement for a refused photo to the issue that the office already has', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_PHOTO, { status: 413 }, 1);
  await sendReport(phone, 'Leak', [100]);

  await pressButton('Edit');
  await addPhotos(phone, [200]);
  await pressButton('Send photos');

  await waitForStoredIssues(resident, [{ photoSizes: ['200x60'] }]);
});

it('sends again after Retry-After, and uses no attempt for a 429', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_ISSUE, { status: 429, headers: { 'retry-after': '1' } }, 5);

  await sendReport(phone, 'Leak');

  await waitForStoredIssues(resident, [{ title: 'Leak' }]);
});

it('uses no attempt for requests that are cut off by going offline', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_ISSUE, 'hang', 5);
  await sendReport(phone, 'Leak');

  for (const requestCount of [1, 2, 3, 4, 5]) {
    await waitFor(() => expect(phone.network.countRequests(POST_ISSUE)).toBe(requestCount));
    phone.setAirplaneMode(true);
    await screen.findByText('Queued');
    phone.setAirplaneMode(false);
  }

  await waitForStoredIssues(resident, [{ title: 'Leak' }]);
});
