import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { acknowledgeSosAlert, resolveSosAlert } from '../../server/dev/back-office/sos';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, pressTab, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone } from '../support/phone';
import {
  advanceClock,
  arrangeResident,
  arrangeSentAlert,
  CALL_SECURITY,
  cancelAlert,
  findStatus,
  listAlerts,
  triggerSos,
  waitForAlerts,
} from './sosScenario';

test("follows security's status changes without the event stream", async () => {
  const resident = await createResident(backOffice);
  const phone = await createPhone();
  phone.network.injectFault(/^GET \/events/, 'hang');
  await signInToHome(resident, { phone });
  await triggerSos(phone);
  await findStatus('Alert sent');

  await acknowledgeSosAlert(backOffice, (await listAlerts(resident))[0].id);

  expect(await findStatus('Security has seen your alert')).toBeOnTheScreen();
});

test('urges a call when the alert is unacknowledged after 30 s', async () => {
  const { phone } = await arrangeResident();
  await advanceClock(phone, -36_000);

  await triggerSos(phone);

  expect(await screen.findByText(/Security hasn't responded yet/)).toBeOnTheScreen();
});

test("dials the estate's security number", async () => {
  await arrangeSentAlert();
  const openUrl = jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  await pressButton(CALL_SECURITY);

  expect(openUrl).toHaveBeenLastCalledWith('tel:0115550142');
});

test('opens the active alert from Home after an offline restart, with no countdown', async () => {
  const { alert, phone } = await arrangeSentAlert();
  await waitUntilStored(phone, alert.id);
  phone.setAirplaneMode(true);
  phone.restartApp();

  await pressButton(/Alert sent/);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
  expect(screen.queryByText('Alerting security')).toBeNull();
});

test('notifies security again on "Alert again"', async () => {
  const { resident, security, alert, phone } = await arrangeSentAlert();
  await acknowledgeSosAlert(backOffice, alert.id);

  await triggerSos(phone, 'Alert again');

  await waitForAlerts(resident, [{ id: alert.id, status: 'sent' }]);
  expect(await security.countNotifications(alert.id)).toBe(2);
});

test('cancels on "I\'m safe, cancel"', async () => {
  const { resident } = await arrangeSentAlert();

  await cancelAlert("I'm safe, cancel");

  await findStatus('Alert cancelled');
  expect(await listAlerts(resident)).toMatchObject([{ status: 'cancelled' }]);
});

test('returns to the SOS button when a resolved alert is dismissed', async () => {
  const { alert } = await arrangeSentAlert();
  await resolveSosAlert(backOffice, alert.id);
  await findStatus('Your alert is resolved');

  await pressButton('Done');

  expect(await screen.findByText('Tap to alert estate security')).toBeOnTheScreen();
});

describe('on another property', () => {
  async function arrangeAlertOnOtherProperty() {
    const resident = await createResident(backOffice);
    const estate = { name: 'Harbour View', securityPhone: '021 555 0100' };
    const otherProperty = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B', estate });
    const phone = await signInToHome(resident, { unitLabel: 'Unit 14' });
    await triggerSos(phone);
    await findStatus('Alert sent');
    await pressTab('Home');
    await pressButton(/Switch property$/);
    await pressButton(/Flat 3B/);
    await findHome('Flat 3B');
    await pressButton(/Alert sent/);
    return { resident, phone, otherProperty };
  }

  test("shows the alert with its own estate's number", async () => {
    await arrangeAlertOnOtherProperty();

    expect(await screen.findByText(/This alert is for Unit 14 · Willow Creek Estate/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
  });

  test('"Alert again" moves the alert to the active property', async () => {
    const { resident, phone, otherProperty } = await arrangeAlertOnOtherProperty();

    await triggerSos(phone, 'Alert again');

    await waitForAlerts(resident, [{ property_id: otherProperty.propertyId }]);
  });
});

test('keeps showing the alert when a response that predates it arrives late', async () => {
  const latestAlertPattern = /^GET \/sos\/latest/;
  const phone = await createPhone();
  const releaseEarlierResponse = phone.network.holdResponse(latestAlertPattern);
  phone.network.injectFault(latestAlertPattern, 'drop-request');
  await signInToHome(await createResident(backOffice), { phone });
  await triggerSos(phone);
  await findStatus('Alert sent');

  releaseEarlierResponse();

  // A later fetch starts, and fails, only after the earlier one has settled.
  await screen.findByText("We can't check for updates right now.");
  expect(screen.getByRole('heading', { name: 'Alert sent' })).toBeOnTheScreen();
});
