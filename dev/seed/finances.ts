import type { BackOffice } from '../../server/dev/back-office/connection';
import { insertLevyCharge, insertStatement, setBalance } from '../../server/dev/back-office/finances';
import { attachStatementPdf } from '../../server/dev/back-office/statementPdf';
import { createLedger, type LedgerProfile } from './ledger';

const OLDEST_STATEMENTS_WITHOUT_PDF = 3;

export async function seedFinances(backOffice: BackOffice, profile: LedgerProfile): Promise<void> {
  const { statements, levies, balance } = createLedger(profile);
  for (const [index, statement] of statements.entries()) {
    const statementId = await insertStatement(backOffice, statement);
    if (index >= OLDEST_STATEMENTS_WITHOUT_PDF) await attachStatementPdf(backOffice, statementId);
  }
  for (const levy of levies) await insertLevyCharge(backOffice, levy);
  await setBalance(backOffice, profile.propertyId, balance);
}
