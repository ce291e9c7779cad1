import { t } from '@/i18n/i18n';
import { findPendingPhoto, type OutboxItem, type RejectionReason } from '@/services/outbox/outboxItem';
import { isExhausted } from '@/services/outbox/retryPolicy';
import type { IconName } from '../../common/Icon';
import type { Tone } from '../../common/tones';

export interface OutboxStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

const REASON_KEYS = {
  not_found: 'accessEnded',
  validation_failed: 'invalid',
  photo_missing: 'photoMissing',
  photo_not_jpeg: 'photoUnreadable',
  photo_corrupt: 'photoUnreadable',
  photo_too_large: 'photoTooLarge',
  photo_limit_reached: 'photoLimit',
} as const;

export function describeRejection(reason: RejectionReason): string {
  const key = reason in REASON_KEYS ? REASON_KEYS[reason as keyof typeof REASON_KEYS] : 'other';
  return t(`issues.outbox.reasons.${key}`);
}

/** The number of photos that a report went without, once everything else in it has been sent. */
export function countSkippedPhotos(item: OutboxItem): number {
  if (item.kind === 'comment' || !item.rejection || findPendingPhoto(item)) return 0;
  return item.photos.filter(({ rejection }) => rejection).length;
}

function formatSendingLabel(item: OutboxItem): string {
  const photo = item.kind === 'issue' && item.issueId && findPendingPhoto(item);
  if (!photo) return t('issues.outbox.sending');
  return t('issues.outbox.sendingPhoto', { number: item.photos.indexOf(photo) + 1, total: item.photos.length });
}

export function getOutboxStatus(item: OutboxItem, isSending: boolean): OutboxStatus {
  const count = countSkippedPhotos(item);
  if (count > 0) return { label: t('issues.outbox.photoRejected', { count }), tone: 'warning', icon: 'image-outline' };
  if (item.rejection) return { label: t('issues.outbox.rejected'), tone: 'danger', icon: 'alert-circle-outline' };
  if (isExhausted(item)) return { label: t('issues.outbox.exhausted'), tone: 'danger', icon: 'refresh' };
  if (isSending) return { label: formatSendingLabel(item), tone: 'info', icon: 'cloud-upload-outline' };
  return { label: t('issues.outbox.queued'), tone: 'warning', icon: 'time-outline' };
}
