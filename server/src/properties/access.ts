import { requireRecord } from '../http/problems';

/** A resident's right to one property. Every access check goes through this module. */
export interface Occupancy {
  propertyId: string;
  estateId: string;
  timezone: string;
  /** Statements that ended, and paid levies that fell due, before this date belong to an earlier occupant. */
  historyStartDate: string;
}

interface OccupancyHolder {
  occupancies: Occupancy[];
}

/** A subquery for the Occupancy[] of a row of `sessions`. */
export const SESSION_OCCUPANCIES_SQL = `(
  SELECT coalesce(json_agg(json_build_object(
    'propertyId', properties.id,
    'estateId', estates.id,
    'timezone', estates.timezone,
    'historyStartDate', coalesce(occupancies.history_start_date, '0001-01-01')
  )), '[]')
  FROM occupancies
  JOIN properties ON properties.id = occupancies.property_id
  JOIN estates ON estates.id = properties.estate_id
  WHERE occupancies.resident_id = sessions.resident_id AND occupancies.active
)`;

/** Returns the resident's active occupancy of the property, or throws not_found. */
export function requireOccupancy({ occupancies }: OccupancyHolder, propertyId: string): Occupancy {
  return requireRecord(occupancies.find((occupancy) => occupancy.propertyId === propertyId));
}

/** Returns one of the resident's active occupancies in the estate, or throws not_found. */
export function requireEstateOccupancy({ occupancies }: OccupancyHolder, estateId: string): Occupancy {
  return requireRecord(occupancies.find((occupancy) => occupancy.estateId === estateId));
}

/** Returns the statement if it lies within the resident's own history of its property, or throws not_found. */
export function requireVisibleStatement<Statement extends { propertyId: string; periodEnd: string }>(
  holder: OccupancyHolder,
  candidate: Statement | undefined,
): Statement {
  const statement = requireRecord(candidate);
  const { historyStartDate } = requireOccupancy(holder, statement.propertyId);
  return requireRecord(statement.periodEnd >= historyStartDate ? statement : undefined);
}

/** Returns the issue if the resident reported it and still occupies its property, or throws not_found. */
export function requireVisibleIssue<Issue extends { propertyId: string; reporterId: string }>(
  holder: OccupancyHolder & { residentId: string },
  candidate: Issue | undefined,
): Issue {
  const issue = requireRecord(candidate?.reporterId === holder.residentId ? candidate : undefined);
  requireOccupancy(holder, issue.propertyId);
  return issue;
}
