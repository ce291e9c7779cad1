import { screen } from '@testing-library/react-native';
import { listStoredIssues } from '../../server/tests/support/storedIssues';
import { arrangeIssuesTab, fillReport, POST_ISSUE, waitForEmptyOutbox } from '../issues/issueActions';
import { pressButton, pressControl } from '../support/actions';
import { backOffice } from '../support/database';

test('Acceptance check 4, new issue in a common area: without its name, an error shows and nothing is saved', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  await fillReport(phone, 'Side gate does not latch');
  await pressControl('radio', 'Common area');

  await pressButton('Send report');

  expect(await screen.findByText('Tell us which common area this is in.')).toBeOnTheScreen();
  await waitForEmptyOutbox(phone);
  expect(phone.network.countRequests(POST_ISSUE)).toBe(0);
  expect(await listStoredIssues(backOffice, resident.residentId)).toEqual([]);
});
