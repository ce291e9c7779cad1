import { randomUUID } from 'node:crypto';
import { insertLevyCharge, insertStatement, setBalance } from '../../dev/back-office/finances';
import { insertIssue, insertIssuePhoto, addStaffComment } from '../../dev/back-office/issues';
import { insertNotice } from '../../dev/back-office/notices';
import { attachStatementPdf } from '../../dev/back-office/statementPdf';
import { postSos } from '../sos/postSos';
import { createJpeg } from '../support/images';
import { resolveSchema, type Operation } from '../support/openApi';
import { backOffice, createSignedInResident } from '../support/testServer';
import type { ApiRequest } from './apiRequest';

/** Creates a resident with a record of every kind, so that no list in a response is empty. */
async function createResidentWithRecords(issueStatus: 'submitted' | 'resolved') {
  const resident = await createSignedInResident();
  const { propertyId, estateId, client } = resident;
  const jpeg = await createJpeg();

  await setBalance(backOffice, propertyId, '600.00');
  await insertLevyCharge(backOffice, { propertyId, amount: '600.00', dueDate: '2099-01-31' });
  const lines = [{ date: '2026-12-01', description: 'Monthly levy', amount: '600.00' }];
  const period = { periodStart: '2026-12-01', periodEnd: '2026-12-31' };
  const statementId = await insertStatement(backOffice, { propertyId, ...period, lines });
  await attachStatementPdf(backOffice, statementId);
  const issueId = await insertIssue(backOffice, { ...resident, status: issueStatus });
  await addStaffComment(backOffice, issueId, 'A plumber is on the way.');
  const photoId = await insertIssuePhoto(backOffice, issueId, jpeg);
  const noticeId = await insertNotice(backOffice, { estateId, title: 'Water off' });
  const { body: alert } = await postSos(resident);
  await client.post('/me/deletion-request').expect(201);

  const idsByCollection: Record<string, string> = {
    properties: propertyId,
    estates: estateId,
    statements: statementId,
    issues: issueId,
    notices: noticeId,
    sos: alert.id,
  };
  return { ...resident, jpeg, photoId, idsByCollection };
}

/** Returns a valid value for every parameter and body field of openapi.json, by name. */
async function arrangeValidValues({ operationId, path }: Operation): Promise<Record<string, unknown>> {
  const resident = await createResidentWithRecords(operationId === 'reopenIssue' ? 'resolved' : 'submitted');
  return {
    ...resident,
    id: resident.idsByCollection[path.split('/')[1] as string],
    clientId: randomUUID(),
    cursor: undefined,
    limit: 1,
    state: 'open',
    currentPassword: resident.password,
    newPassword: resident.password,
    locationType: 'common',
    commonArea: 'Pool',
    category: 'plumbing',
    title: 'Leaking tap',
    description: 'It drips all night.',
    text: 'Any news?',
    photo: resident.jpeg,
    token: randomUUID(),
    platform: 'ios',
    prefs: { statements: true, notices: true, issues: true, reminders: false },
    lat: -26.0412,
    lng: 28.0189,
    accuracyM: 12.5,
    locatedAt: '2026-12-01T10:00:00Z',
    triggeredAt: '2026-12-01T10:00:00Z',
    cancelledClientIds: [randomUUID()],
  };
}

/** Lists the parameters and body fields that openapi.json declares for `operation`. */
export function listInputs({ parameters = [], requestBody }: Operation) {
  const bodyFieldNames = Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
    Object.keys(resolveSchema(schema).properties ?? {}),
  );
  return [
    ...parameters.map(({ in: location, name }) => ({ location, name })),
    ...bodyFieldNames.map((name) => ({ location: 'body' as const, name })),
  ];
}

export type Input = ReturnType<typeof listInputs>[number];

export function replaceInput(request: ApiRequest, { location, name }: Input, value: unknown): ApiRequest {
  return { ...request, [location]: { ...request[location], [name]: value } };
}

/** Creates the records that `operation` needs, and returns a request that succeeds. */
export async function arrangeValidRequest(operation: Operation) {
  const values = await arrangeValidValues(operation);
  let request: ApiRequest = { accessToken: values.accessToken as string };
  for (const input of listInputs(operation)) {
    if (!(input.name in values)) throw new Error(`arrangeValidValues has no value for "${input.name}"`);
    request = replaceInput(request, input, values[input.name]);
  }
  return request;
}
