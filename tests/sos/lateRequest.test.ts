import { resolveSosAlert } from '../../server/dev/back-office/sos';
import { backOffice } from '../support/database';
import type { Phone } from '../support/phone';
import { arrangeQueuedAlert, cancelAlert, findStatus, listAlerts, triggerSos } from './sosScenario';

/** Returns the function that delivers the queued request to the server, as a network that had delayed it would. */
async function captureQueuedRequest(phone: Phone) {
  const body = /"request":(\{.*?\})/.exec(await phone.dumpStorage())?.[1];
  const tokens = await phone.tokenStorage.load();
  const headers = { authorization: `Bearer ${tokens?.accessToken}`, 'content-type': 'application/json' };
  return () => fetch(`${process.env.TEST_API_URL}/sos`, { method: 'POST', headers, body });
}

test('a cancelled request that arrives after a newer alert has closed raises no alert', async () => {
  const { resident, phone } = await arrangeQueuedAlert();
  const deliverCancelledRequest = await captureQueuedRequest(phone);
  await cancelAlert('Cancel alert');
  await triggerSos(phone, 'Send a new alert');
  phone.setAirplaneMode(false);
  await findStatus('Alert sent');
  await resolveSosAlert(backOffice, (await listAlerts(resident))[0].id);

  const response = await deliverCancelledRequest();

  expect(await listAlerts(resident)).toMatchObject([{ status: 'resolved' }]);
  expect(await response.json()).toMatchObject({ code: 'sos_request_cancelled' });
});
