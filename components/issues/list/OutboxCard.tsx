import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { isStalled } from '@/services/outbox/retryPolicy';
import { StatusChip } from '../../common/StatusChip';
import { CATEGORY_ICONS, formatCategoryAndLocation } from '../issueLabels';
import { OutboxProgress } from '../outbox/OutboxProgress';
import { useOutboxStatus } from '../outbox/useOutboxStatus';
import { SummaryCard } from './SummaryCard';

export function OutboxCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSending, ...status } = useOutboxStatus(item);
  const isQueued = !isSending && !isStalled(item);
  const isReport = item.kind === 'issue';
  const photoCount = isReport ? item.photos.length : 0;
  const clientId = isReport ? item.clientId : item.issueClientId;

  return (
    <SummaryCard
      icon={isReport ? CATEGORY_ICONS[item.fields.category] : 'chatbubble-outline'}
      title={isReport ? item.fields.title : t('issues.list.commentOn', { title: item.issueTitle })}
      detail={isReport ? formatCategoryAndLocation(item.fields) : item.text}
      chip={isQueued && <StatusChip {...status} />}
      note={photoCount > 0 ? t('issues.outbox.savedWithPhotos', { count: photoCount }) : t('issues.outbox.saved')}
      footer={!isQueued && <OutboxProgress key={item.clientId} item={item} />}
      onPress={() => navigation.navigate('IssueDetail', item.issueId ? { issueId: item.issueId } : { clientId })}
    />
  );
}
