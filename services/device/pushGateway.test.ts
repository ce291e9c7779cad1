import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);
const target = { kind: 'issue', recordId: 'issue-1', estateId: 'estate-1', propertyId: 'property-1' };

function setPermission(granted: boolean) {
  const permission = { granted, canAskAgain: true, status: granted ? 'granted' : 'undetermined' };
  native.getPermissionsAsync.mockResolvedValue(permission as Notifications.NotificationPermissionsStatus);
}

function createNotification(data: Record<string, unknown>) {
  return { request: { content: { title: 'Title', body: 'Body', data } } } as Notifications.Notification;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('register returns the native token', async () => {
  setPermission(true);

  expect(await createNativePushGateway().register()).toEqual({ token: 'native-token', platform: 'ios' });
});

test('register neither prompts nor returns a token without the permission', async () => {
  setPermission(false);

  expect(await createNativePushGateway().register()).toBeUndefined();
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('register creates an Android channel for each kind', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setPermission(true);

  await createNativePushGateway().register();

  expect(native.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => `${id}: ${name}`)).toEqual([
    'statement: Statements',
    'notice: Notices',
    'issue: Issue updates',
    'reminder: Due reminders',
    'sos: SOS updates',
  ]);
});

test.each([
  ['reports a known kind', target, [[{ title: 'Title', body: 'Body', target }]]],
  ['ignores an unknown kind', { ...target, kind: 'parcel' }, []],
])('onMessage %s', (_description, data, expectedCalls) => {
  const listener = jest.fn();
  createNativePushGateway().onMessage(listener);

  native.addNotificationReceivedListener.mock.lastCall?.[0](createNotification(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('onOpen reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  const notification = createNotification({ ...target, 'google.message_id': '1' });
  native.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'default' });

  createNativePushGateway().onOpen(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
