import { screen, waitFor } from '@testing-library/react-native';
import { completeDeletion, declineDeletion, listPendingDeletionRequests } from '../../server/dev/back-office/privacy';
import { createResident, createUnlinkedResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome, submitSignIn, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone } from '../support/phone';
import { arrangePendingRequest, arrangeSettings, confirmDeletionRequest } from './deletionScenario';

const REQUEST_PATTERN = /^POST \/me\/deletion-request/;

async function findPendingRequest(residentId: string) {
  return (await listPendingDeletionRequests(backOffice)).find((request) => request.residentId === residentId);
}

it('goes from the request, through its completion by staff, back to Sign-in', async () => {
  const { residentId } = await arrangePendingRequest();

  await completeDeletion(backOffice, residentId);

  expect(await screen.findByText('Your data has been deleted')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('explains that debt remains and that SOS ends', async () => {
  await arrangeSettings();

  await pressButton('Request data deletion');

  expect(await screen.findByText(/Anything owed is still owed/)).toBeOnTheScreen();
  expect(screen.getByText('SOS in this app stops working')).toBeOnTheScreen();
});

it('sends nothing when the resident keeps their account', async () => {
  const { phone } = await arrangeSettings();
  await pressButton('Request data deletion');
  await pressButton('Request deletion');

  await pressButton('Keep my account');

  expect(screen.queryByText('Ask for your data to be deleted?')).toBeNull();
  expect(phone.network.countRequests(REQUEST_PATTERN)).toBe(0);
});

it('shows the reference that staff see', async () => {
  const { residentId } = await arrangePendingRequest();

  const request = await findPendingRequest(residentId);

  expect(screen.getByText(new RegExp(`reference ${request?.reference}$`))).toBeOnTheScreen();
});

it('shows a pending request in Settings after an offline restart', async () => {
  const { phone } = await arrangePendingRequest();
  await waitUntilStored(phone, '"status":"pending"');
  phone.setAirplaneMode(true);
  phone.restartApp();

  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: /Data deletion/ })).toHaveTextContent(/Pending/);
});

it('cancels a pending request', async () => {
  const { residentId } = await arrangePendingRequest();

  await pressButton('Cancel my request');

  expect(await screen.findByText(/Request cancelled/)).toBeOnTheScreen();
  expect(await findPendingRequest(residentId)).toBeUndefined();
});

it('keeps showing the request as pending when the cancellation fails', async () => {
  const { phone } = await arrangePendingRequest();
  phone.setAirplaneMode(true);

  await pressButton('Cancel my request');

  expect(await screen.findByText(/couldn't confirm the cancellation/)).toBeOnTheScreen();
  expect(screen.getByText('Your request is with the estate')).toBeOnTheScreen();
});

it('keeps showing the request as pending when a response that predates it arrives late', async () => {
  const getRequestPattern = /^GET \/me\/deletion-request/;
  const phone = await createPhone();
  // Without the event stream, only this test's steps fetch the request.
  phone.network.injectFault(/^GET \/events/, 'hang');
  await signInToHome(await createResident(backOffice), { phone });
  await pressButton('Settings');
  await waitUntilStored(phone, 'getDeletionRequest');
  const releaseEarlierResponse = phone.network.holdResponse(getRequestPattern);
  phone.network.injectFault(getRequestPattern, 'drop-request');
  await pressButton('Request data deletion');
  await waitFor(() => expect(phone.network.countOpenRequests(getRequestPattern)).toBe(1));
  await pressButton('Request deletion');
  await pressButton('Yes, request deletion');
  await screen.findByText('Your request is with the estate');

  releaseEarlierResponse();

  await screen.findByText(/^You're offline\. Last updated/);
  expect(screen.getByText('Your request is with the estate')).toBeOnTheScreen();
});

it('says when a request is past its due date', async () => {
  const { residentId } = await arrangePendingRequest();

  await backOffice.query("UPDATE residents SET deletion_requested_at = '2020-01-01 10:00Z' WHERE id = $1", [
    residentId,
  ]);

  expect(await screen.findByText(/This was due by 31 Jan 2020/)).toBeOnTheScreen();
});

describe('when staff decline the request', () => {
  async function arrangeDeclinedRequest() {
    const resident = await arrangePendingRequest();
    await declineDeletion(backOffice, resident.residentId, 'An insurance claim is still open.');
  }

  it('shows their reason', async () => {
    await arrangeDeclinedRequest();

    expect(await screen.findByText('An insurance claim is still open.')).toBeOnTheScreen();
  });

  it('lets the resident ask again', async () => {
    await arrangeDeclinedRequest();

    await pressButton('Ask again');
    await pressButton('Request deletion');
    await pressButton('Yes, request deletion');

    expect(await screen.findByText('Your request is with the estate')).toBeOnTheScreen();
  });
});

it('says offline that a request needs a connection', async () => {
  const { phone } = await arrangeSettings();
  await waitUntilStored(phone, 'getDeletionRequest');
  phone.setAirplaneMode(true);

  await pressButton('Request data deletion');

  expect(await screen.findByText('Requesting deletion needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
});

it('does not pretend that a request which never arrived was recorded', async () => {
  const { phone } = await arrangeSettings();
  phone.network.injectFault(REQUEST_PATTERN, 'drop-request');

  await confirmDeletionRequest();

  expect(await screen.findByText(/We couldn't confirm your request/)).toBeOnTheScreen();
  expect(screen.queryByText('Your request is with the estate')).toBeNull();
});

it('shows a request as pending when only its response was lost', async () => {
  const { phone } = await arrangeSettings();
  phone.network.injectFault(REQUEST_PATTERN, 'drop-response');

  await confirmDeletionRequest();

  expect(await screen.findByText('Your request is with the estate')).toBeOnTheScreen();
});

it('lets a resident with no properties request deletion', async () => {
  (await createPhone()).launchApp();
  await submitSignIn(await createUnlinkedResident(backOffice));

  await confirmDeletionRequest();

  expect(await screen.findByText('Your request is with the estate')).toBeOnTheScreen();
});
