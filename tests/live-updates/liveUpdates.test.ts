import { screen, waitFor } from '@testing-library/react-native';
import { setBalance } from '../../server/dev/back-office/finances';
import { insertNotice } from '../../server/dev/back-office/notices';
import { endOccupancy, setResidentPassword } from '../../server/dev/back-office/residents';
import { expireAccessToken } from '../../server/tests/support/databaseOwner';
import { createResident } from '../../server/tests/support/fixtures';
import { signInToHome } from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';
import { createPhone } from '../support/phone';

const EVENT_STREAM = /^GET \/events$/;
const ACCOUNT = /\/account$/;
const NOTICES = /\/notices$/;

/** Resolves once the stream is open and has delivered a change, so that no refetch from launch is still due. */
async function arrangeOpenStream() {
  const resident = await createResident(backOffice);
  await setBalance(backOffice, resident.propertyId, '1.00');
  const phone = await signInToHome(resident);
  await screen.findByText('R 1.00');
  for (const balance of ['2.00', '3.00']) {
    await setBalance(backOffice, resident.propertyId, balance);
    await screen.findByText(`R ${balance}`);
  }
  return { phone, resident };
}

it('shows a new balance without a refresh', async () => {
  const { resident } = await arrangeOpenStream();

  await setBalance(backOffice, resident.propertyId, '450.00');

  expect(await screen.findByText('R 450.00')).toBeOnTheScreen();
});

it('refetches the account once for a month-end run', async () => {
  const { phone, resident } = await arrangeOpenStream();
  const earlierRequestCount = phone.network.countRequests(ACCOUNT);

  await backOffice.query(
    `WITH levies AS (
       INSERT INTO levy_charges (property_id, description, amount, paid_amount, due_date)
       SELECT $1, 'Levy', 1, 1, '2099-01-01' FROM generate_series(1, 2000)
     )
     UPDATE accounts SET balance = 450 WHERE property_id = $1`,
    [resident.propertyId],
  );

  await screen.findByText('R 450.00');
  expect(phone.network.countRequests(ACCOUNT)).toBe(earlierRequestCount + 1);
});

it('refetches what it missed once the stream connects', async () => {
  const resident = await createResident(backOffice);
  const phone = await createPhone();
  phone.network.injectFault(EVENT_STREAM, 'drop-request');
  await signInToHome(resident, { phone });
  await screen.findByText('No notices right now');
  await insertNotice(backOffice, { estateId: resident.estateId, title: 'Water off' });

  phone.network.clearFaults();

  expect(await screen.findByText('Water off', {}, { timeout: 60_000 })).toBeOnTheScreen();
});

it('reconnects a dropped stream with an expired access token', async () => {
  const { phone, resident } = await arrangeOpenStream();
  await expireAccessToken(databaseOwner, resident.residentId);

  phone.network.setConnected(false);
  phone.network.setConnected(true);
  await setBalance(backOffice, resident.propertyId, '450.00');

  expect(await screen.findByText('R 450.00')).toBeOnTheScreen();
});

it('closes the stream in the background and opens it again in the foreground', async () => {
  const { phone } = await arrangeOpenStream();

  phone.setForeground(false);
  await waitFor(() => expect(phone.network.countOpenRequests(EVENT_STREAM)).toBe(0));
  phone.setForeground(true);

  await waitFor(() => expect(phone.network.countOpenRequests(EVENT_STREAM)).toBe(1));
});

it('refetches the account once on a return to the foreground', async () => {
  const { phone, resident } = await arrangeOpenStream();
  phone.setForeground(false);
  await setBalance(backOffice, resident.propertyId, '450.00');
  const earlierRequestCount = phone.network.countRequests(ACCOUNT);

  phone.setForeground(true);

  await screen.findByText('R 450.00');
  await insertNotice(backOffice, { estateId: resident.estateId, title: 'Water off' });
  await screen.findByText('Water off');
  expect(phone.network.countRequests(ACCOUNT)).toBe(earlierRequestCount + 1);
});

it('refetches on a return to the foreground even if the stream does not open', async () => {
  const { phone, resident } = await arrangeOpenStream();
  phone.setForeground(false);
  phone.network.injectFault(EVENT_STREAM, 'hang');
  await setBalance(backOffice, resident.propertyId, '450.00');

  phone.setForeground(true);
  await waitFor(() => expect(phone.network.countOpenRequests(EVENT_STREAM)).toBe(1));
  phone.clock.advance(2000);

  expect(await screen.findByText('R 450.00')).toBeOnTheScreen();
});

it('shows a new balance while another request hangs', async () => {
  const { phone, resident } = await arrangeOpenStream();
  phone.network.injectFault(NOTICES, 'hang');
  await insertNotice(backOffice, { estateId: resident.estateId, title: 'Water off' });
  await waitFor(() => expect(phone.network.countOpenRequests(NOTICES)).toBe(1));

  await setBalance(backOffice, resident.propertyId, '450.00');

  await screen.findByText('R 450.00');
  expect(phone.network.countOpenRequests(NOTICES)).toBe(1);
});

it('closes the stream while the phone reports no connection', async () => {
  const { phone } = await arrangeOpenStream();

  phone.connectivity.setValue(false);

  await waitFor(() => expect(phone.network.countOpenRequests(EVENT_STREAM)).toBe(0));
});

it('says at once that an occupancy has ended', async () => {
  const { resident } = await arrangeOpenStream();

  await endOccupancy(backOffice, resident);

  expect(await screen.findByText(/No properties linked/, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('returns to Sign-in when staff reset the password', async () => {
  const { resident } = await arrangeOpenStream();

  await setResidentPassword(backOffice, resident.residentId, 'a new password');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
