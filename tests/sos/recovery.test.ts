import { screen } from '@testing-library/react-native';
import { findHome, pressButton } from '../support/actions';
import type { Phone } from '../support/phone';
import {
  advanceClock,
  arrangeResident,
  CALL_SECURITY,
  findStatus,
  POST_SOS,
  triggerSos,
  waitForAlerts,
} from './sosScenario';

// React logs the error that the boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

/** Has Home refetch a resident that it cannot render. */
async function causeRenderError(phone: Phone) {
  const body = JSON.stringify({ fullName: 404 });
  phone.network.injectFault(/^GET \/me$/, { status: 200, headers: { 'content-type': 'application/json' }, body });
  phone.restartApp();
  await screen.findByText('Something went wrong');
  phone.network.clearFaults();
}

test('a render error shows a recovery screen that offers "Call security"', async () => {
  const { phone } = await arrangeResident();

  await causeRenderError(phone);

  expect(screen.getByRole('button', { name: CALL_SECURITY })).toBeOnTheScreen();
});

test('"Try again" discards the response that failed to render and returns to Home', async () => {
  const { phone } = await arrangeResident();
  await causeRenderError(phone);

  await pressButton('Try again');

  expect(await findHome()).toBeOnTheScreen();
  expect(await screen.findByText(/, Thandi$/)).toBeOnTheScreen();
});

test('a queued alert keeps retrying behind the recovery screen', async () => {
  const { resident, phone } = await arrangeResident();
  phone.network.injectFault(POST_SOS, 'drop-request');
  await triggerSos(phone);
  await findStatus('Your alert is not sent yet');
  await causeRenderError(phone);

  await advanceClock(phone, 10_000);

  await waitForAlerts(resident, [{ status: 'sent' }]);
});
