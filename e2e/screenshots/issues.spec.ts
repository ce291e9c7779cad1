import type { Page } from '@playwright/test';
import { renderPicture } from '../../dev/seed/issuePictures';
import { seedIssues } from '../../dev/seed/issues';
import type { FakePhotoAccess } from '../../dev/stand-ins/FakePhotoAccess';
import { addStaffComment, insertIssue, insertIssuePhoto } from '../../server/dev/back-office/issues';
import { createResident } from '../../server/tests/support/fixtures';
import { injectFault, pressButton, pressTab, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import {
  chooseGalleryPhotos,
  fillReport,
  getCard,
  setOffline,
  takePhoto,
  waitForPhotos,
} from '../support/issueActions';
import { createExtremeResident, createOrdinaryResident } from '../support/residents';
import { test } from '../support/test';

declare const fakePhotoAccess: FakePhotoAccess;

async function sendReport(page: Page, title: string, category: string, photos: Buffer[] = []) {
  await pressButton(page, 'Report issue');
  await fillReport(page, title, category);
  if (photos.length > 0) await chooseGalleryPhotos(page, photos);
  await waitForPhotos(page, photos.length);
  await pressButton(page, 'Send report');
  await page.getByLabel('Add a comment').waitFor();
}

test('issues in every status', async ({ page, backOffice }) => {
  const resident = await createOrdinaryResident(backOffice);
  await seedIssues(backOffice, resident);
  await signInToHome(page, resident);
  await pressButton(page, '3 open issues');
  await waitForText(page, 'Street light out');
  await captureScreen(page, 'issues/issues-open');

  await getCard(page, 'Leak under the kitchen sink').click();
  await waitForPhotos(page, 2);
  await captureScreen(page, 'issues/issue-in-progress');
  await pressButton(page, 'Photo 2 of 2');
  await captureScreen(page, 'issues/issue-photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await getCard(page, 'Sprinkler runs all night').click();
  await pressButton(page, 'Withdraw issue');
  await captureScreen(page, 'issues/issue-withdraw');
  await pressButton(page, 'Cancel');
  await setOffline(page, true);
  await waitForText(page, 'This needs a connection');
  await captureScreen(page, 'issues/issue-submitted-offline');
  await setOffline(page, false);
  await pressButton(page, 'Back');

  await pressTab(page, 'Closed · 3');
  await captureScreen(page, 'issues/issues-closed');
  await getCard(page, 'Side gate does not latch').click();
  await page.getByRole('button', { name: 'Reopen issue' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'issues/issue-resolved');
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('report form and camera', async ({ page, backOffice }) => {
    await signInToHome(page, await createOrdinaryResident(backOffice));
    await pressTab(page, 'Issues');
    await waitForText(page, 'No open issues');
    await captureScreen(page, 'issues/issues-empty');
    await pressButton(page, 'Report issue');
    await captureScreen(page, 'issues/report-empty');
    await page.getByRole('radio', { name: 'Common area' }).click();
    await pressButton(page, 'Send report');
    await captureScreen(page, 'issues/report-errors');

    await page.getByLabel('Which common area?').fill('North gate');
    await fillReport(page, 'Side gate does not latch', 'Gate and access');
    await page.getByLabel('Description').fill('It swings open again after closing.');
    await chooseGalleryPhotos(page, [await renderPicture('gate'), await renderPicture('streetLight')]);
    await waitForPhotos(page, 2);
    await captureScreen(page, 'issues/report-filled');

    await pressButton(page, 'Camera');
    await page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();
    await captureScreen(page, 'issues/camera');
    await takePhoto(page);
    await waitForText(page, 'Retake');
    await captureScreen(page, 'issues/camera-review');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await captureScreen(page, 'issues/issues-draft');
    await pressTab(page, 'Home');
    await captureScreen(page, 'issues/home-issue-tiles');
  });
});

test('camera permission', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressButton(page, 'Report an issue');
  await pressButton(page, 'Camera');
  await waitForText(page, 'Show us the problem');
  await captureScreen(page, 'issues/camera-explainer');
  await pressButton(page, 'Allow camera');
  await waitForText(page, 'Open phone settings');
  await captureScreen(page, 'issues/camera-denied');
});

for (const [sourceName, refusal] of [
  ['Camera', 'blocked'],
  ['Gallery', 'denied'],
  ['Gallery', 'blocked'],
] as const) {
  test(`${sourceName} permission ${refusal}`, async ({ page, backOffice }) => {
    await signInToHome(page, await createResident(backOffice));
    await page.evaluate((state) => (fakePhotoAccess.refusal = state), refusal);
    await pressButton(page, 'Report an issue');
    await pressButton(page, sourceName);
    await waitForText(page, 'Open phone settings');
    await captureScreen(page, `issues/${sourceName.toLowerCase()}-${refusal}`);
  });
}

test('outbox states', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await seedIssues(backOffice, resident, ['in_progress']);
  await signInToHome(page, resident);
  await pressTab(page, 'Issues');
  const headers = { 'access-control-allow-origin': '*' };
  const failReports = (status: number) => page.route(/\/issues$/, (route) => route.fulfill({ status, headers }));

  await failReports(400);
  await sendReport(page, 'Noise from the pump room', 'Other');
  await waitForText(page, 'Not sent');
  await captureScreen(page, 'issues/issue-rejected');
  await pressButton(page, 'Back');

  await failReports(500);
  let failedAttempt = page.waitForResponse(/\/issues$/);
  await sendReport(page, 'Fallen branch on the path', 'Grounds');
  await failedAttempt;
  // Each reconnection ends the backoff.
  for (let attempt = 2; attempt <= 5; attempt++) {
    await waitForText(page, 'Queued');
    await setOffline(page, true);
    failedAttempt = page.waitForResponse(/\/issues$/);
    await setOffline(page, false);
    await failedAttempt;
  }
  await waitForText(page, 'Not sent — retry');
  await captureScreen(page, 'issues/issue-exhausted');
  await pressButton(page, 'Back');

  await setOffline(page, true);
  await page.unrouteAll();
  await sendReport(page, 'Side gate does not latch', 'Gate and access', [
    await renderPicture('gate'),
    await renderPicture('streetLight'),
  ]);
  await page.getByLabel('Add a comment').fill('The children can get out to the road.');
  await pressButton(page, 'Send comment');
  await captureScreen(page, 'issues/issue-queued');
  await pressButton(page, 'Back');
  await captureScreen(page, 'issues/issues-outbox');

  await injectFault(page, /photos$/, 'hang');
  await setOffline(page, false);
  await waitForText(page, 'Sending photo 1 of 2');
  await captureScreen(page, 'issues/issues-sending');
  await page.getByRole('button', { name: 'Discard', exact: true }).first().click();
  await captureScreen(page, 'issues/issues-discard');
});

test('a refused photo', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await pressTab(page, 'Issues');
  const headers = { 'access-control-allow-origin': '*', 'content-type': 'application/problem+json' };
  const json = { code: 'photo_corrupt' };
  await page.route(/photos$/, (route) => route.fulfill({ status: 422, headers, json }), { times: 1 });
  await sendReport(page, 'Street light out', 'Electrical', [
    await renderPicture('gate'),
    await renderPicture('streetLight'),
  ]);
  await waitForText(page, 'Sent without 1 photo');
  await captureScreen(page, 'issues/issue-photo-refused');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'issues/report-photos-only');
});

test('long text and five photos', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  const issueId = await insertIssue(backOffice, {
    ...resident,
    title: 'Water is coming through the ceiling of the lower basement beside the lift shafts',
    description: `${'It runs down the wall and pools by the distribution board. '.repeat(4)}${'W'.repeat(60)}`,
    category: 'gate_access',
    commonArea: 'Lower basement parking, level minus three, between bays 214 and 231, north side',
    status: 'acknowledged',
  });
  for (const scene of ['gate', 'branch', 'leakingTrap', 'streetLight', 'swollenFloor'] as const) {
    await insertIssuePhoto(backOffice, issueId, await renderPicture(scene));
  }
  await addStaffComment(backOffice, issueId, `See https://example.com/${'a'.repeat(80)}`);
  await signInToHome(page, resident);
  await pressTab(page, 'Issues');
  await waitForText(page, 'Water is coming');
  await captureScreen(page, 'issues/issues-extreme');
  await getCard(page, 'Water is coming').click();
  await waitForPhotos(page, 5);
  await page.getByLabel('Add a comment').fill('Too long. '.repeat(101));
  await captureScreen(page, 'issues/issue-extreme');
});

for (const fault of ['hang', 'server-error', 'no-connection'] as const) {
  test(`list with nothing cached: ${fault}`, async ({ page, backOffice }) => {
    await injectFault(page, /^\/issues/, fault);
    await signInToHome(page, await createResident(backOffice));
    await pressTab(page, 'Issues');
    await captureScreen(page, `issues/issues-${fault}`);
  });

  test(`detail with nothing cached: ${fault}`, async ({ page, backOffice }) => {
    const resident = await createResident(backOffice);
    await insertIssue(backOffice, { ...resident, title: 'Street light out' });
    await injectFault(page, /^\/issues\/.+/, fault);
    await signInToHome(page, resident);
    await pressTab(page, 'Issues');
    await getCard(page, 'Street light out').click();
    await captureScreen(page, `issues/issue-${fault}`);
  });
}

test('query a charge', async ({ page, backOffice }) => {
  await signInToHome(page, await createOrdinaryResident(backOffice));
  await pressTab(page, 'Finances');
  await pressTab(page, 'Statements');
  await page.getByRole('button', { name: ' statement, ' }).first().click();
  await page
    .getByRole('button', { name: /levy.*\. Balance/i })
    .first()
    .click();
  await captureScreen(page, 'issues/statement-line');
  await pressButton(page, 'Query this charge');
  await captureScreen(page, 'issues/report-charge-query');
});
