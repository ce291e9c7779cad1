import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection';
import { getEstateDate, IS_UNPAID, sumOutstandingAmount } from '../finances/levyRules';
import type { Property } from './schemas';

export function listProperties(database: Database, residentId: string): Promise<Property[]> {
  const today = getEstateDate(sql.ref('estates.timezone'));
  return database
    .selectFrom('occupancies')
    .innerJoin('properties', 'properties.id', 'occupancies.property_id')
    .innerJoin('estates', 'estates.id', 'properties.estate_id')
    .leftJoin('accounts', 'accounts.property_id', 'properties.id')
    .select(({ ref }) => [
      'properties.id',
      'estate_id as estateId',
      'unit_label as unitLabel',
      'role',
      'payment_reference as paymentReference',
      'balance',
      sql<string>`(
        SELECT ${sumOutstandingAmount(sql`due_date < ${today}`)}
        FROM levy_charges WHERE property_id = properties.id AND ${IS_UNPAID}
      )`.as('overdueAmount'),
      jsonBuildObject({
        id: ref('estates.id'),
        name: ref('name'),
        securityPhone: ref('security_phone'),
        timezone: ref('timezone'),
        currency: ref('currency'),
        officePhone: ref('office_phone'),
        officeEmail: ref('office_email'),
        bankName: ref('bank_name'),
        bankAccountName: ref('bank_account_name'),
        bankAccountNumber: ref('bank_account_number'),
        bankBranchCode: ref('bank_branch_code'),
      }).as('estate'),
    ])
    .where('resident_id', '=', residentId)
    .where('active', '=', true)
    .orderBy('name')
    .orderBy('unit_label')
    .execute();
}
