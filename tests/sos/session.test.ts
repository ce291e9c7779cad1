import { screen, waitFor } from '@testing-library/react-native';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { expireSession } from '../../server/tests/support/databaseOwner';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, submitSignIn } from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';
import {
  arrangeQueuedAlert,
  arrangeResident,
  arrangeSentAlert,
  CALL_SECURITY,
  cancelAlert,
  findStatus,
  HOME_SOS_CARD,
  listAlerts,
  startCountdown,
  waitForAlerts,
} from './sosScenario';

const SIGN_IN_MESSAGE = 'Your SOS alert was not sent. Call security now, or sign in to send it.';

async function arrangeExpiryWithQueuedAlert() {
  const scenario = await arrangeQueuedAlert();
  await expireSession(databaseOwner, scenario.resident.residentId);
  scenario.phone.setAirplaneMode(false);
  await screen.findByText(SIGN_IN_MESSAGE);
  return scenario;
}

test('offers "Call security" on Sign-in after the session expires, also after an offline restart', async () => {
  const { resident, phone } = await arrangeResident();
  await expireSession(databaseOwner, resident.residentId);
  phone.restartApp();
  await screen.findByText(/Your session has ended/);
  phone.setAirplaneMode(true);

  phone.restartApp();

  await screen.findByText('Welcome home');
  expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
});

describe('when the session expires during the countdown', () => {
  /** The refetch on reconnection detects the expiry before the clock reaches the deadline. */
  async function arrangeExpiryDuringCountdown() {
    const scenario = await arrangeResident();
    await startCountdown();
    await expireSession(databaseOwner, scenario.resident.residentId);
    scenario.phone.setAirplaneMode(true);
    scenario.phone.setAirplaneMode(false);
    await screen.findByText(/Your session has ended/);
    return scenario;
  }

  test('Sign-in says that the alert was not sent', async () => {
    await arrangeExpiryDuringCountdown();

    expect(screen.getByText(SIGN_IN_MESSAGE)).toBeOnTheScreen();
  });

  test('the alert is sent after the next sign-in', async () => {
    const { resident } = await arrangeExpiryDuringCountdown();

    await submitSignIn(resident);

    await waitForAlerts(resident, [{ status: 'sent', lat: -26.0412 }]);
  });
});

test('says that a queued alert was not sent when the last occupancy has ended', async () => {
  const { resident, phone } = await arrangeQueuedAlert();
  await endOccupancy(backOffice, resident);

  phone.setAirplaneMode(false);

  await pressButton('OK');
  expect(await findStatus('Your alert was not sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
});

test('sends a queued alert when its resident signs in again', async () => {
  const { resident } = await arrangeExpiryWithQueuedAlert();

  await submitSignIn(resident);

  await waitForAlerts(resident, [{ status: 'sent' }]);
});

test('neither shows nor sends a queued alert as another resident', async () => {
  await arrangeExpiryWithQueuedAlert();
  const otherResident = await createResident(backOffice);

  await submitSignIn(otherResident);

  expect(await screen.findByRole('button', { name: HOME_SOS_CARD })).toBeOnTheScreen();
  expect(await listAlerts(otherResident)).toEqual([]);
});

test('warns on sign-out that a cancellation has not reached security', async () => {
  const { phone } = await arrangeSentAlert();
  phone.setAirplaneMode(true);
  await cancelAlert("I'm safe, cancel");
  await pressTab('Home');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/Security doesn't know yet that you cancelled your SOS alert/)).toBeOnTheScreen();
});

test('removes the queued alert and the security contact on sign-out', async () => {
  const { phone } = await arrangeQueuedAlert();
  await pressTab('Home');
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await screen.findByText('Welcome home');
  await waitFor(async () => expect(await phone.dumpStorage()).not.toMatch(/sosQueue|011 555 0142/));
});
