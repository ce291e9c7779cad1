import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceClock, arrangeResident, findStatus, POST_SOS, startCountdown, waitForAlerts } from './sosScenario';

test('names the estate that will be alerted', async () => {
  await arrangeResident();

  await startCountdown();

  const countdown = within(screen.getByLabelText('Alerting security'));
  expect(countdown.getByText('Unit 14 · Willow Creek Estate')).toBeOnTheScreen();
});

test('sends nothing before the five seconds have passed', async () => {
  const { phone } = await arrangeResident();
  await startCountdown();

  await advanceClock(phone, 4999);

  expect(screen.getByRole('timer', { name: '1 second left' })).toBeOnTheScreen();
  expect(phone.network.countRequests(POST_SOS)).toBe(0);
});

test('announces the estate, the remaining seconds and the result', async () => {
  const { phone } = await arrangeResident();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await startCountdown();
  for (let second = 0; second < 5; second++) await advanceClock(phone, 1000);
  await findStatus('Alert sent');

  expect(announce.mock.calls.flat()).toEqual([
    'Alerting security at Willow Creek Estate in 5 seconds.',
    '3',
    '2',
    '1',
    expect.stringMatching(/^Sending your alert/),
    expect.stringMatching(/^Alert sent/),
  ]);
});

test("cancels on Android's back button", async () => {
  const { phone } = await arrangeResident();
  await startCountdown();

  fireEvent(screen.getByLabelText('Alerting security'), 'requestClose');
  await advanceClock(phone, 5000);

  expect(screen.getByText('Tap to alert estate security')).toBeOnTheScreen();
});

test('sends at once when the app goes to the background', async () => {
  const { resident, phone } = await arrangeResident();
  await startCountdown();

  phone.setForeground(false);

  await waitForAlerts(resident, [{ status: 'sent', lat: -26.0412 }]);
});
