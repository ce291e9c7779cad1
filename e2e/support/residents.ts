import { WILLOW_CREEK } from '../../dev/seed/estates';
import { seedFinances } from '../../dev/seed/finances';
import type { LedgerProfile } from '../../dev/seed/ledger';
import type { BackOffice } from '../../server/dev/back-office/connection';
import { insertLevyCharge, setBalance } from '../../server/dev/back-office/finances';
import { createResident, getRelativeDate } from '../../server/tests/support/fixtures';

/** A resident of their own estate with the seed's two years of finances. */
export async function createOrdinaryResident(backOffice: BackOffice, standing: LedgerProfile['standing'] = 'arrears') {
  const resident = await createResident(backOffice, { estate: WILLOW_CREEK, paymentReference: 'WCE-0014' });
  const { propertyId } = resident;
  await seedFinances(backOffice, { propertyId, timezone: WILLOW_CREEK.timezone, monthlyLevyCents: 245_000, standing });
  return resident;
}

/** A resident with long names and an overdue balance of seven digits. */
export async function createExtremeResident(backOffice: BackOffice) {
  const resident = await createResident(backOffice, {
    fullName: 'Maria-Magdalena Wolfeschlegelsteinhausen van der Westhuizen',
    unitLabel: 'Penthouse 1204, North Tower East Wing',
    paymentReference: 'THE-RESIDENCES-NORTH-TOWER-PH-1204',
    estate: {
      ...WILLOW_CREEK,
      name: 'The Residences at Kingfisher Lakes Golf and Country Estate',
      securityPhone: '+27 (0)11 555 0142',
    },
  });
  const { propertyId } = resident;
  const description = 'Special levy for the replacement of the lifts, the roof and the perimeter fence';
  await setBalance(backOffice, propertyId, '1234567.89');
  await insertLevyCharge(backOffice, {
    propertyId,
    description,
    amount: '2234567.89',
    paidAmount: '1000000',
    dueDate: getRelativeDate(-400),
  });
  return resident;
}
