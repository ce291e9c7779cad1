import { act, screen } from '@testing-library/react-native';
import { acknowledgeSosAlert, findActiveSosAlert } from '../../server/dev/back-office/sos';
import { pressButton } from '../support/actions';
import { backOffice } from '../support/database';
import { createFix } from '../support/FakeLocationProvider';
import {
  arrangeResident,
  arrangeSentAlert,
  CALL_SECURITY,
  cancelAlert,
  findStatus,
  triggerSos,
  waitForAlerts,
} from './sosScenario';

test('sends on time with the age of a 6-hour-old fix when the current fix times out', async () => {
  const locatedAt = new Date(Date.now() - 6 * 3_600_000);
  const lastKnownFix = createFix({ locatedAt: locatedAt.toISOString() });

  const { alert } = await arrangeSentAlert({ currentFix: undefined, lastKnownFix });

  expect(screen.getByText(/From 6 hours before your alert/)).toBeOnTheScreen();
  expect(await findActiveSosAlert(backOffice, alert.id)).toMatchObject({ lat: -26.0412, located_at: locatedAt });
});

test('prefers the current fix to the last known one', async () => {
  const { alert } = await arrangeSentAlert({ currentFix: createFix({ lat: 1 }), lastKnownFix: createFix({ lat: 2 }) });

  expect(alert.lat).toBe(1);
});

test('sends on time with no dialog and offers the call when location services are off', async () => {
  const { alert, phone } = await arrangeSentAlert({ availability: 'servicesOff' });

  expect(alert.lat).toBeNull();
  expect(phone.locationProvider).toMatchObject({ promptCount: 0, currentFixRequestCount: 0 });
  expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
});

test('adds a late fix to the alert and leaves its status alone', async () => {
  const { resident, alert, phone } = await arrangeSentAlert({ currentFix: undefined });
  await acknowledgeSosAlert(backOffice, alert.id);

  phone.locationProvider.emitFix(createFix());

  await waitForAlerts(resident, [{ status: 'acknowledged', lat: -26.0412 }]);
});

test('does not store or send a fix that arrives after cancellation', async () => {
  const { phone } = await arrangeSentAlert({ currentFix: undefined });
  await cancelAlert("I'm safe, cancel");
  await findStatus('Alert cancelled');

  await act(async () => phone.locationProvider.emitFix(createFix()));

  expect(await phone.dumpStorage()).not.toContain('26.0412');
  expect(phone.network.countRequests(/\/location$/)).toBe(0);
});

test('does not prompt for the permission while the alert is unsent', async () => {
  const { phone } = await arrangeResident({ availability: 'undetermined' });
  phone.setAirplaneMode(true);

  await triggerSos(phone);

  await findStatus('Your alert is not sent yet');
  expect(phone.locationProvider.promptCount).toBe(0);
});

test('prompts after the first alert is sent, then adds the location to it', async () => {
  const { resident, phone } = await arrangeSentAlert({ availability: 'undetermined' });

  expect(await screen.findByText('Location shared')).toBeOnTheScreen();
  expect(phone.locationProvider.promptCount).toBe(1);
  await waitForAlerts(resident, [{ lat: -26.0412 }]);
});

test('adds the location when the resident allows it after an earlier refusal', async () => {
  const { resident } = await arrangeSentAlert({ availability: 'denied' });

  await pressButton('Allow location');

  await waitForAlerts(resident, [{ lat: -26.0412 }]);
});

test("adds the location on return from the phone's settings", async () => {
  const { resident, phone } = await arrangeSentAlert({ availability: 'blocked' });
  phone.setForeground(false);
  phone.locationProvider.availability = 'granted';

  phone.setForeground(true);

  await waitForAlerts(resident, [{ lat: -26.0412 }]);
});
