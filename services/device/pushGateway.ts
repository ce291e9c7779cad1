import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n/i18n';
import { getPermissionState, type PermissionState } from './permissions';
import { parsePushTarget, PUSH_KINDS, type PushKind, type PushMessage, type PushTarget } from './pushMessage';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

/** The phone's push channel. `onMessage` and `onOpen` return the function that unsubscribes. */
export interface PushGateway {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt if the phone still allows it. */
  requestPermission: () => Promise<PermissionState>;
  /** Never prompts. Resolves to undefined without the permission, and rejects if the phone cannot get a token. */
  register: () => Promise<PushRegistration | undefined>;
  /** Invalidates the token and removes the delivered notifications. */
  unregister: () => Promise<void>;
  /** Reports a message that arrives while the app is in the foreground. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** Reports a tap on a notification, including the tap that launched the app. */
  onOpen: (listener: (target: PushTarget) => void) => () => void;
}

const CHANNEL_IMPORTANCE: Record<PushKind, Notifications.AndroidImportance> = {
  statement: Notifications.AndroidImportance.DEFAULT,
  notice: Notifications.AndroidImportance.HIGH,
  issue: Notifications.AndroidImportance.DEFAULT,
  reminder: Notifications.AndroidImportance.DEFAULT,
  sos: Notifications.AndroidImportance.MAX,
};

/** The server names a message's kind as its channel. Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of PUSH_KINDS) {
    const channel = { name: t(`push.kinds.${kind}`), importance: CHANNEL_IMPORTANCE[kind] };
    await Notifications.setNotificationChannelAsync(kind, channel);
  }
}

async function getPermission(): Promise<PermissionState> {
  return getPermissionState(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  await createAndroidChannels();
  return getPermissionState(await Notifications.requestPermissionsAsync());
}

async function register(): Promise<PushRegistration | undefined> {
  if ((await getPermission()) !== 'granted') return undefined;
  await createAndroidChannels();
  const { data: token } = await Notifications.getDevicePushTokenAsync();
  return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

async function unregister(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
}

// No notification handler is set, so the system shows nothing in the foreground, where the app has its own banner.
function onMessage(listener: (message: PushMessage) => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request: { content } }) => {
    const target = parsePushTarget(content.data);
    if (target) listener({ title: content.title ?? '', body: content.body ?? '', target });
  });
  return () => subscription.remove();
}

function onOpen(listener: (target: PushTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const target = parsePushTarget(response?.notification.request.content.data);
    // Otherwise the next subscriber would open the same record again.
    Notifications.clearLastNotificationResponse();
    if (target) listener(target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNativePushGateway(): PushGateway {
  return { getPermission, requestPermission, register, unregister, onMessage, onOpen };
}
