import { queryId, type BackOffice } from './connection';

export interface EstateInput {
  name: string;
  securityPhone: string;
  timezone: string;
  currency: string;
  officePhone?: string;
  officeEmail?: string;
  bankName?: string;
  bankAccountName?: string;
  bankAccountNumber?: string;
  bankBranchCode?: string;
}

export interface PropertyInput {
  estateId: string;
  unitLabel: string;
  paymentReference?: string;
}

export interface ResidentInput {
  fullName: string;
  email: string;
  password: string;
  phone?: string;
}

interface OccupancyKey {
  residentId: string;
  propertyId: string;
}

export interface OccupancyInput extends OccupancyKey {
  role?: 'owner' | 'tenant';
  historyStartDate?: string;
}

export function insertEstate(backOffice: BackOffice, estate: EstateInput): Promise<string> {
  return queryId(
    backOffice,
    `INSERT INTO estates (name, security_phone, timezone, currency, office_phone, office_email,
       bank_name, bank_account_name, bank_account_number, bank_branch_code)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [
      estate.name,
      estate.securityPhone,
      estate.timezone,
      estate.currency,
      estate.officePhone,
      estate.officeEmail,
      estate.bankName,
      estate.bankAccountName,
      estate.bankAccountNumber,
      estate.bankBranchCode,
    ],
  );
}

export function insertProperty(backOffice: BackOffice, property: PropertyInput): Promise<string> {
  return queryId(
    backOffice,
    'INSERT INTO properties (estate_id, unit_label, payment_reference) VALUES ($1, $2, $3) RETURNING id',
    [property.estateId, property.unitLabel, property.paymentReference],
  );
}

export async function setResidentPassword(backOffice: BackOffice, residentId: string, password: string): Promise<void> {
  await backOffice.query('SELECT set_resident_password($1, $2)', [residentId, password]);
}

export async function insertResident(backOffice: BackOffice, resident: ResidentInput): Promise<string> {
  const residentId = await queryId(
    backOffice,
    'INSERT INTO residents (full_name, email, phone) VALUES ($1, $2, $3) RETURNING id',
    [resident.fullName, resident.email, resident.phone],
  );
  await setResidentPassword(backOffice, residentId, resident.password);
  return residentId;
}

export async function insertOccupancy(backOffice: BackOffice, occupancy: OccupancyInput): Promise<void> {
  await backOffice.query(
    'INSERT INTO occupancies (resident_id, property_id, role, history_start_date) VALUES ($1, $2, $3, $4)',
    [occupancy.residentId, occupancy.propertyId, occupancy.role ?? 'owner', occupancy.historyStartDate],
  );
}

export async function endOccupancy(backOffice: BackOffice, { residentId, propertyId }: OccupancyKey): Promise<void> {
  await backOffice.query('UPDATE occupancies SET active = false WHERE resident_id = $1 AND property_id = $2', [
    residentId,
    propertyId,
  ]);
}

export function findResidentId(backOffice: BackOffice, email: string): Promise<string> {
  return queryId(backOffice, 'SELECT id FROM residents WHERE lower(email) = lower($1)', [email]);
}

export function findPropertyId(backOffice: BackOffice, unitLabel: string): Promise<string> {
  return queryId(backOffice, 'SELECT id FROM properties WHERE lower(unit_label) = lower($1)', [unitLabel]);
}
