import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimezone } from '@/hooks/useActiveProperty';
import { formatDayAndTime } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { CATEGORY_ICONS, formatCategoryAndLocation, STATUS_TONES } from '../issueLabels';
import { IssueStatusChip } from '../IssueStatusChip';
import { SummaryCard } from './SummaryCard';

export function IssueCard({ issue }: { issue: Schemas['Issue'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard
      icon={CATEGORY_ICONS[issue.category]}
      tone={issue.status === 'submitted' ? 'primary' : STATUS_TONES[issue.status]}
      title={issue.title}
      detail={`${t('issues.reference', { number: String(issue.referenceNumber) })} · ${formatCategoryAndLocation(issue)}`}
      chip={<IssueStatusChip status={issue.status} />}
      note={formatDayAndTime(issue.updatedAt, useTimezone())}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
