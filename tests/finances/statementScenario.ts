import { insertStatement, type StatementInput } from '../../server/dev/back-office/finances';
import { attachStatementPdf } from '../../server/dev/back-office/statementPdf';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

interface ScenarioOptions extends Partial<StatementInput> {
  unitLabel?: string;
  hasPdf?: boolean;
}

/** Signs in a resident who has a December 2026 statement. */
export async function arrangeStatement({ unitLabel = 'Unit 14', hasPdf = true, ...statement }: ScenarioOptions = {}) {
  const resident = await createResident(backOffice, { unitLabel });
  const period = { periodStart: '2026-12-01', periodEnd: '2026-12-31' };
  const statementId = await insertStatement(backOffice, { propertyId: resident.propertyId, ...period, ...statement });
  if (hasPdf) await attachStatementPdf(backOffice, statementId);
  return { ...resident, phone: await signInToHome(resident) };
}

export async function openStatement() {
  await pressTab('Finances');
  await pressTab('Statements');
  await pressButton(/^December 2026 statement/);
}

export function createLines(...amounts: string[]) {
  return amounts.map((amount, index) => ({ date: '2026-12-01', description: `Line ${index + 1}`, amount }));
}
