import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { createResident } from '../../server/tests/support/fixtures';
import { createJpeg } from '../../server/tests/support/images';
import { listStoredIssues, type StoredIssue } from '../../server/tests/support/storedIssues';
import { fillField, pressButton, pressControl, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';
import type { Phone } from '../support/phone';

export const POST_ISSUE = /^POST \/issues$/;
export const POST_PHOTO = /^POST \/issues\/.+\/photos$/;
export const POST_COMMENT = /^POST \/issues\/.+\/comments$/;

/** Signs a new resident in and opens the Issues tab. */
export async function arrangeIssuesTab() {
  const resident = await createResident(backOffice);
  const phone = await signInToHome(resident);
  await pressTab('Issues');
  await screen.findByText('No open issues');
  return { resident, phone };
}

/** Adds gallery photos of these widths, each 60 px high. */
export async function addPhotos(phone: Phone, widths: number[]) {
  phone.photoLibrary.selection = await Promise.all(widths.map((width) => createJpeg({ width })));
  await pressButton('Gallery');
  await screen.findByRole('button', { name: `Remove photo ${widths.length}` });
}

export async function fillReport(phone: Phone, title: string, photoWidths: number[] = []) {
  await pressButton('Report issue');
  await pressControl('radio', 'Plumbing');
  await fillField('Title', title);
  if (photoWidths.length > 0) await addPhotos(phone, photoWidths);
}

/** Goes from the Issues tab to the new report's detail. */
export async function sendReport(phone: Phone, title: string, photoWidths: number[] = []) {
  await fillReport(phone, title, photoWidths);
  await pressButton('Send report');
  await screen.findByLabelText('Add a comment');
}

export async function sendComment(text: string) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
  await screen.findByText(text);
}

/** Loads a displayed photo as the native image view would, from the image cache or else its URI, and returns its width. */
export async function loadPhotoWidth(phone: Phone, label: string) {
  const image = (await screen.findAllByLabelText(label)).find(({ props }) => props.source);
  const [{ uri, headers, cacheKey }] = image?.props.source;
  const content = phone.imageCache.images.get(cacheKey) ?? (await fetch(uri, { headers }));
  return (await sharp(Buffer.from(await content.arrayBuffer())).metadata()).width;
}

/** Ends the sender's backoff until `isDone`, as each return to the foreground does. */
export function skipBackoffUntil(phone: Phone, isDone: () => unknown) {
  return waitFor(async () => {
    if (screen.queryAllByText(/^Sending/).length === 0) {
      phone.setForeground(false);
      phone.setForeground(true);
    }
    expect(await isDone()).toBeTruthy();
  });
}

export function waitForStoredIssues({ residentId }: { residentId: string }, expected: Partial<StoredIssue>[]) {
  return waitFor(async () => expect(await listStoredIssues(backOffice, residentId)).toMatchObject(expected));
}

export function waitForEmptyOutbox(phone: Phone) {
  return waitFor(async () => expect(await phone.dumpStorage()).toContain('{"items":[],"drafts"'));
}
