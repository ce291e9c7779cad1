import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import { formatInstant } from '@/utils/dates';
import type { TimelineStep } from '../common/Timeline';

export function formatRequestTime(timestamp: string, timezone: string): string {
  return formatInstant(timestamp, timezone, 'D MMM YYYY, HH:mm');
}

export function createRequestedStep(
  { requestedAt, reference }: Schemas['DeletionRequest'],
  timezone: string,
): TimelineStep {
  return {
    key: 'requested',
    state: 'done',
    title: t('privacy.pending.requested'),
    detail: t('privacy.pending.requestedDetail', {
      time: formatRequestTime(requestedAt, timezone),
      reference: String(reference),
    }),
  };
}
