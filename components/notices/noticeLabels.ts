import { formatRecentDay } from '@/i18n/dateLabels';
import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';

/** What a screen reader says for a notice in a list: "Unread. Water off. Pinned. Today, 07:30". */
export function formatNoticeLabel(notice: Schemas['Notice'], timezone: string, today: string): string {
  return [
    !notice.isRead && t('notices.unread'),
    notice.title,
    notice.pinned && t('notices.pinned'),
    formatRecentDay(notice.postedAt, timezone, today),
  ]
    .filter(Boolean)
    .join('. ');
}
