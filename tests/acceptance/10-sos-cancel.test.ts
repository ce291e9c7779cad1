import { screen } from '@testing-library/react-native';
import { advanceClock, arrangeResident, listAlerts, startCountdown } from '../sos/sosScenario';
import { pressButton } from '../support/actions';

test('Acceptance check 10, SOS cancel: Cancel during the countdown creates no alert', async () => {
  const { resident, phone } = await arrangeResident();
  await startCountdown();
  await advanceClock(phone, 4000);

  await pressButton('Cancel');
  await advanceClock(phone, 60_000);

  expect(await screen.findByText('Tap to alert estate security')).toBeOnTheScreen();
  expect(phone.network.countRequests(/^POST \/sos/)).toBe(0);
  expect(await listAlerts(resident)).toEqual([]);
});
