import { once } from 'node:events';
import { findResidentId } from '../residents';
import {
  acknowledgeSosAlert,
  findActiveSosAlert,
  findActiveSosAlertId,
  listActiveSosAlerts,
  listenForSosAlerts,
  resolveSosAlert,
  type ActiveSosAlert,
} from '../sos';
import type { Command } from './command';

function formatAlert(alert: ActiveSosAlert): string {
  const location = alert.located_at ? `${alert.lat}, ${alert.lng} at ${alert.located_at.toISOString()}` : 'none';
  return [
    `${alert.id} ${alert.status}: ${alert.full_name} (${alert.phone ?? 'no phone'}), ${alert.unit_label}, ${alert.estate_name}`,
    `  triggered ${alert.triggered_at.toISOString()}, received ${alert.sent_at.toISOString()}, location ${location}`,
  ].join('\n');
}

export const sosCommands: Command[] = [
  {
    name: 'watch-sos',
    parameterNames: [],
    run: async (backOffice) => {
      const stopListening = await listenForSosAlerts(backOffice, async (alertId) => {
        const alert = await findActiveSosAlert(backOffice, alertId);
        console.log(alert ? formatAlert(alert) : `${alertId} is no longer active.`);
      });
      console.log('Watching for SOS alerts. Press Ctrl-C to stop.');
      for (const alert of await listActiveSosAlerts(backOffice)) console.log(formatAlert(alert));

      await once(process, 'SIGINT');
      stopListening();
      return 'Stopped watching.';
    },
  },
  {
    name: 'acknowledge-sos',
    parameterNames: ['email'],
    run: async (backOffice, email) => {
      const residentId = await findResidentId(backOffice, email);
      await acknowledgeSosAlert(backOffice, await findActiveSosAlertId(backOffice, residentId));
      return `Acknowledged the alert of ${email}.`;
    },
  },
  {
    name: 'resolve-sos',
    parameterNames: ['email'],
    run: async (backOffice, email) => {
      const residentId = await findResidentId(backOffice, email);
      await resolveSosAlert(backOffice, await findActiveSosAlertId(backOffice, residentId));
      return `Resolved the alert of ${email}.`;
    },
  },
];
