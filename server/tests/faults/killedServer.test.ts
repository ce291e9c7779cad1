import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertIssue } from '../../dev/back-office/issues';
import { createJpeg } from '../support/images';
import { createClient, createDeployment, PROCESS_TEST_OPTIONS } from './deployment';

describe('when the server is killed', PROCESS_TEST_OPTIONS, () => {
  it('keeps each acknowledged photo, and stores each retried photo once', async () => {
    const { backOffice, databaseOwner, startInstance, createSignedInResident } = await createDeployment();
    const firstInstance = await startInstance();
    const resident = await createSignedInResident(firstInstance.url);
    const issueIds = await Promise.all([1, 2, 3].map(() => insertIssue(backOffice, resident)));
    const photos = issueIds.flatMap((issueId) => [1, 2, 3, 4, 5].map(() => ({ issueId, clientId: randomUUID() })));
    const jpeg = await createJpeg({ width: 1600, height: 1200 });
    const uploadPhotos = (serverUrl: string) =>
      photos.map(async ({ issueId, clientId }) => {
        const request = createClient(serverUrl, resident.accessToken).post(`/issues/${issueId}/photos`);
        const { status, body } = await request.field('clientId', clientId).attach('photo', jpeg, 'photo.jpg');
        return { status, id: body.id };
      });

    const uploads = uploadPhotos(firstInstance.url);
    const settledUploads = Promise.allSettled(uploads);
    await Promise.race(uploads);
    await firstInstance.stop('SIGKILL');
    const retries = await Promise.all(uploadPhotos((await startInstance()).url));

    const acknowledgedIds = (await settledUploads).flatMap((upload) => ('value' in upload ? [upload.value.id] : []));
    const existingIds = retries.filter(({ status }) => status === 200).map(({ id }) => id);
    const { rows } = await databaseOwner.query(
      'SELECT id FROM issue_photos FULL JOIN media_objects USING (object_key) ORDER BY id',
    );
    expect(existingIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(rows.map(({ id }) => id)).toEqual(retries.map(({ id }) => id).sort());
  });

  // SIGSTOP leaves the connections open, like a host that has lost power.
  it.each(['SIGKILL', 'SIGSTOP'] as const)('another instance resumes its push deliveries after %s', async (signal) => {
    const { startInstance, beginPushDeliveries, waitForPushes } = await createDeployment();
    const firstInstance = await startInstance();
    const tokens = await beginPushDeliveries(3);

    firstInstance.child.kill(signal);
    await startInstance();

    // Each token has the interrupted request and the one that succeeded.
    expect(await waitForPushes()).toEqual([...tokens, ...tokens].sort());
  });
});
