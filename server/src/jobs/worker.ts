import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { publishScheduledNotice } from '../live-updates/scheduledNotices';
import { repeatSosNotification } from '../sos/repeatNotification';
import { deleteExpiredRows } from './cleanup';

const CONCURRENCY = 4;

// Each entry runs once per interval, however many instances there are.
const CRONTAB = ['17 * * * * delete_expired_rows'].join('\n');

/** Triggers and CRONTAB queue these by name. A payload names records, never a resident. */
export function createTaskList(context: Context): TaskList {
  return {
    delete_expired_rows: () => deleteExpiredRows(context.database),
    publish_scheduled_notice: (payload) => publishScheduledNotice(context.database, payload),
    repeat_sos_notification: (payload) => repeatSosNotification(context.database, payload),
  };
}

/** graphile-worker's messages quote error text, which may hold row values, so only the task and the error are logged. */
function createWorkerLogger({ logger }: Context): WorkerLogger {
  return new WorkerLogger(({ taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error') logger.error({ task: taskIdentifier, error: meta?.error }, 'job worker error');
  });
}

export function startWorker(context: Context): Promise<Runner> {
  return run({
    connectionString: context.config.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createWorkerLogger(context),
    taskList: createTaskList(context),
    crontab: CRONTAB,
  });
}
