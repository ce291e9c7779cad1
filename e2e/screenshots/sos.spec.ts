import type { Page } from '@playwright/test';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { acknowledgeSosAlert, findActiveSosAlertId, resolveSosAlert } from '../../server/dev/back-office/sos';
import { expireSession } from '../../server/tests/support/databaseOwner';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import {
  injectFault,
  openApp,
  pressButton,
  pressTab,
  signInToHome,
  submitSignIn,
  waitForText,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { doubleTextSize } from '../support/doubleTextSize';
import { createExtremeResident, createOrdinaryResident } from '../support/residents';
import { expect, test } from '../support/test';

const HOME_SOS_CARD = /Emergency\? Alert security/;

/** The countdown reads the page's time, so it stands still until the returned function advances that time. */
async function freezeTime(page: Page) {
  let time = Date.now();
  await page.clock.setFixedTime(time);
  return (durationMs: number) => page.clock.setFixedTime((time += durationMs));
}

test.describe('with location', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: -26.0412, longitude: 28.0189, accuracy: 8 } });

  test('an alert from ready to resolved', async ({ page, backOffice }) => {
    const resident = await createOrdinaryResident(backOffice);
    const advanceTime = await freezeTime(page);
    await signInToHome(page, resident);
    await captureScreen(page, 'sos/home');
    await pressTab(page, 'SOS');
    await waitForText(page, 'Location is on');
    await captureScreen(page, 'sos/ready');

    await pressButton(page, 'SOS, alert estate security');
    await advanceTime(2000);
    await expect(page.getByRole('timer', { name: '3 seconds left' })).toBeVisible();
    await captureScreen(page, 'sos/countdown');

    await advanceTime(3000);
    await waitForText(page, 'Waiting for security to respond.');
    await captureScreen(page, 'sos/sent');

    await advanceTime(30_000);
    await waitForText(page, "Security hasn't responded yet");
    await captureScreen(page, 'sos/unacknowledged');

    const alertId = await findActiveSosAlertId(backOffice, resident.residentId);
    await acknowledgeSosAlert(backOffice, alertId);
    await waitForText(page, 'Security has seen your alert');
    await captureScreen(page, 'sos/acknowledged');
    await pressTab(page, 'Home');
    await captureScreen(page, 'sos/home-acknowledged');

    await pressTab(page, 'SOS');
    await resolveSosAlert(backOffice, alertId);
    await waitForText(page, 'Your alert is resolved');
    await captureScreen(page, 'sos/resolved');
  });

  test('extreme: a delayed alert with an old fix, seen from another property, then cancelled', async ({
    page,
    backOffice,
  }) => {
    const resident = await createExtremeResident(backOffice);
    await addOccupancy(backOffice, resident.residentId);
    await signInToHome(page, resident, 'Penthouse');
    await pressButton(page, HOME_SOS_CARD);
    await waitForText(page, 'Alert sent');
    await backOffice.query(
      `UPDATE sos_alerts SET triggered_at = now() - interval '4 minutes', located_at = now() - interval '6 hours'
       WHERE resident_id = $1`,
      [resident.residentId],
    );
    await pressTab(page, 'Home');
    await pressButton(page, /Switch property$/);
    await page.getByRole('button', { name: 'Unit 14' }).click();
    await pressButton(page, /Alert sent/);
    await waitForText(page, 'From 6 hours before your alert');
    await captureScreen(page, 'sos/extreme');

    await injectFault(page, /^\/sos/, 'no-connection');
    await pressButton(page, "I'm safe, cancel");
    await captureScreen(page, 'sos/confirm-cancel');
    await pressButton(page, "Yes, I'm safe");
    await waitForText(page, 'Your alert is not cancelled yet');
    await captureScreen(page, 'sos/cancellation-not-sent');

    await page.unrouteAll();
    await waitForText(page, "We've told security that you're safe.");
    await captureScreen(page, 'sos/cancelled');
  });
});

test('an alert delivered hours late', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await pressButton(page, HOME_SOS_CARD);
  await waitForText(page, 'Alert sent');
  await backOffice.query("UPDATE sos_alerts SET triggered_at = now() - interval '6 hours' WHERE resident_id = $1", [
    resident.residentId,
  ]);
  await waitForText(page, '6 hours after you pressed SOS');
  await captureScreen(page, 'sos/delivered-late');
});

test('no location and no connection', async ({ page, context, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressTab(page, 'SOS');
  await waitForText(page, 'Location is off');
  await captureScreen(page, 'sos/ready-no-location');

  await injectFault(page, /^\/sos$/, 'hang');
  await pressButton(page, 'SOS, alert estate security');
  await waitForText(page, 'Sending your alert');
  await captureScreen(page, 'sos/sending');

  // The request that hangs must time out by itself.
  await waitForText(page, 'Your alert is not sent yet');
  await context.setOffline(true);
  await captureScreen(page, 'sos/not-sent');

  await pressButton(page, 'Cancel alert');
  await pressButton(page, "Yes, I'm safe");
  await waitForText(page, "We've stopped sending it.");
  await captureScreen(page, 'sos/withdrawn');
  await pressButton(page, 'Done');
  await captureScreen(page, 'sos/ready-offline');
});

test('Cancel is visible at 320 pt with text doubled', async ({ page, backOffice }) => {
  await signInToHome(page, await createExtremeResident(backOffice));
  await freezeTime(page);
  await pressButton(page, HOME_SOS_CARD);
  await waitForText(page, 'Alerting security');

  await doubleTextSize(page);
  await captureScreen(page, 'sos/countdown-large-text');
  await page.setViewportSize({ width: 320, height: 568 });

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('session expired with an unsent alert', async ({ page, backOffice, databaseOwner }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  const advanceTime = await freezeTime(page);
  await pressButton(page, HOME_SOS_CARD);
  await expireSession(databaseOwner, resident.residentId);
  await advanceTime(5000);
  await waitForText(page, 'Your SOS alert was not sent');
  await captureScreen(page, 'sos/session-expired');
});

test('access ended during the countdown', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B' });
  await signInToHome(page, resident, 'Unit 14');
  const advanceTime = await freezeTime(page);
  await pressButton(page, HOME_SOS_CARD);
  await endOccupancy(backOffice, resident);
  await advanceTime(5000);
  await pressButton(page, 'OK');
  await pressButton(page, /Your alert was not sent/);
  await captureScreen(page, 'sos/refused');
});

test('access ended during an alert, with and without another property', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  const otherProperty = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B' });
  await signInToHome(page, resident, 'Unit 14');
  await pressButton(page, HOME_SOS_CARD);
  await waitForText(page, 'Alert sent');
  await acknowledgeSosAlert(backOffice, await findActiveSosAlertId(backOffice, resident.residentId));

  await endOccupancy(backOffice, resident);
  await pressButton(page, 'OK');
  await pressButton(page, /Security has seen your alert/);
  await waitForText(page, 'This alert is for your previous property');
  await captureScreen(page, 'sos/previous-property');

  await endOccupancy(backOffice, { ...resident, propertyId: otherProperty.propertyId });
  await pressButton(page, 'OK');
  await waitForText(page, 'No properties linked');
  await captureScreen(page, 'sos/no-properties');

  await pressButton(page, "I'm safe, cancel");
  await pressButton(page, "Yes, I'm safe");
  await waitForText(page, "We've told security that you're safe.");
  await captureScreen(page, 'sos/no-properties-cancelled');
});

test('sign-out with an unsent cancellation', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressButton(page, HOME_SOS_CARD);
  await waitForText(page, 'Alert sent');
  await injectFault(page, /\/cancel$/, 'no-connection');
  await pressButton(page, "I'm safe, cancel");
  await pressButton(page, "Yes, I'm safe");
  await pressTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await waitForText(page, 'you cancelled your SOS alert');
  await captureScreen(page, 'sos/sign-out-unsent-cancellation');
});

test('onboarding', async ({ page, backOffice }) => {
  await openApp(page, { isOnboardingComplete: false });
  await submitSignIn(page, await createResident(backOffice));
  await waitForText(page, 'Help security find you');
  await captureScreen(page, 'sos/onboarding-location');

  await pressButton(page, 'Not now');
  await waitForText(page, 'Know when it matters');
  await captureScreen(page, 'sos/onboarding-notifications');
});

test('recovery screen', async ({ page, backOffice }) => {
  // React logs the error that the boundary catches.
  await page.addInitScript(() => (console.error = () => undefined));
  await signInToHome(page, await createResident(backOffice));
  await page.route(/\/me$/, (route) =>
    route.fulfill({ json: { fullName: 404 }, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.reload();
  await waitForText(page, 'Something went wrong');
  // In a browser the stack navigator sets the page's height in --vh, and stops updating it once it has unmounted.
  await page.evaluate(() => document.documentElement.style.setProperty('--vh', '1vh'));
  await captureScreen(page, 'sos/recovery');
});
