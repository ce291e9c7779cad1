import { runTransaction, type BackOffice, type BackOfficePool } from '../../server/dev/back-office/connection';
import { insertEstate, insertOccupancy, insertProperty, insertResident } from '../../server/dev/back-office/residents';
import { HARBOUR_VIEW, WILLOW_CREEK } from './estates';
import { seedFinances } from './finances';
import { seedIssues } from './issues';
import { HARBOUR_VIEW_NOTICES, seedNotices, WILLOW_CREEK_NOTICES } from './notices';
import { TEST_PASSWORD, TEST_RESIDENTS } from './testLogins';

async function seedDatabase(backOffice: BackOffice): Promise<void> {
  const willowCreekId = await insertEstate(backOffice, WILLOW_CREEK);
  const harbourViewId = await insertEstate(backOffice, HARBOUR_VIEW);
  const unit14Id = await insertProperty(backOffice, {
    estateId: willowCreekId,
    unitLabel: 'Unit 14',
    paymentReference: 'WCE-0014',
  });
  const unit27Id = await insertProperty(backOffice, {
    estateId: willowCreekId,
    unitLabel: 'Unit 27',
    paymentReference: 'WCE-0027',
  });
  const flat3BId = await insertProperty(backOffice, { estateId: harbourViewId, unitLabel: 'Flat 3B' });

  const password = TEST_PASSWORD;
  const thandiId = await insertResident(backOffice, {
    ...TEST_RESIDENTS.twoProperties,
    password,
    phone: '082 555 0199',
  });
  const pieterId = await insertResident(backOffice, { ...TEST_RESIDENTS.oneProperty, password });
  await insertResident(backOffice, { ...TEST_RESIDENTS.noProperties, password });
  await insertOccupancy(backOffice, { residentId: thandiId, propertyId: unit14Id });
  await insertOccupancy(backOffice, { residentId: thandiId, propertyId: flat3BId, role: 'tenant' });
  await insertOccupancy(backOffice, { residentId: pieterId, propertyId: unit27Id });

  const willowCreekLedger = { timezone: WILLOW_CREEK.timezone, monthlyLevyCents: 245_000 };
  await seedFinances(backOffice, { ...willowCreekLedger, propertyId: unit14Id, standing: 'arrears' });
  await seedFinances(backOffice, { ...willowCreekLedger, propertyId: unit27Id, standing: 'settled' });
  await seedFinances(backOffice, {
    propertyId: flat3BId,
    timezone: HARBOUR_VIEW.timezone,
    monthlyLevyCents: 18_500,
    standing: 'credit',
  });

  await seedNotices(backOffice, willowCreekId, WILLOW_CREEK_NOTICES);
  await seedNotices(backOffice, harbourViewId, HARBOUR_VIEW_NOTICES);
  await seedIssues(backOffice, { residentId: thandiId, propertyId: unit14Id });
  await seedIssues(backOffice, { residentId: pieterId, propertyId: unit27Id }, ['in_progress', 'closed']);
}

export async function seedIfEmpty(backOffice: BackOfficePool): Promise<void> {
  const { rowCount } = await backOffice.query('SELECT FROM estates LIMIT 1');
  if (rowCount === 0) await runTransaction(backOffice, seedDatabase);
}
