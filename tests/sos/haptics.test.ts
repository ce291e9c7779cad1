import { notificationAsync } from 'expo-haptics';
import {
  advanceClock,
  arrangeQueuedAlert,
  arrangeResident,
  arrangeSentAlert,
  findStatus,
  startCountdown,
  triggerSos,
  waitForAttemptCount,
} from './sosScenario';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const playNotification = jest.mocked(notificationAsync);
beforeEach(() => playNotification.mockReset().mockResolvedValue());

function countHaptics(expectedType: string) {
  return playNotification.mock.calls.filter(([type]) => type === expectedType).length;
}

test('plays a warning for each second of the countdown', async () => {
  const { phone } = await arrangeResident();

  await startCountdown();
  for (let second = 0; second < 5; second++) await advanceClock(phone, 1000);

  expect(countHaptics('warning')).toBe(5);
});

test('plays success once the server has the alert', async () => {
  await arrangeSentAlert();

  expect(countHaptics('success')).toBe(1);
});

test('plays one error and no success while attempts keep failing', async () => {
  const { phone } = await arrangeQueuedAlert();

  for (const attemptCount of [2, 3]) {
    await advanceClock(phone, 10_000);
    await waitForAttemptCount(phone, attemptCount);
  }

  expect([countHaptics('error'), countHaptics('success')]).toEqual([1, 0]);
});

test('sends the alert when haptics are unavailable', async () => {
  playNotification.mockRejectedValue(new Error('Haptics are unavailable'));
  const { phone } = await arrangeResident();

  await triggerSos(phone);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
});
