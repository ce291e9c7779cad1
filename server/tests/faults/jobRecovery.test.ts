import { expect, it, onTestFinished } from 'vitest';
import { JobRecovery } from '../../src/jobs/JobRecovery';
import { createLogger } from '../../src/logger';
import { createDeployment, waitUntil } from './deployment';

/** Registers a live worker under each id, and returns the means to lock jobs in any worker's name. */
async function arrangeWorkers(...workerIds: string[]) {
  const { databaseUrl, databaseOwner } = await createDeployment();
  for (const workerId of workerIds) {
    const recovery = new JobRecovery(workerId, databaseUrl, createLogger('silent'));
    recovery.start();
    onTestFinished(() => recovery.stop());
    const connectionSql = 'SELECT FROM pg_stat_activity WHERE application_name = $1';
    await waitUntil(async () => (await databaseOwner.query(connectionSql, [workerId])).rowCount);
  }

  async function lockJob(workerId: string, lockAge: string) {
    const { rows } = await databaseOwner.query("SELECT id FROM graphile_worker.add_job('example')");
    await databaseOwner.query(
      'UPDATE graphile_worker._private_jobs SET locked_by = $2, locked_at = now() - $3::interval WHERE id = $1',
      [rows[0].id, workerId, lockAge],
    );
  }

  /** Resolves to the workers that still hold a job, once `workerId` holds none. */
  async function waitForRelease(workerId: string) {
    const listLockOwners = async () => {
      const { rows } = await databaseOwner.query('SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now()');
      return rows.map((row) => row.locked_by);
    };
    await waitUntil(async () => !(await listLockOwners()).includes(workerId));
    return listLockOwners();
  }
  return { lockJob, waitForRelease };
}

it("releases a dead worker's job and leaves those of live workers locked", async () => {
  const { lockJob, waitForRelease } = await arrangeWorkers('first-live-worker', 'second-live-worker');

  await lockJob('first-live-worker', '30 seconds');
  await lockJob('second-live-worker', '30 seconds');
  await lockJob('dead-worker', '30 seconds');

  expect((await waitForRelease('dead-worker')).sort()).toEqual(['first-live-worker', 'second-live-worker']);
});

it('releases a job that a live worker has held for longer than any job runs', async () => {
  const { lockJob, waitForRelease } = await arrangeWorkers('stuck-worker');

  await lockJob('stuck-worker', '3 minutes');

  expect(await waitForRelease('stuck-worker')).toEqual([]);
});
