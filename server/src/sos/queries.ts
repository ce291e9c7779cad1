import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder, type UpdateObject } from 'kysely';
import type { Session } from '../auth/sessions';
import { runResidentTransaction, type Database } from '../database/connection';
import type { DB } from '../database/schema.generated';
import { ProblemError } from '../http/problems';
import { requireOccupancy } from '../properties/access';
import type { SosAlert, SosLocation, SosRequest } from './schemas';

const ALERT_COLUMNS = [
  'id',
  'client_id as clientId',
  'property_id as propertyId',
  'status',
  'lat',
  'lng',
  'accuracy_m as accuracyM',
  'located_at as locatedAt',
  'created_at as createdAt',
  'triggered_at as triggeredAt',
  'sent_at as sentAt',
  'acknowledged_at as acknowledgedAt',
  'closed_at as closedAt',
] as const;

// Literals, so that it matches the predicate of sos_alerts_one_active_key.
const IS_ACTIVE = sql<boolean>`status IN ('sent', 'acknowledged')`;

interface LocationColumns {
  lat: number | null;
  lng: number | null;
  accuracy_m: number | null;
  located_at: RawBuilder<string> | null;
}

interface RaiseResult {
  alert: SosAlert;
  isCreated: boolean;
}

/** The phone's clock may run ahead. `least` ignores NULL, so an absent timestamp becomes now(). */
function clampToNow(timestamp: string | undefined): RawBuilder<string> {
  return sql`least(${timestamp ?? null}::timestamptz, now())`;
}

function getLocationColumns({ lat, lng, accuracyM, locatedAt }: SosLocation): LocationColumns {
  if (lat === undefined || lng === undefined) return { lat: null, lng: null, accuracy_m: null, located_at: null };
  return { lat, lng, accuracy_m: accuracyM ?? null, located_at: clampToNow(locatedAt) };
}

export function findLatestAlert(database: Database, residentId: string): Promise<SosAlert | undefined> {
  return database
    .selectFrom('sos_alerts')
    .select(ALERT_COLUMNS)
    .where('resident_id', '=', residentId)
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** `id` is the alert's id, or the clientId of its latest request. */
export function findAlert(database: Database, residentId: string, id: string): Promise<SosAlert | undefined> {
  return database
    .selectFrom('sos_alerts')
    .select(ALERT_COLUMNS)
    .where('resident_id', '=', residentId)
    .where((where) => where.or([where('id', '=', id), where('client_id', '=', id)]))
    .executeTakeFirst();
}

/** Serialises one resident's requests. Unlike a row lock, it cannot wait for a back-office transaction. */
async function lockRequests(transaction: Database, residentId: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('sos'), hashtext(${residentId}))`.execute(transaction);
}

/** Undefined for a new clientId. Throws sos_request_cancelled if its cancellation arrived first. */
async function findRequestedAlert(
  database: Database,
  residentId: string,
  clientId: string,
): Promise<SosAlert | undefined> {
  const request = await database
    .selectFrom('sos_requests')
    .select('alert_id as alertId')
    .where('resident_id', '=', residentId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  if (!request) return undefined;
  if (request.alertId === null) throw new ProblemError('sos_request_cancelled');
  return findAlert(database, residentId, request.alertId);
}

async function upsertActiveAlert(database: Database, residentId: string, request: SosRequest): Promise<RaiseResult> {
  const newAlertId = randomUUID();
  const requestColumns = {
    client_id: request.clientId,
    property_id: request.propertyId,
    triggered_at: clampToNow(request.triggeredAt),
    ...getLocationColumns(request),
  };
  const alert = await database
    .insertInto('sos_alerts')
    .values({ id: newAlertId, resident_id: residentId, ...requestColumns })
    .onConflict((conflict) =>
      conflict
        .column('resident_id')
        .where(IS_ACTIVE)
        .doUpdateSet({ ...requestColumns, status: 'sent', sent_at: sql`now()`, acknowledged_at: null }),
    )
    .returning(ALERT_COLUMNS)
    .executeTakeFirstOrThrow();
  return { alert, isCreated: alert.id === newAlertId };
}

/** Marks the clientIds that have not arrived as cancelled, since their requests may still be in transit. */
async function insertCancelledRequests(database: Database, residentId: string, clientIds: string[]): Promise<void> {
  if (clientIds.length === 0) return;
  await database
    .insertInto('sos_requests')
    .values(clientIds.map((clientId) => ({ resident_id: residentId, client_id: clientId, alert_id: null })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Creates an alert, or raises the active one again. A repeated clientId changes nothing. */
export function raiseAlert(database: Database, session: Session, request: SosRequest): Promise<RaiseResult> {
  const { residentId } = session;
  return runResidentTransaction(database, async (transaction) => {
    await lockRequests(transaction, residentId);
    const requestedAlert = await findRequestedAlert(transaction, residentId, request.clientId);
    if (requestedAlert) return { alert: requestedAlert, isCreated: false };

    // Checked after the repeat, so that a request that security already has is never reported as refused.
    requireOccupancy(session, request.propertyId);
    const result = await upsertActiveAlert(transaction, residentId, request);
    await transaction
      .insertInto('sos_requests')
      .values({ resident_id: residentId, client_id: request.clientId, alert_id: result.alert.id })
      .execute();
    await insertCancelledRequests(transaction, residentId, request.cancelledClientIds ?? []);
    return result;
  });
}

/** Records an `id` that matches no alert as a cancelled clientId. */
export function recordEarlyCancellation(database: Database, residentId: string, id: string): Promise<void> {
  return runResidentTransaction(database, async (transaction) => {
    await lockRequests(transaction, residentId);
    if (!(await findAlert(transaction, residentId, id))) await insertCancelledRequests(transaction, residentId, [id]);
  });
}

/** Changes nothing if the alert has closed, or has been raised again since it was read. */
async function updateActiveAlert(
  database: Database,
  alert: SosAlert,
  columns: UpdateObject<DB, 'sos_alerts'>,
): Promise<SosAlert> {
  const updatedAlert = await runResidentTransaction(database, (transaction) =>
    transaction
      .updateTable('sos_alerts')
      .set(columns)
      .where('id', '=', alert.id)
      .where('client_id', '=', alert.clientId)
      .where(IS_ACTIVE)
      .returning(ALERT_COLUMNS)
      .executeTakeFirst(),
  );
  return updatedAlert ?? alert;
}

export function cancelAlert(database: Database, alert: SosAlert): Promise<SosAlert> {
  return updateActiveAlert(database, alert, { status: 'cancelled' });
}

/** Invalid coordinates leave the stored location alone. */
export async function setAlertLocation(database: Database, alert: SosAlert, location: SosLocation): Promise<SosAlert> {
  const columns = getLocationColumns(location);
  return columns.lat === null ? alert : updateActiveAlert(database, alert, columns);
}
