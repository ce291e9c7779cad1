import { queryId, type BackOffice, type BackOfficePool } from './connection';

export interface ActiveSosAlert {
  id: string;
  status: 'sent' | 'acknowledged';
  estate_id: string;
  estate_name: string;
  unit_label: string;
  full_name: string;
  phone: string | null;
  lat: number | null;
  lng: number | null;
  accuracy_m: number | null;
  located_at: Date | null;
  triggered_at: Date;
  sent_at: Date;
  acknowledged_at: Date | null;
}

export async function listActiveSosAlerts(backOffice: BackOffice): Promise<ActiveSosAlert[]> {
  return (await backOffice.query<ActiveSosAlert>('SELECT * FROM active_sos_alerts ORDER BY sent_at')).rows;
}

/** Returns undefined once the alert is resolved or cancelled. */
export async function findActiveSosAlert(backOffice: BackOffice, alertId: string): Promise<ActiveSosAlert | undefined> {
  return (await backOffice.query<ActiveSosAlert>('SELECT * FROM active_sos_alerts WHERE id = $1', [alertId])).rows[0];
}

export function findActiveSosAlertId(backOffice: BackOffice, residentId: string): Promise<string> {
  return queryId(
    backOffice,
    "SELECT id FROM sos_alerts WHERE resident_id = $1 AND status IN ('sent', 'acknowledged')",
    [residentId],
  );
}

export async function acknowledgeSosAlert(backOffice: BackOffice, alertId: string): Promise<void> {
  await queryId(
    backOffice,
    "UPDATE sos_alerts SET status = 'acknowledged' WHERE id = $1 AND status = 'sent' RETURNING id",
    [alertId],
  );
}

export async function resolveSosAlert(backOffice: BackOffice, alertId: string): Promise<void> {
  await queryId(
    backOffice,
    "UPDATE sos_alerts SET status = 'resolved' WHERE id = $1 AND status IN ('sent', 'acknowledged') RETURNING id",
    [alertId],
  );
}

/** Calls `onNotification` for each NOTIFY on sos_alerts. Returns the function that stops listening. */
export async function listenForSosAlerts(
  pool: BackOfficePool,
  onNotification: (alertId: string) => void,
): Promise<() => void> {
  const client = await pool.connect();
  client.on('notification', ({ payload }) => payload && onNotification(payload));
  await client.query('LISTEN sos_alerts');
  return () => client.release(true);
}
