import { seedIssues } from '../../dev/seed/issues';
import { addStaffComment } from '../../server/dev/back-office/issues';
import { createResident } from '../../server/tests/support/fixtures';
import { createJpeg, getTopRightColor } from '../../server/tests/support/images';
import { listStoredIssues } from '../../server/tests/support/storedIssues';
import { injectFault, pressButton, pressTab, signInToHome, waitForText } from '../support/actions';
import {
  chooseGalleryPhotos,
  fillReport,
  getCard,
  setOffline,
  takePhoto,
  waitForPhotos,
} from '../support/issueActions';
import { expect, test } from '../support/test';

test.use({ permissions: ['camera'] });

test('a report made offline survives a reload and arrives once, with upright photos', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await setOffline(page, true);
  await pressButton(page, 'Report an issue');
  await fillReport(page, 'Leak in the basement');
  await chooseGalleryPhotos(page, [
    await createJpeg({ width: 4032, height: 3024, orientation: 6 }),
    await createJpeg({ width: 800, height: 600, hasGpsTags: true }),
  ]);
  await waitForPhotos(page, 2);
  await pressButton(page, 'Send report');
  await waitForText(page, 'Queued');
  await page.getByLabel('Add a comment').fill('It is getting worse.');
  await pressButton(page, 'Send comment');
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(2);

  // The page itself needs the network to reload, so only the API stays unreachable.
  await injectFault(page, /./, 'no-connection');
  await setOffline(page, false);
  await page.reload();
  await pressTab(page, 'Issues');
  await getCard(page, '2 photos · saved on this phone').click();
  await waitForPhotos(page, 2);
  await setOffline(page, true);
  await page.unrouteAll();
  await setOffline(page, false);

  await expect
    .poll(() => listStoredIssues(backOffice, resident.residentId))
    .toMatchObject([
      { title: 'Leak in the basement', photoSizes: ['1200x1600', '800x600'], comments: ['It is getting worse.'] },
    ]);
  const { rows } = await backOffice.query(
    `SELECT issue_id, content FROM issue_photos JOIN media_objects USING (object_key) JOIN issues ON issues.id = issue_id
     WHERE reporter_id = $1 AND height = 1600`,
    [resident.residentId],
  );
  expect(await getTopRightColor(rows[0].content)).toBe('red');
  await addStaffComment(backOffice, rows[0].issue_id, 'A plumber is on the way.');
  await page.reload();
  await pressTab(page, 'Issues');
  await getCard(page, 'Leak in the basement').click();
  await waitForText(page, 'A plumber is on the way.');
  await waitForPhotos(page, 2);
});

test('a resident retakes a photo with the in-app camera and sends one', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await pressButton(page, 'Report an issue');
  await fillReport(page, 'Cracked tile');

  await pressButton(page, 'Camera');
  await takePhoto(page);
  await pressButton(page, 'Retake');
  await takePhoto(page);
  await pressButton(page, 'Use photo');
  await waitForPhotos(page, 1);
  await pressButton(page, 'Send report');

  await expect
    .poll(() => listStoredIssues(backOffice, resident.residentId))
    .toMatchObject([{ photoSizes: [expect.any(String)] }]);
});

test('the first error scrolls into view on a small phone', async ({ page, backOffice }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await signInToHome(page, await createResident(backOffice));
  await pressButton(page, 'Report an issue');
  await page.getByRole('radio', { name: 'Common area' }).click();
  await page.getByRole('button', { name: 'Gallery' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Send report');

  await expect(page.getByText('Tell us which common area this is in.')).toBeInViewport();
});

test('the viewer pages to the next photo and zooms it with a double tap', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await seedIssues(backOffice, resident, ['in_progress']);
  await signInToHome(page, resident);
  await pressTab(page, 'Issues');
  await getCard(page, 'Leak under the kitchen sink').click();
  await pressButton(page, 'Photo 1 of 2');
  const secondPhoto = page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' }).first();
  await expect(secondPhoto).toBeAttached();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect(secondPhoto).toBeInViewport({ ratio: 0.99 });
  await page.mouse.dblclick(195, 400);

  await expect.poll(async () => (await secondPhoto.boundingBox())?.width).toBeGreaterThan(900);
});
