import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';
import { StatusChip } from '../common/StatusChip';
import { STATUS_TONES } from './issueLabels';

export function IssueStatusChip({ status }: { status: Schemas['IssueStatus'] }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`issues.status.${status}`)} tone={STATUS_TONES[status]} />;
}
