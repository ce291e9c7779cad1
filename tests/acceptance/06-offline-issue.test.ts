import { screen } from '@testing-library/react-native';
import { arrangeIssuesTab, sendReport, waitForEmptyOutbox, waitForStoredIssues } from '../issues/issueActions';

test('Acceptance check 6, offline issue: it shows as queued, and after reconnecting the server has exactly one', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  phone.setAirplaneMode(true);
  await sendReport(phone, 'Leak in the basement');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  phone.setAirplaneMode(false);

  expect(await screen.findByRole('heading', { name: /^Issue \d+$/ })).toBeOnTheScreen();
  await waitForEmptyOutbox(phone);
  await waitForStoredIssues(resident, [{ title: 'Leak in the basement', status: 'submitted' }]);
});
