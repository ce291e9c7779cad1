import type { ReactElement } from 'react';
import { formatDayAndTime } from '@/i18n/dateLabels';
import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import { formatDuration } from '@/utils/dates';
import { Timeline, type TimelineStep } from '../common/Timeline';

/** A shorter gap between trigger and arrival is not worth showing at a resolution of minutes. */
const MIN_VISIBLE_DELAY_MS = 60_000;

type Alert = Schemas['SosAlert'];

function formatSentTime({ sentAt, triggeredAt }: Alert, timezone: string): string {
  const sentTime = formatDayAndTime(sentAt, timezone);
  const delayMs = Date.parse(sentAt) - Date.parse(triggeredAt);
  if (delayMs < MIN_VISIBLE_DELAY_MS) return sentTime;
  return t('sos.timeline.delayed', { sentTime, delay: formatDuration(delayMs) });
}

function createSteps(alert: Alert, timezone: string): TimelineStep[] {
  const { status, acknowledgedAt, closedAt } = alert;
  const formatTime = (timestamp: string | null): string | undefined =>
    timestamp ? formatDayAndTime(timestamp, timezone) : undefined;
  const createStep = (key: Alert['status'], detail: string | undefined): TimelineStep => {
    const reachedState = key === status && !closedAt ? 'current' : 'done';
    return { key, title: t(`sos.timeline.${key}`), detail, state: detail ? reachedState : 'upcoming' };
  };

  const steps = [
    createStep('sent', formatSentTime(alert, timezone)),
    createStep('acknowledged', formatTime(acknowledgedAt)),
    createStep(status === 'cancelled' ? 'cancelled' : 'resolved', formatTime(closedAt)),
  ];
  return closedAt ? steps.filter(({ state }) => state !== 'upcoming') : steps;
}

export function AlertTimeline({ alert, timezone }: { alert: Alert; timezone: string }): ReactElement {
  return <Timeline steps={createSteps(alert, timezone)} />;
}
