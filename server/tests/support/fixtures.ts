// Shared by the server, app and browser tests, so it imports no test framework.
import { randomUUID } from 'node:crypto';
import type { BackOffice } from '../../dev/back-office/connection';
import {
  insertEstate,
  insertOccupancy,
  insertProperty,
  insertResident,
  type EstateInput,
  type OccupancyInput,
  type PropertyInput,
  type ResidentInput,
} from '../../dev/back-office/residents';

export interface PropertyOptions extends Partial<PropertyInput> {
  estate?: Partial<EstateInput>;
}

export interface ResidentOptions extends PropertyOptions, Partial<ResidentInput>, Partial<OccupancyInput> {}

/** Creates a property, in a new estate unless `estateId` is given. */
export async function createProperty(backOffice: BackOffice, options: PropertyOptions = {}) {
  const estateId =
    options.estateId ??
    (await insertEstate(backOffice, {
      name: 'Willow Creek Estate',
      securityPhone: '011 555 0142',
      timezone: 'Africa/Johannesburg',
      currency: 'ZAR',
      ...options.estate,
    }));
  const propertyId = await insertProperty(backOffice, { unitLabel: 'Unit 14', ...options, estateId });
  return { estateId, propertyId };
}

/** Creates a resident with random credentials and no occupancy. */
export async function createUnlinkedResident(backOffice: BackOffice, options: Partial<ResidentInput> = {}) {
  const {
    fullName = 'Thandi Mokoena',
    email = `${randomUUID()}@example.com`,
    password = randomUUID(),
    phone,
  } = options;
  const residentId = await insertResident(backOffice, { fullName, email, password, phone });
  return { residentId, fullName, email, password };
}

/** Links the resident to a new property, or to an existing one if `propertyId` and `estateId` are given. */
export async function addOccupancy(backOffice: BackOffice, residentId: string, options: ResidentOptions = {}) {
  const property = options.propertyId
    ? { propertyId: options.propertyId, estateId: options.estateId as string }
    : await createProperty(backOffice, options);
  await insertOccupancy(backOffice, { ...options, residentId, propertyId: property.propertyId });
  return property;
}

/** Creates a resident with one active occupancy. */
export async function createResident(backOffice: BackOffice, options: ResidentOptions = {}) {
  const resident = await createUnlinkedResident(backOffice, options);
  return { ...resident, ...(await addOccupancy(backOffice, resident.residentId, options)) };
}

/** Returns the date `dayOffset` days from today in `timeZone`, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number, timeZone = 'Africa/Johannesburg') {
  const today = new Date().toLocaleDateString('en-CA', { timeZone });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}
