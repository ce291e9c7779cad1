import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { POST_PHOTO, sendReport } from '../issues/issueActions';
import { pressButton, pressTab, waitUntilStored } from '../support/actions';
import { CAPTIVE_PORTAL } from '../support/NetworkProxy';
import {
  advanceClock,
  arrangeQueuedAlert,
  arrangeResident,
  arrangeSentAlert,
  cancelAlert,
  findStatus,
  listAlerts,
  POST_SOS,
  startCountdown,
  triggerSos,
  waitForAlerts,
  waitForAttemptCount,
} from './sosScenario';

const POST_CANCEL = /^POST \/sos\/.*\/cancel$/;

const setItem = jest.mocked(AsyncStorage.setItem);
const storeItem = setItem.getMockImplementation();
afterEach(() => setItem.mockImplementation(storeItem));

test('is offline for 20 retries, 10 s apart, then delivers once', async () => {
  const { resident, security, phone } = await arrangeQueuedAlert();
  for (let attemptCount = 2; attemptCount <= 21; attemptCount++) {
    await advanceClock(phone, 10_000);
    await waitForAttemptCount(phone, attemptCount);
  }

  // The connectivity monitor still reports offline.
  phone.network.setConnected(true);
  await advanceClock(phone, 10_000);

  await findStatus('Alert sent');
  const alerts = await listAlerts(resident);
  expect(alerts).toHaveLength(1);
  expect(await security.countNotifications(alerts[0].id)).toBe(1);
});

test('is sent while a photo upload hangs', async () => {
  const { phone } = await arrangeResident();
  phone.network.injectFault(POST_PHOTO, 'hang');
  await pressTab('Issues');
  await sendReport(phone, 'Broken gate', [80]);
  await waitFor(() => expect(phone.network.countRequests(POST_PHOTO)).toBe(1));
  await pressButton('Back');
  await pressTab('SOS');

  await triggerSos(phone, 'SOS, alert estate security');

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
});

test('retries at once when the connection returns', async () => {
  const { phone } = await arrangeQueuedAlert();

  phone.setAirplaneMode(false);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
});

test('says that retries need the app open', async () => {
  await arrangeQueuedAlert();

  expect(screen.getByText(/every 10 seconds, but only while the app is open/)).toBeOnTheScreen();
});

test('survives a restart and carries its original trigger time', async () => {
  const { resident, phone } = await arrangeResident();
  await advanceClock(phone, -600_000);
  phone.setAirplaneMode(true);
  await triggerSos(phone);
  const triggeredAt = new Date(phone.clock.getTime());
  await waitUntilStored(phone, triggeredAt.toISOString());
  screen.unmount();

  phone.setAirplaneMode(false);
  phone.launchApp();

  await waitForAlerts(resident, [{ triggered_at: triggeredAt, lat: -26.0412 }]);
});

test('says on Home that an alert queued hours ago has been sent at launch', async () => {
  const { phone } = await arrangeResident();
  await advanceClock(phone, -6 * 3_600_000);
  phone.setAirplaneMode(true);
  await triggerSos(phone);
  await waitUntilStored(phone, new Date(phone.clock.getTime()).toISOString());
  screen.unmount();

  phone.setAirplaneMode(false);
  phone.launchApp();
  await pressButton(/Your earlier alert is now sent/);

  expect(await screen.findByText(/6 hours after you pressed SOS/)).toBeOnTheScreen();
});

test("is sent although the phone's storage is full", async () => {
  const { phone } = await arrangeResident();
  await startCountdown();
  setItem.mockRejectedValue(new Error('database or disk is full'));

  await advanceClock(phone, 5000);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
});

test.each([
  { cause: 'a captive portal', fault: CAPTIVE_PORTAL },
  { cause: 'a server error', fault: { status: 503 } },
  { cause: 'a lost response', fault: 'drop-response' as const },
])('shows as not sent after $cause, then delivers one alert', async ({ fault }) => {
  const { resident, phone } = await arrangeResident();
  phone.network.injectFault(POST_SOS, fault, 1);
  await triggerSos(phone);
  await findStatus('Your alert is not sent yet');

  await advanceClock(phone, 10_000);

  await findStatus('Alert sent');
  expect(await listAlerts(resident)).toHaveLength(1);
});

describe('cancellation', () => {
  test('of a request that never arrived creates no alert', async () => {
    const { resident, phone } = await arrangeQueuedAlert();
    await cancelAlert('Cancel alert');

    phone.setAirplaneMode(false);

    expect(await screen.findByText("We've stopped sending it.")).toBeOnTheScreen();
    expect(await listAlerts(resident)).toEqual([]);
  });

  test('after a lost response tells security', async () => {
    const { resident, security, phone } = await arrangeResident();
    phone.network.injectFault(POST_SOS, 'drop-response');
    await triggerSos(phone);
    await findStatus('Your alert is not sent yet');

    await cancelAlert('Cancel alert');

    await waitForAlerts(resident, [{ status: 'cancelled' }]);
    const [alert] = await listAlerts(resident);
    expect(await security.countNotifications(alert.id)).toBe(2);
  });

  test('shows as not cancelled until the server has it, also after a restart', async () => {
    const { resident, alert, phone } = await arrangeSentAlert();
    phone.setAirplaneMode(true);
    await cancelAlert("I'm safe, cancel");
    await waitUntilStored(phone, `"cancelledClientIds":["${alert.client_id}"]`);
    phone.restartApp();
    await pressTab('SOS');
    await findStatus('Your alert is not cancelled yet');

    phone.setAirplaneMode(false);

    await findStatus('Alert cancelled');
    expect(await listAlerts(resident)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('that hangs neither delays nor cancels a new alert', async () => {
    const { resident, phone } = await arrangeSentAlert();
    phone.network.injectFault(POST_CANCEL, 'hang', 1);
    await cancelAlert("I'm safe, cancel");
    await waitFor(() => expect(phone.network.countRequests(POST_CANCEL)).toBe(1));

    await triggerSos(phone, 'Send a new alert');
    await findStatus('Alert sent');
    await advanceClock(phone, 10_000);

    expect(await listAlerts(resident)).toMatchObject([{ status: 'sent' }]);
    expect(phone.network.countRequests(POST_CANCEL)).toBe(1);
  });
});
