import { screen, waitFor, within } from '@testing-library/react-native';
import { arrangeNotices, countStoredReads, openNotice, openNoticesTab } from '../notices/noticeScenario';
import { pressButton } from '../support/actions';
import { backOffice } from '../support/database';

async function findTitleClasses(rowName: RegExp) {
  return within(await screen.findByRole('button', { name: rowName })).getByText('Water off').props.className;
}

it('Acceptance check 11, notice read state: a new notice is bold until its detail is opened', async () => {
  const { resident } = await arrangeNotices();
  await openNoticesTab();
  await screen.findByRole('heading', { name: 'No notices right now' });

  await backOffice.query("INSERT INTO notices (estate_id, title, body_markdown) VALUES ($1, 'Water off', 'At 9.')", [
    resident.estateId,
  ]);

  expect(await findTitleClasses(/^Unread\. Water off/)).toContain('font-bold');
  expect(screen.getByRole('tab', { name: 'Notices, 1 unread' })).toBeOnTheScreen();

  await openNotice('Water off');
  await pressButton('Back');

  expect(await findTitleClasses(/^Water off\./)).not.toContain('font-bold');
  expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
  await waitFor(async () => expect(await countStoredReads(resident.residentId)).toBe(1));
});
