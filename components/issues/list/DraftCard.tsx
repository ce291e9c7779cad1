import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportDraft } from '@/store/outbox/draftsSlice';
import { StatusChip } from '../../common/StatusChip';
import { CATEGORY_ICONS } from '../issueLabels';
import { SummaryCard } from './SummaryCard';

export function DraftCard({ draft: { id, values } }: { draft: ReportDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard
      icon={CATEGORY_ICONS[values.category ?? 'other']}
      title={values.title.trim() || t('issues.list.untitledDraft')}
      detail={values.description.trim()}
      chip={<StatusChip label={t('issues.list.draft')} tone="neutral" icon="create-outline" />}
      note={t('issues.list.continueDraft')}
      onPress={() => navigation.navigate('ReportIssue', { draftId: id })}
    />
  );
}
