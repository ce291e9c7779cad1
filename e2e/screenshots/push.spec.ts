import type { Page } from '@playwright/test';
import type { FakePushGateway } from '../../dev/stand-ins/FakePushGateway';
import { insertIssue } from '../../server/dev/back-office/issues';
import { insertNotice } from '../../server/dev/back-office/notices';
import type { PushKind } from '../../services/device/pushMessage';
import { injectFault, pressButton, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createExtremeResident, createOrdinaryResident } from '../support/residents';
import { expect, test } from '../support/test';

// dev/index.ts exposes the gateway to the page.
declare const fakePush: FakePushGateway;

async function openNotificationSettings(page: Page) {
  await pressButton(page, /Settings/);
  await page.getByRole('heading', { name: 'Notifications' }).evaluate((heading) => heading.scrollIntoView());
}

async function allowNotifications(page: Page) {
  await openNotificationSettings(page);
  await Promise.all([page.waitForResponse(/\/devices$/), pressButton(page, 'Turn on notifications')]);
}

/** A capture can outlast the banner's timeout, so the message is emitted again until the capture ends. */
async function captureBanner(page: Page, name: string) {
  await expect(page.getByRole('button', { name: /^Notification: / })).toBeVisible();
  const timer = await page.evaluate(() => {
    const [message] = fakePush.deliveredMessages.slice(-1);
    return window.setInterval(() => message && fakePush.emitMessage({ ...message }), 2000);
  });
  await captureScreen(page, name);
  await page.evaluate((timerId) => window.clearInterval(timerId), timer);
  await pressButton(page, 'Dismiss notification');
}

test('notification settings', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice));
  await allowNotifications(page);
  await page.getByRole('switch', { name: 'Due reminders' }).click();
  await captureScreen(page, 'push/settings');

  await injectFault(page, /^\/devices/, 'no-connection');
  await page.getByRole('switch', { name: 'Notices' }).click();
  await page.getByText(/^Saved on this phone/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'push/settings-unsynced');
});

test('notification settings without the permission', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice));
  await openNotificationSettings(page);
  await captureScreen(page, 'push/settings-off');

  await page.evaluate(() => (fakePush.promptResult = 'blocked'));
  await pressButton(page, 'Turn on notifications');
  await waitForText(page, 'Your phone is blocking notifications');
  await captureScreen(page, 'push/settings-blocked');
});

test('banners', async ({ page, backOffice }) => {
  const resident = await createOrdinaryResident(backOffice);
  await insertIssue(backOffice, resident);
  await signInToHome(page, resident);
  await allowNotifications(page);
  await pressButton(page, 'Back');

  for (const kind of ['statement', 'issue', 'reminder', 'sos'] satisfies PushKind[]) {
    await page.evaluate((scriptedKind) => fakePush.emitScriptedMessage(scriptedKind), kind);
    await captureBanner(page, `push/banner-${kind}`);
  }
});

test('a banner with long text', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  await signInToHome(page, resident);
  await allowNotifications(page);
  await pressButton(page, 'Back');

  const title = 'Planned interruption of the water supply to the North Tower and the clubhouse on Tuesday';
  await insertNotice(backOffice, { estateId: resident.estateId, title });

  await captureBanner(page, 'push/banner-extreme');
});
