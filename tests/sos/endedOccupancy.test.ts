import { screen, waitFor } from '@testing-library/react-native';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';
import { advanceClock, CALL_SECURITY, findStatus, startCountdown } from './sosScenario';

/** The occupancy of Unit 14 ends during the countdown, which leaves a flat in another estate. */
async function arrangeRefusedAlert() {
  const resident = await createResident(backOffice);
  const estate = { name: 'Harbour View', securityPhone: '021 555 0100' };
  await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B', estate });
  const phone = await signInToHome(resident, { unitLabel: 'Unit 14' });
  await startCountdown();
  await endOccupancy(backOffice, resident);
  await advanceClock(phone, 5000);
  await pressButton('OK');
  await pressButton(/Your alert was not sent/);
  await findStatus('Your alert was not sent');
  return phone;
}

test('offers the number of the estate that the refused alert was for', async () => {
  await arrangeRefusedAlert();

  expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
});

test('removes the refused request and its location from the stored queue', async () => {
  const phone = await arrangeRefusedAlert();

  await waitFor(async () => expect(await phone.dumpStorage()).not.toContain('26.0412'));
});

test('returns to the SOS button when the refusal is dismissed', async () => {
  await arrangeRefusedAlert();

  await pressButton('Done');

  expect(await screen.findByText('Tap to alert estate security')).toBeOnTheScreen();
});
