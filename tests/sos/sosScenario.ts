import { act, screen, waitFor } from '@testing-library/react-native';
import { createResident } from '../../server/tests/support/fixtures';
import { startSecurityListener, type SecurityListener } from '../../server/tests/support/securityListener';
import { pressButton, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';
import type { FakeLocationProvider } from '../support/FakeLocationProvider';
import { createPhone, type Phone } from '../support/phone';

export const POST_SOS = /^POST \/sos$/;
export const CALL_SECURITY = 'Call security · 011 555 0142';
export const HOME_SOS_CARD = /Emergency\? Alert security/;

const listeners: SecurityListener[] = [];
afterEach(() => listeners.splice(0).forEach((listener) => listener.stop()));

/** A resident on Home, and security listening on the database. */
export async function arrangeResident(location: Partial<FakeLocationProvider> = {}) {
  const resident = await createResident(backOffice);
  const security = await startSecurityListener(backOffice);
  listeners.push(security);
  const phone = await createPhone();
  Object.assign(phone.locationProvider, location);
  await signInToHome(resident, { phone });
  return { resident, security, phone };
}

export function advanceClock(phone: Phone, durationMs: number) {
  return act(async () => phone.clock.advance(durationMs));
}

export async function startCountdown(buttonName: string | RegExp = HOME_SOS_CARD) {
  await pressButton(buttonName);
  await screen.findByText('Alerting security');
  // Lets the location stand-in answer.
  await act(async () => undefined);
}

export async function triggerSos(phone: Phone, buttonName?: string | RegExp) {
  await startCountdown(buttonName);
  await advanceClock(phone, 5000);
}

export function findStatus(title: string) {
  return screen.findByRole('heading', { name: title });
}

export async function cancelAlert(buttonName: string) {
  await pressButton(buttonName);
  await pressButton("Yes, I'm safe");
}

export async function listAlerts({ residentId }: { residentId: string }) {
  return (await backOffice.query('SELECT * FROM sos_alerts WHERE resident_id = $1 ORDER BY created_at', [residentId]))
    .rows;
}

export function waitForAlerts(resident: { residentId: string }, expectedAlerts: object[]) {
  return waitFor(async () => expect(await listAlerts(resident)).toMatchObject(expectedAlerts));
}

export function waitForAttemptCount(phone: Phone, expectedCount: number) {
  return waitFor(() => expect(phone.network.countRequests(POST_SOS)).toBe(expectedCount), { interval: 5 });
}

/** A resident on the SOS tab with an alert that the server has. */
export async function arrangeSentAlert(location?: Partial<FakeLocationProvider>) {
  const scenario = await arrangeResident(location);
  await triggerSos(scenario.phone);
  await findStatus('Alert sent');
  const [alert] = await listAlerts(scenario.resident);
  return { ...scenario, alert };
}

/** A resident on the SOS tab, in airplane mode, whose first attempt has failed. */
export async function arrangeQueuedAlert() {
  const scenario = await arrangeResident();
  scenario.phone.setAirplaneMode(true);
  await triggerSos(scenario.phone);
  await findStatus('Your alert is not sent yet');
  await waitForAttemptCount(scenario.phone, 1);
  return scenario;
}
