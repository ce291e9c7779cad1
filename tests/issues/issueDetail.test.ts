import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatShortDate } from '@/utils/dates';
import {
  addStaffComment,
  insertIssue,
  insertIssuePhoto,
  setIssueStatus,
  type IssueInput,
} from '../../server/dev/back-office/issues';
import { expireAccessToken } from '../../server/tests/support/databaseOwner';
import { createResident, getRelativeDate } from '../../server/tests/support/fixtures';
import { createJpeg } from '../../server/tests/support/images';
import { fillField, pressButton, pressTab, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';
import { waitForStoredIssues } from './issueActions';

async function arrangeDetail(issue: Partial<IssueInput> = {}) {
  const resident = await createResident(backOffice);
  const issueId = await insertIssue(backOffice, { ...resident, title: 'Roof leak', ...issue });
  await insertIssuePhoto(backOffice, issueId, await createJpeg());
  const phone = await signInToHome(resident);
  await pressTab('Issues');
  if (issue.status === 'resolved') await pressTab('Closed · 1');
  await pressButton(/Roof leak/);
  await screen.findByText('Progress');
  return { resident, issueId, phone };
}

it("opens an issue offline that was never opened before, with staff's comment", async () => {
  const resident = await createResident(backOffice);
  await addStaffComment(backOffice, await insertIssue(backOffice, { ...resident, title: 'Roof leak' }), 'On our way.');
  const phone = await signInToHome(resident);
  await waitUntilStored(phone, 'On our way.');
  phone.setAirplaneMode(true);
  phone.restartApp();

  await pressButton('1 open issue');
  await pressButton(/Roof leak/);

  expect(await screen.findByText('On our way.')).toBeOnTheScreen();
});

it('withdraws a submitted issue', async () => {
  const { resident } = await arrangeDetail();

  await pressButton('Withdraw issue');
  await pressButton('Withdraw');

  expect(await screen.findByText('Issue withdrawn')).toBeOnTheScreen();
  await waitForStoredIssues(resident, [{ status: 'withdrawn' }]);
});

it('shows the new status when a withdrawal loses a race with staff', async () => {
  const { issueId, phone } = await arrangeDetail();
  const releaseWithdrawal = phone.network.holdRequest(/withdraw$/);
  await pressButton('Withdraw issue');
  await pressButton('Withdraw');

  await setIssueStatus(backOffice, issueId, 'acknowledged');
  releaseWithdrawal();

  expect(await screen.findByText(/Its status is now: Acknowledged/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Withdraw issue' })).toBeNull();
});

it('says that withdrawing needs a connection', async () => {
  const { phone } = await arrangeDetail();

  phone.setAirplaneMode(true);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw issue' })).toBeDisabled();
});

it('shows the last day to reopen a resolved issue, and reopens it', async () => {
  await arrangeDetail({ status: 'resolved', createdAt: `${getRelativeDate(-3)}T12:00+02` });
  const lastDay = formatShortDate(getRelativeDate(11), getRelativeDate(0));
  expect(screen.getByText(new RegExp(`until the end of ${lastDay}`))).toBeOnTheScreen();

  await pressButton('Reopen issue');
  await pressButton('Reopen');

  expect(await screen.findByText('Reopened by you')).toBeOnTheScreen();
});

it('offers no reopening after the 14th day', async () => {
  await arrangeDetail({ status: 'resolved', createdAt: `${getRelativeDate(-15)}T12:00+02` });

  expect(screen.getByText(/The last day to reopen this was/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reopen issue' })).toBeNull();
});

it('refuses a comment of 1,001 characters', async () => {
  await arrangeDetail();

  await fillField('Add a comment', 'a'.repeat(1001));

  expect(await screen.findByText('Keep this to 1,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('keeps an unsent comment after leaving the screen', async () => {
  await arrangeDetail();
  await fillField('Add a comment', 'Half a thought');

  await pressButton('Back');
  await pressButton(/Roof leak/);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('loads a photo again with a new token after the old one has expired', async () => {
  const { resident } = await arrangeDetail();
  const getImage = () => screen.getAllByLabelText('Photo 1 of 1').find(({ props }) => props.source);
  await expireAccessToken(databaseOwner, resident.residentId);

  fireEvent(getImage()!, 'error', { nativeEvent: { error: 'HTTP 401' } });

  await waitFor(async () => {
    const [{ uri, headers }] = getImage()?.props.source;
    expect((await fetch(uri, { headers })).status).toBe(200);
  });
});
