import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { acknowledgeSosAlert, findActiveSosAlert, resolveSosAlert } from '../../dev/back-office/sos';
import { repeatSosNotification } from '../../src/sos/repeatNotification';
import { startSecurityListener, type SecurityListener } from '../support/securityListener';
import { backOffice, context, createSignedInResident, databaseOwner } from '../support/testServer';
import { postSos } from './postSos';

let security: SecurityListener;

beforeEach(async () => {
  security = await startSecurityListener(backOffice);
});

afterEach(() => security.stop());

async function createAlert() {
  const resident = await createSignedInResident();
  const { body: alert } = await postSos(resident);
  return { resident, alert };
}

async function findRepeatJob(alertId: string) {
  const { rows } = await databaseOwner.query(
    `SELECT task_identifier, priority, run_at, extract(epoch FROM run_at - updated_at)::int AS delay_seconds
     FROM graphile_worker.jobs WHERE key = 'repeat_sos_notification:' || $1`,
    [alertId],
  );
  return rows[0];
}

describe('NOTIFY sos_alerts', () => {
  it('is sent once for a request and its repeat', async () => {
    const { resident, alert } = await createAlert();

    await postSos(resident, { clientId: alert.clientId });

    expect(await security.countNotifications(alert.id)).toBe(1);
  });

  it('is sent again for a new clientId while the alert is active', async () => {
    const { resident, alert } = await createAlert();

    await postSos(resident);

    expect(await security.countNotifications(alert.id)).toBe(2);
  });

  it('is sent on cancellation', async () => {
    const { resident, alert } = await createAlert();

    await resident.client.post(`/sos/${alert.id}/cancel`);

    expect(await security.countNotifications(alert.id)).toBe(2);
  });

  it('is sent when a location is added', async () => {
    const { resident, alert } = await createAlert();

    await resident.client.put(`/sos/${alert.id}/location`).send({ lat: -26, lng: 28 });

    expect(await security.countNotifications(alert.id)).toBe(2);
  });
});

describe('the repeat job', () => {
  it('is scheduled 30 s after the alert, ahead of default-priority jobs', async () => {
    const { alert } = await createAlert();

    const job = await findRepeatJob(alert.id);

    expect(job).toMatchObject({ task_identifier: 'repeat_sos_notification', priority: -100, delay_seconds: 30 });
  });

  it('notifies again and reschedules itself while the alert is unacknowledged', async () => {
    const { alert } = await createAlert();
    const firstJob = await findRepeatJob(alert.id);

    await repeatSosNotification(context.database, { alertId: alert.id });

    expect(await security.countNotifications(alert.id)).toBe(2);
    expect((await findRepeatJob(alert.id)).run_at.getTime()).toBeGreaterThan(firstJob.run_at.getTime());
  });

  it('stops once the alert is acknowledged', async () => {
    const { alert } = await createAlert();
    await acknowledgeSosAlert(backOffice, alert.id);

    await repeatSosNotification(context.database, { alertId: alert.id });

    expect(await security.countNotifications(alert.id)).toBe(1);
  });
});

describe('active_sos_alerts', () => {
  it('gives the name, phone, unit, location and times', async () => {
    const resident = await createSignedInResident({ fullName: 'Sipho Dlamini', phone: '082 555 0199' });
    const times = { locatedAt: '2026-01-05T13:00:00Z', triggeredAt: '2026-01-05T19:00:00Z' };

    const { body: alert } = await postSos(resident, { lat: -26, lng: 28, ...times });

    expect(await findActiveSosAlert(backOffice, alert.id)).toMatchObject({
      full_name: 'Sipho Dlamini',
      phone: '082 555 0199',
      unit_label: 'Unit 14',
      lat: -26,
      lng: 28,
      located_at: new Date(times.locatedAt),
      triggered_at: new Date(times.triggeredAt),
    });
  });

  it('omits a resolved alert', async () => {
    const { alert } = await createAlert();

    await resolveSosAlert(backOffice, alert.id);

    expect(await findActiveSosAlert(backOffice, alert.id)).toBeUndefined();
  });
});
