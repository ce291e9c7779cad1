import { screen, within } from '@testing-library/react-native';
import { insertNotice, type NoticeInput } from '../../server/dev/back-office/notices';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

/** Posts the notices to a new resident's estate, and signs in to Home. */
export async function arrangeNotices(...notices: Omit<NoticeInput, 'estateId'>[]) {
  const resident = await createResident(backOffice);
  const noticeIds: string[] = [];
  for (const notice of notices) {
    noticeIds.push(await insertNotice(backOffice, { ...notice, estateId: resident.estateId }));
  }
  return { resident, noticeIds, phone: await signInToHome(resident) };
}

export function openNoticesTab() {
  return pressTab(/^Notices/);
}

export async function openNotice(title: string) {
  await pressButton(new RegExp(title));
  await screen.findByRole('heading', { name: title });
}

/** The titles of the rows on the current screen whose title starts with "Notice ", from top to bottom. */
export async function findRowTitles() {
  const rows = await screen.findAllByRole('button', { name: /Notice \w/ });
  return rows.map((row) => within(row).getByText(/^Notice \w/).props.children);
}

export async function countStoredReads(residentId: string) {
  return (await backOffice.query('SELECT FROM notice_reads WHERE resident_id = $1', [residentId])).rowCount;
}
