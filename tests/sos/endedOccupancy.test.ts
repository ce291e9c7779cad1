import { screen, waitFor } from '@testing-library/react-native';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { resolveSosAlert } from '../../server/dev/back-office/sos';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';
import {
  advanceClock,
  arrangeResident,
  arrangeSentAlert,
  CALL_SECURITY,
  cancelAlert,
  findStatus,
  HOME_SOS_CARD,
  listAlerts,
  POST_SOS,
  startCountdown,
  triggerSos,
} from './sosScenario';

/** A resident on the Home of Unit 14, who also has a flat in another estate. */
async function arrangeTwoProperties() {
  const resident = await createResident(backOffice);
  const estate = { name: 'Harbour View', securityPhone: '021 555 0100' };
  await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B', estate });
  return { resident, phone: await signInToHome(resident, { unitLabel: 'Unit 14' }) };
}

describe('when the occupancy ends during the countdown', () => {
  async function arrangeRefusedAlert({ hasActiveAlert = false } = {}) {
    const { resident, phone } = await arrangeTwoProperties();
    if (hasActiveAlert) await triggerSos(phone);
    await startCountdown(hasActiveAlert ? 'Alert again' : HOME_SOS_CARD);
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

  test("shows the refusal with that estate's number after an offline restart", async () => {
    const phone = await arrangeRefusedAlert();
    phone.setAirplaneMode(true);

    phone.restartApp();

    await pressButton(/Your alert was not sent/);
    expect(await screen.findByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
  });

  test('does not show a dismissed refusal after a restart', async () => {
    const phone = await arrangeRefusedAlert();
    await pressButton('Done');
    await screen.findByText('Tap to alert estate security');

    phone.restartApp();

    await findHome();
    expect(screen.getByRole('button', { name: HOME_SOS_CARD })).toBeOnTheScreen();
  });

  test('confirms the cancellation of an earlier alert after the refusal is dismissed', async () => {
    await arrangeRefusedAlert({ hasActiveAlert: true });
    await pressButton('Done');

    await cancelAlert("I'm safe, cancel");

    expect(await findStatus('Alert cancelled')).toBeOnTheScreen();
  });
});

describe("when an active alert's occupancy ends and another property remains", () => {
  async function arrangeActiveAlert() {
    const { resident, phone } = await arrangeTwoProperties();
    await triggerSos(phone);
    await findStatus('Alert sent');
    await endOccupancy(backOffice, resident);
    await pressButton('OK');
    await pressButton(/Alert sent/);
    await findStatus('Alert sent');
    return resident;
  }

  test("offers the number of the alert's estate", async () => {
    await arrangeActiveAlert();

    expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
  });

  test('says where a new alert would go', async () => {
    await arrangeActiveAlert();

    expect(screen.getByText(/previous property. A new one goes to Flat 3B · Harbour View/)).toBeOnTheScreen();
  });

  test('the resident can cancel the alert', async () => {
    const resident = await arrangeActiveAlert();

    await cancelAlert("I'm safe, cancel");

    await findStatus('Alert cancelled');
    expect(await listAlerts(resident)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe("when an active alert's occupancy ends and no property remains", () => {
  async function arrangeActiveAlert() {
    const scenario = await arrangeSentAlert();
    await endOccupancy(backOffice, scenario.resident);
    await pressButton('OK');
    await findStatus('Alert sent');
    return scenario;
  }

  test('the resident can cancel the alert', async () => {
    const { resident } = await arrangeActiveAlert();

    await cancelAlert("I'm safe, cancel");

    await findStatus('Alert cancelled');
    expect(await listAlerts(resident)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('offers the call instead of "Alert again"', async () => {
    await arrangeActiveAlert();

    expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Alert again' })).toBeNull();
  });

  test("follows security's status changes", async () => {
    const { alert } = await arrangeActiveAlert();

    await resolveSosAlert(backOffice, alert.id);

    expect(await findStatus('Your alert is resolved')).toBeOnTheScreen();
  });
});

test('shows an alert as sent when its response was lost before the occupancy ended', async () => {
  const { resident, phone } = await arrangeResident();
  phone.network.injectFault(POST_SOS, 'drop-response', 1);
  await triggerSos(phone);
  await findStatus('Your alert is not sent yet');
  await endOccupancy(backOffice, resident);
  await pressButton('OK');

  await advanceClock(phone, 10_000);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
});
