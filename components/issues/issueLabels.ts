import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import type { ReportFields } from '@/services/outbox/outboxItem';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

export const CATEGORY_ICONS: Record<Schemas['IssueCategory'], IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  gate_access: 'key-outline',
  grounds: 'leaf-outline',
  security: 'shield-outline',
  other: 'ellipsis-horizontal',
};

export const STATUS_TONES: Record<Schemas['IssueStatus'], Tone> = {
  submitted: 'neutral',
  acknowledged: 'warning',
  in_progress: 'info',
  resolved: 'primary',
  closed: 'neutral',
  withdrawn: 'neutral',
};

/** "Plumbing · My unit". */
export function formatCategoryAndLocation({ category, commonArea }: ReportFields): string {
  return `${t(`issues.category.${category}`)} · ${commonArea ?? t('issues.myUnit')}`;
}
