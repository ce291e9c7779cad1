import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { insertLevyCharge } from '../../dev/back-office/finances';
import { addStaffComment } from '../../dev/back-office/issues';
import { insertNotice } from '../../dev/back-office/notices';
import { declineDeletion } from '../../dev/back-office/privacy';
import type { ResidentOptions } from '../support/fixtures';
import { backOffice, createSignedInResident, databaseOwner, type SignedInResident } from '../support/testServer';

function createUniqueValues() {
  return {
    fullName: `Name ${randomUUID()}`,
    phone: `+27${randomInt(1e11, 1e12)}`,
    issueTitle: `Title ${randomUUID()}`,
    issueDescription: `Description ${randomUUID()}`,
    comment: `Comment ${randomUUID()}`,
    staffComment: `Staff comment ${randomUUID()}`,
    declineReason: `Reason ${randomUUID()}`,
    lat: `-26.${randomInt(1e9, 1e10)}1`,
    lng: `28.${randomInt(1e9, 1e10)}1`,
  };
}
type UniqueValues = ReturnType<typeof createUniqueValues>;

async function reportIssue({ client, propertyId }: SignedInResident, values: UniqueValues) {
  const fields = {
    locationType: 'unit',
    category: 'other',
    title: values.issueTitle,
    description: values.issueDescription,
  };
  const { body: issue } = await client
    .post('/issues')
    .send({ clientId: randomUUID(), propertyId, ...fields })
    .expect(201);
  await client.post(`/issues/${issue.id}/comments`).send({ clientId: randomUUID(), text: values.comment }).expect(201);
  await addStaffComment(backOffice, issue.id, values.staffComment);

  const noise = await sharp(randomBytes(32 * 32 * 3), { raw: { width: 32, height: 32, channels: 3 } })
    .jpeg()
    .toBuffer();
  const { body: photo } = await client
    .post(`/issues/${issue.id}/photos`)
    .field('clientId', randomUUID())
    .attach('photo', noise, 'photo.jpg')
    .expect(201);
  const { body: photoContent } = await client.get(`/issues/${issue.id}/photos/${photo.id}`).expect(200);
  return { issueId: issue.id as string, photoContent: photoContent as Buffer };
}

/** The due date is in the future, or deleteExpiredRows in a concurrent test file would delete the row. */
async function insertDueReminder({ residentId, propertyId }: SignedInResident) {
  const levyChargeId = await insertLevyCharge(backOffice, { propertyId, amount: '600.00', dueDate: '2099-01-31' });
  await databaseOwner.query(
    "INSERT INTO due_reminders (levy_charge_id, resident_id, due_date, stage) VALUES ($1, $2, '2099-01-31', 'due')",
    [levyChargeId, residentId],
  );
}

/** Gives the resident a row in every table that can hold their data, and a pending deletion request. */
export async function populateResident(resident: SignedInResident, values = createUniqueValues()) {
  const { client, residentId, propertyId, estateId, email } = resident;
  const { issueId, photoContent } = await reportIssue(resident, values);
  const location = { lat: Number(values.lat), lng: Number(values.lng) };
  await client
    .post('/sos')
    .send({ clientId: randomUUID(), propertyId, ...location })
    .expect(201);
  await client.post(`/notices/${await insertNotice(backOffice, { estateId, title: 'Water outage' })}/read`);
  const deviceToken = randomUUID();
  const prefs = { statements: true, notices: true, issues: true, reminders: false };
  await client.put('/devices').send({ token: deviceToken, platform: 'ios', prefs });
  await insertDueReminder(resident);
  await client.post('/auth/login').send({ email, password: 'not the password' }).expect(401);
  await client.post('/me/deletion-request').expect(201);
  await declineDeletion(backOffice, residentId, values.declineReason);
  await client.post('/me/deletion-request').expect(201);

  const textValues = [residentId, email, ...Object.values(values)];
  return {
    ...resident,
    issueId,
    deviceToken,
    photoContent,
    /** Unique to this resident, and stored as given. */
    textValues,
    /** `textValues`, the device token and the end of the photo's bytes. */
    personalValues: [...textValues, deviceToken, photoContent.subarray(-32).toString('hex')],
  };
}

export async function createPopulatedResident(options: ResidentOptions = {}) {
  const values = createUniqueValues();
  const resident = await createSignedInResident({ fullName: values.fullName, phone: values.phone, ...options });
  return populateResident(resident, values);
}
