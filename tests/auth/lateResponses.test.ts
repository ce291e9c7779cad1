import { screen, waitFor } from '@testing-library/react-native';
import { createResident } from '../../server/tests/support/fixtures';
import { arrangeStatement, openStatement } from '../finances/statementScenario';
import { arrangeNotices, openNotice } from '../notices/noticeScenario';
import { signOutFromSettings } from '../privacy/deletionScenario';
import { pressButton, pressTab, submitSignIn } from '../support/actions';
import { backOffice } from '../support/database';
import type { Phone } from '../support/phone';

const PDF = /\/pdf$/;
const NOTICE_READ = /^POST \/notices\/.*\/read$/;

async function signOutFromDetailScreen() {
  await pressButton('Back');
  await pressTab('Home');
  await pressButton('Settings');
  await signOutFromSettings();
  await screen.findByRole('button', { name: 'Sign in' });
}

function waitForOpenRequests(phone: Phone, pattern: RegExp, expectedCount: number) {
  return waitFor(() => expect(phone.network.countOpenRequests(pattern)).toBe(expectedCount), { timeout: 10_000 });
}

it('aborts a PDF download at sign-out', async () => {
  const { phone } = await arrangeStatement();
  phone.network.injectFault(PDF, 'hang');
  await openStatement();
  await pressButton('Open PDF');
  await waitForOpenRequests(phone, PDF, 1);

  await signOutFromDetailScreen();

  await waitForOpenRequests(phone, PDF, 0);
  expect(phone.fileStorage.files.size).toBe(0);
  expect(screen.queryByText(/We couldn't open/)).toBeNull();
});

it('stores nothing of a notice read that is answered after sign-out', async () => {
  const { phone, resident } = await arrangeNotices({ title: 'Water off' });
  const releaseRead = phone.network.holdRequest(NOTICE_READ);
  // The session outlives the sign-out on the server, so that the read succeeds.
  phone.network.injectFault(/logout$/, 'drop-request');
  await openNotice('Water off');
  await waitForOpenRequests(phone, NOTICE_READ, 1);
  await signOutFromDetailScreen();
  await submitSignIn(await createResident(backOffice, { estateId: resident.estateId }));
  await screen.findByRole('tab', { name: 'Notices, 1 unread' });

  releaseRead();

  await waitForOpenRequests(phone, NOTICE_READ, 0);
  expect(await phone.dumpStorage()).not.toMatch(new RegExp(`noticeReads|${resident.residentId}`));
  expect(screen.getByRole('tab', { name: 'Notices, 1 unread' })).toBeOnTheScreen();
});
