import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expireSession } from '../../server/tests/support/databaseOwner';
import { createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, pressTab, signInToHome, submitSignIn } from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';
import { createPhone } from '../support/phone';
import {
  arrangeIssuesTab,
  fillReport,
  loadPhotoWidth,
  POST_COMMENT,
  POST_ISSUE,
  POST_PHOTO,
  sendComment,
  sendReport,
  skipBackoffUntil,
  waitForEmptyOutbox,
  waitForStoredIssues,
} from './issueActions';

it('sends both photos after the app is killed, its cache directory cleared and its files moved', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak', [100, 200]);

  phone.photoLibrary.clearCacheDirectory();
  phone.fileStorage.moveDocumentDirectory();
  phone.restartApp();
  phone.setAirplaneMode(false);

  await waitForEmptyOutbox(phone);
  await waitForStoredIssues(resident, [{ photoSizes: ['100x60', '200x60'] }]);
});

it("displays a queued report's photo after the document directory has moved", async () => {
  const { phone } = await arrangeIssuesTab();
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak', [100]);

  phone.fileStorage.moveDocumentDirectory();
  phone.restartApp();
  await pressTab('Issues');
  await pressButton('Leak');

  expect(await loadPhotoWidth(phone, 'Photo 1 of 1')).toBe(100);
});

it('displays a sent photo offline without ever having downloaded it', async () => {
  const { phone } = await arrangeIssuesTab();
  await sendReport(phone, 'Leak', [100]);
  await waitForEmptyOutbox(phone);
  await pressButton('Back');

  phone.setAirplaneMode(true);
  await pressButton('Leak');

  expect(await loadPhotoWidth(phone, 'Photo 1 of 1')).toBe(100);
});

it('keeps a sent photo when a response that predates it arrives late', async () => {
  const getIssuePattern = /^GET \/issues\/[\w-]+$/;
  const { phone } = await arrangeIssuesTab();
  const releasePhoto = phone.network.holdRequest(POST_PHOTO);
  const releaseEarlierResponse = phone.network.holdResponse(getIssuePattern);
  phone.network.injectFault(getIssuePattern, 'drop-request');
  await sendReport(phone, 'Leak', [100]);
  await waitFor(() => expect(phone.network.countOpenRequests(getIssuePattern)).toBe(1));
  releasePhoto();
  await waitForEmptyOutbox(phone);

  releaseEarlierResponse();

  await screen.findByText(/^You're offline\. Last updated/);
  expect(await loadPhotoWidth(phone, 'Photo 1 of 1')).toBe(100);
});

it('stores 1 issue, 3 photos and 1 comment when Send is tapped twice and responses are lost', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.network.injectFault(POST_ISSUE, 'drop-response', 1);
  phone.network.injectFault(POST_PHOTO, 'forward', 1);
  phone.network.injectFault(POST_PHOTO, 'drop-response', 1);
  phone.network.injectFault(POST_COMMENT, 'drop-response', 1);
  await fillReport(phone, 'Leak', [100, 200, 300]);
  const sendButton = await screen.findByRole('button', { name: 'Send report', disabled: false });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await sendComment('Please hurry.');

  await skipBackoffUntil(phone, () => phone.network.countRequests(POST_COMMENT) === 2);
  await waitForEmptyOutbox(phone);
  await waitForStoredIssues(resident, [{ photoSizes: ['100x60', '200x60', '300x60'], comments: ['Please hurry.'] }]);
  expect(phone.network.countRequests(POST_PHOTO)).toBe(4);
});

it('sends a report that was submitted during an upload next, with no further action', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  const releaseUpload = phone.network.holdRequest(POST_PHOTO);
  await sendReport(phone, 'Report A', [100, 200]);
  await screen.findByText('Sending photo 1 of 2');
  await pressButton('Back');
  await sendReport(phone, 'Report B');
  expect(phone.network.countRequests(POST_ISSUE)).toBe(1);

  releaseUpload();

  await waitForStoredIssues(resident, [{ title: 'Report A', photoSizes: ['100x60', '200x60'] }, { title: 'Report B' }]);
});

it("neither shows nor sends an expired session's report as the next resident, and sends it when its own returns", async () => {
  const { resident, phone } = await arrangeIssuesTab();
  const otherResident = await createResident(backOffice, {
    propertyId: resident.propertyId,
    estateId: resident.estateId,
  });
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak', [100]);
  await expireSession(databaseOwner, resident.residentId);
  phone.setAirplaneMode(false);

  await submitSignIn(otherResident);
  await findHome();
  await pressTab('Issues');
  await screen.findByText('No open issues');
  await expireSession(databaseOwner, otherResident.residentId);
  phone.setForeground(false);
  phone.setForeground(true);
  await submitSignIn(resident);

  await waitForStoredIssues(resident, [{ title: 'Leak', photoSizes: ['100x60'] }]);
  await waitForStoredIssues(otherResident, []);
});

it("deletes the outbox's photo files once the report has arrived", async () => {
  const { phone } = await arrangeIssuesTab();

  await sendReport(phone, 'Leak', [100, 200]);

  await waitFor(() => expect([...phone.fileStorage.files.keys()]).toEqual([]));
  expect(phone.photoLibrary.countTemporaryFiles()).toBe(0);
});

it('keeps a delivered report in the list when the list cannot be fetched again', async () => {
  const { phone } = await arrangeIssuesTab();
  phone.network.injectFault(/^GET \/issues/, 'drop-request');

  await sendReport(phone, 'Leak');
  await waitForEmptyOutbox(phone);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Leak' })).toHaveTextContent(/No\. \d+.*Submitted/);
  expect(screen.getByRole('tab', { name: 'Open · 1' })).toBeOnTheScreen();
});

it('keeps a delivered report in the list when a list that predates it arrives late', async () => {
  const openListPattern = /^GET \/issues\?.*state=open/;
  const resident = await createResident(backOffice);
  const phone = await createPhone();
  // Without the event stream, only this test's steps fetch the list.
  phone.network.injectFault(/^GET \/events/, 'hang');
  await signInToHome(resident, { phone });
  await screen.findByRole('button', { name: '0 open issues' });
  const releaseEarlierResponse = phone.network.holdResponse(openListPattern);
  phone.network.injectFault(openListPattern, 'drop-request');
  await pressTab('Issues');
  await waitFor(() => expect(phone.network.countOpenRequests(openListPattern)).toBe(1));
  await sendReport(phone, 'Leak');
  await waitForEmptyOutbox(phone);
  await pressButton('Back');

  releaseEarlierResponse();

  await screen.findByText(/^You're offline\. Last updated/);
  expect(screen.getByRole('button', { name: 'Leak' })).toBeOnTheScreen();
});

it('leaves nothing of a report on the phone after a sign-out during its upload', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  const releaseUpload = phone.network.holdRequest(POST_PHOTO);
  await sendReport(phone, 'Leak', [100, 200]);
  await screen.findByText('Sending photo 1 of 2');
  await pressButton('Back');
  await pressTab('Home');
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Discard and sign out');
  releaseUpload();

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await phone.dumpStorage()).not.toContain(resident.residentId));
  expect(phone.network.countRequests(POST_PHOTO)).toBe(1);
});
