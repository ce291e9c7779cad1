import { queryId, type BackOffice } from '../../dev/back-office/connection';
import { insertStatement } from '../../dev/back-office/finances';
import { insertIssue, setIssueStatus } from '../../dev/back-office/issues';
import { insertNotice } from '../../dev/back-office/notices';
import { getRelativeDate } from '../support/fixtures';
import { databaseOwner, type ResidentWithDevice } from './pushScenario';

// Each function makes one write that causes a push, and returns the id of the record that the push opens.

export function postStatement(backOffice: BackOffice, { propertyId }: ResidentWithDevice) {
  const period = { periodStart: getRelativeDate(-30), periodEnd: getRelativeDate(-1) };
  return insertStatement(backOffice, { propertyId, ...period, closingBalance: '1850.00' });
}

export function postNotice(backOffice: BackOffice, { estateId }: ResidentWithDevice) {
  return insertNotice(backOffice, { estateId, title: 'Water off on Tuesday' });
}

export async function startIssue(backOffice: BackOffice, resident: ResidentWithDevice) {
  const issueId = await insertIssue(backOffice, { ...resident, title: 'Gate motor stuck' });
  await setIssueStatus(backOffice, issueId, 'in_progress');
  return issueId;
}

export async function acknowledgeSos(backOffice: BackOffice, { residentId, propertyId }: ResidentWithDevice) {
  const alertId = await queryId(
    databaseOwner,
    'INSERT INTO sos_alerts (resident_id, property_id) VALUES ($1, $2) RETURNING id',
    [residentId, propertyId],
  );
  await backOffice.query("UPDATE sos_alerts SET status = 'acknowledged' WHERE id = $1", [alertId]);
  return alertId;
}
