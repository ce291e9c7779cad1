import {
  acknowledgeSosAlert,
  findActiveSosAlert,
  findActiveSosAlertId,
  resolveSosAlert,
} from '../../server/dev/back-office/sos';
import { createResident } from '../../server/tests/support/fixtures';
import { openApp, pressButton, submitSignIn, waitForText } from '../support/actions';
import { expect, test } from '../support/test';

test.use({ permissions: ['geolocation'], geolocation: { latitude: -26.0412, longitude: 28.0189, accuracy: 8 } });

test('a new resident alerts security from Home and follows the alert until it is resolved', async ({
  page,
  backOffice,
}) => {
  const resident = await createResident(backOffice);
  await openApp(page, { isOnboardingComplete: false });
  await submitSignIn(page, resident);
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow notifications');

  await pressButton(page, /Emergency\? Alert security/);
  await waitForText(page, 'Alert sent');
  // Before "Alert sent", the coordinates on screen are the phone's and not yet the server's.
  await waitForText(page, '−26.0412, 28.0189 · within 8 m');

  const alertId = await findActiveSosAlertId(backOffice, resident.residentId);
  expect(await findActiveSosAlert(backOffice, alertId)).toMatchObject({ unit_label: 'Unit 14', lat: -26.0412 });
  await acknowledgeSosAlert(backOffice, alertId);
  await waitForText(page, 'Security has seen your alert');

  await resolveSosAlert(backOffice, alertId);
  await waitForText(page, 'Your alert is resolved');
  await pressButton(page, 'Done');
  await waitForText(page, 'Tap to alert estate security');
});
