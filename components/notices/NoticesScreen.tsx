import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useToday';
import { formatBadgeCount } from '@/utils/badgeCount';
import { NoticeBoardIllustration } from '../common/illustrations/NoticeBoardIllustration';
import { MessageState } from '../common/MessageState';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { StatusChip } from '../common/StatusChip';
import { TabHeader } from '../common/TabHeader';
import { NoticeCard } from './NoticeCard';
import { NoticeCardsSkeleton } from './NoticeCardsSkeleton';
import { useNoticeList } from './useNoticeList';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { query, notices, unreadCount } = useNoticeList();
  const unreadChip = unreadCount > 0 && (
    <StatusChip label={t('notices.unreadCount', { badge: formatBadgeCount(unreadCount) })} tone="primary" />
  );

  return (
    <Screen header={<TabHeader title={t('notices.title')} action={unreadChip} />}>
      <QueryList
        query={query}
        items={notices.map((notice) => ({ key: notice.id, notice }))}
        renderItem={({ notice }) => <NoticeCard notice={notice} today={today} />}
        skeleton={<NoticeCardsSkeleton cardCount={4} />}
        empty={
          <MessageState
            picture={<NoticeBoardIllustration />}
            title={t('notices.empty.title')}
            message={t('notices.empty.message')}
          />
        }
      />
    </Screen>
  );
}
