import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getEstateDate, IS_UNPAID, sumOutstandingAmount } from '../finances/levyRules';
import type { Property } from './schemas';

export async function listProperties(database: Database, residentId: string): Promise<Property[]> {
  const { rows } = await sql<Property>`
    SELECT properties.id, estate_id AS "estateId", unit_label AS "unitLabel", role,
      payment_reference AS "paymentReference", balance,
      (SELECT ${sumOutstandingAmount(sql`due_date < ${getEstateDate(sql`estates.timezone`)}`)}
        FROM levy_charges WHERE property_id = properties.id AND ${IS_UNPAID}) AS "overdueAmount",
      json_build_object(
        'id', estates.id, 'name', name, 'securityPhone', security_phone, 'timezone', timezone, 'currency', currency,
        'officePhone', office_phone, 'officeEmail', office_email, 'bankName', bank_name,
        'bankAccountName', bank_account_name, 'bankAccountNumber', bank_account_number,
        'bankBranchCode', bank_branch_code
      ) AS estate
    FROM occupancies
    JOIN properties ON properties.id = occupancies.property_id
    JOIN estates ON estates.id = properties.estate_id
    LEFT JOIN accounts ON accounts.property_id = properties.id
    WHERE resident_id = ${residentId} AND active
    ORDER BY name, unit_label
  `.execute(database);
  return rows;
}
