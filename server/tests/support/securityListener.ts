// Shared by the server, app and browser tests, so it imports no test framework.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { BackOfficePool } from '../../dev/back-office/connection';
import { listenForSosAlerts } from '../../dev/back-office/sos';

/** Security's side: a LISTEN client under the back office's role. */
export async function startSecurityListener(backOffice: BackOfficePool) {
  const payloads: string[] = [];
  const arrivals = new EventEmitter();
  const stop = await listenForSosAlerts(backOffice, (payload) => {
    payloads.push(payload);
    arrivals.emit(payload);
  });

  /** Notifications arrive in commit order, so once a marker has arrived, so has every earlier one. */
  async function countNotifications(alertId: string) {
    const marker = randomUUID();
    await Promise.all([once(arrivals, marker), backOffice.query("SELECT pg_notify('sos_alerts', $1)", [marker])]);
    return payloads.filter((payload) => payload === alertId).length;
  }

  return { countNotifications, stop };
}

export type SecurityListener = Awaited<ReturnType<typeof startSecurityListener>>;
