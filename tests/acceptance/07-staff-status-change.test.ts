import { fireEvent, screen } from '@testing-library/react-native';
import { insertIssue } from '../../server/dev/back-office/issues';
import { createResident } from '../../server/tests/support/fixtures';
import { findBanner, signInWithPush } from '../push/pushScenario';
import { backOffice } from '../support/database';

test('Acceptance check 7, staff status change: a push arrives and the timeline shows the new event', async () => {
  const resident = await createResident(backOffice);
  const issueId = await insertIssue(backOffice, { ...resident, title: 'Gate motor stuck' });
  await signInWithPush(resident);

  await backOffice.query("UPDATE issues SET status = 'in_progress' WHERE id = $1", [issueId]);

  const banner = await findBanner();
  expect(banner).toHaveTextContent(/Your issue is in progressGate motor stuck/);
  fireEvent.press(banner);
  expect(await screen.findByHintText('Current step')).toHaveTextContent('In progress');
});
