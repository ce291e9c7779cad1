import { act, screen, waitFor } from '@testing-library/react-native';
import type { PushMessage } from '@/services/device/pushMessage';
import { signInToHome } from '../support/actions';
import { databaseOwner } from '../support/database';
import { createPhone, type Phone } from '../support/phone';

type Resident = Parameters<typeof signInToHome>[0];

const connectedPhones: Phone[] = [];
afterEach(() => connectedPhones.splice(0).forEach(({ pushGateway }) => pushGateway.disconnect()));

/** The preferences that the server holds for `token`, or undefined if it is not registered. */
export async function findServerPreferences(token: string) {
  const { rows } = await databaseOwner.query('SELECT prefs FROM device_tokens WHERE token = $1', [token]);
  return rows[0]?.prefs;
}

export function waitForServerPreferences({ pushGateway }: Phone, expected: object) {
  return waitFor(async () => expect(await findServerPreferences(pushGateway.token)).toMatchObject(expected));
}

/** Signs in on a phone that receives the server's pushes. Resolves once its token is registered. */
export async function signInWithPush(resident: Resident, unitLabel?: string) {
  const phone = await createPhone();
  connectedPhones.push(phone);
  phone.pushGateway.connect(process.env.TEST_API_URL as string);
  await signInToHome(resident, { phone, unitLabel });
  await waitForServerPreferences(phone, {});
  return phone;
}

export async function waitForDelivery({ pushGateway }: Phone): Promise<PushMessage> {
  await waitFor(() => expect(pushGateway.deliveredMessages).not.toEqual([]));
  return pushGateway.deliveredMessages[0] as PushMessage;
}

export function tapNotification({ pushGateway }: Phone, message: PushMessage) {
  act(() => pushGateway.openMessage(message));
}

export const BANNER_NAME = /^Notification: /;

export function findBanner() {
  return screen.findByRole('button', { name: BANNER_NAME });
}
