import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { insertIssue } from '../../dev/back-office/issues';
import { createJpeg, getTopRightColor } from '../support/images';
import { backOffice, createSignedInResident, databaseOwner } from '../support/testServer';

async function arrangeIssue() {
  const resident = await createSignedInResident();
  const path = `/issues/${await insertIssue(backOffice, resident)}`;
  return {
    ...resident,
    path,
    uploadPhoto: (content: Buffer, clientId = randomUUID()) =>
      resident.client.post(`${path}/photos`).field('clientId', clientId).attach('photo', content, 'photo.jpg'),
    downloadPhoto: async (photoId: string): Promise<Buffer> =>
      (await resident.client.get(`${path}/photos/${photoId}`).expect('Content-Type', 'image/jpeg')).body,
  };
}

it('stores a 4032×3024 photo with EXIF orientation 6 upright at 1200×1600', async () => {
  const { uploadPhoto, downloadPhoto } = await arrangeIssue();

  const { body } = await uploadPhoto(await createJpeg({ width: 4032, height: 3024, orientation: 6 }));

  const stored = await downloadPhoto(body.id);
  expect(body).toMatchObject({ objectKey: expect.any(String), width: 1200, height: 1600 });
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await getTopRightColor(stored)).toBe('red');
});

it('stores an 800×600 photo at its own size and without its GPS tags', async () => {
  const { uploadPhoto, downloadPhoto } = await arrangeIssue();
  const original = await createJpeg({ width: 800, height: 600, hasGpsTags: true });

  const { body } = await uploadPhoto(original);

  const { width, height, exif } = await sharp(await downloadPhoto(body.id)).metadata();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect({ width, height, exif }).toEqual({ width: 800, height: 600, exif: undefined });
});

it.each([
  [
    'a PNG',
    async () =>
      sharp(await createJpeg())
        .png()
        .toBuffer(),
    415,
    'photo_not_jpeg',
  ],
  ['an empty file', async () => Buffer.alloc(0), 415, 'photo_not_jpeg'],
  [
    'a truncated JPEG',
    async () => (await createJpeg({ width: 800, height: 600 })).subarray(0, -500),
    422,
    'photo_corrupt',
  ],
  ['a file over 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'photo_too_large'],
  ['a JPEG over 50 megapixels', () => createJpeg({ width: 8000, height: 6300 }), 413, 'photo_too_large'],
])('refuses %s and names the cause', async (_name, createContent, status, code) => {
  const { uploadPhoto } = await arrangeIssue();

  const response = await uploadPhoto(await createContent());

  expect(response.body).toMatchObject({ status, code });
});

it('refuses an upload without a file', async () => {
  const { client, path } = await arrangeIssue();

  const response = await client.post(`${path}/photos`).field('clientId', randomUUID());

  expect(response.body.errors).toEqual([{ field: 'photo', code: 'required' }]);
});

it('accepts five of eight concurrent uploads', async () => {
  const { uploadPhoto } = await arrangeIssue();
  const jpeg = await createJpeg();

  const responses = await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(jpeg)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409, 409, 409]);
});

it('answers concurrent repeats of the fifth photo with one row', async () => {
  const { uploadPhoto } = await arrangeIssue();
  const jpeg = await createJpeg();
  await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(jpeg)));
  const clientId = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(jpeg, clientId)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('lists photos in the order they were uploaded', async () => {
  const { client, path, uploadPhoto } = await arrangeIssue();
  for (const width of [30, 10, 20]) await uploadPhoto(await createJpeg({ width }));

  const response = await client.get(path);

  expect(response.body).toMatchObject({ photoCount: 3, photos: [{ width: 30 }, { width: 10 }, { width: 20 }] });
});

it("does not serve another issue's photo under the resident's own issue", async () => {
  const { body: otherPhoto } = await (await arrangeIssue()).uploadPhoto(await createJpeg());
  const { client, path } = await arrangeIssue();

  const response = await client.get(`${path}/photos/${otherPhoto.id}`);

  expect(response.status).toBe(404);
});

it("deletes a photo's bytes with its resident", async () => {
  const { residentId, uploadPhoto } = await arrangeIssue();
  const { body } = await uploadPhoto(await createJpeg());

  await backOffice.query('DELETE FROM residents WHERE id = $1', [residentId]);

  const { rowCount } = await databaseOwner.query('SELECT FROM media_objects WHERE object_key = $1', [body.objectKey]);
  expect(rowCount).toBe(0);
});
