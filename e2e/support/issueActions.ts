import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';

export function getCard(page: Page, text: string) {
  return page.getByRole('button', { name: text }).filter({ visible: true });
}

export async function fillReport(page: Page, title: string, category = 'Plumbing') {
  await page.getByRole('radio', { name: category }).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
}

export async function chooseGalleryPhotos(page: Page, jpegs: Buffer[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Gallery')]);
  await fileChooser.setFiles(jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
  await expect(page.getByLabel('Preparing photos')).toBeHidden();
}

/** Waits until `count` photos on the current screen have been decoded. */
export async function waitForPhotos(page: Page, count: number) {
  const images = page.getByRole('img', { name: /^Photo \d of \d$/ });
  const countDecoded = () =>
    images.evaluateAll((elements) => elements.filter((image) => (image as HTMLImageElement).naturalWidth > 0).length);
  await expect.poll(countDecoded).toBe(count);
}

/** Changes both the browser's connection and, through its events, what NetInfo reports. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.evaluate(() =>
    (navigator as Navigator & { connection?: EventTarget }).connection?.dispatchEvent(new Event('change')),
  );
}

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
export async function takePhoto(page: Page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await pressButton(page, 'Take photo');
}
