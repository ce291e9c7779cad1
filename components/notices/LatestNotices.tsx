import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { useToday } from '@/hooks/useToday';
import { formatRecentDay } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { RowCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { SectionHeader } from '../common/SectionHeader';
import { RowsSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatNoticeLabel } from './noticeLabels';
import { UnreadDot } from './UnreadDot';
import type { NoticeList } from './useNoticeList';

const LATEST_NOTICE_COUNT = 3;

function LatestNoticeRow({ notice }: { notice: Schemas['Notice'] }): ReactElement {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const today = useToday();
  return (
    <Touchable
      aria-label={formatNoticeLabel(notice, timezone, today)}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <Text variant={notice.isRead ? 'body' : 'strong'} numberOfLines={2}>
          {notice.title}
        </Text>
        <Text variant="detail" color="muted">
          {formatRecentDay(notice.postedAt, timezone, today)}
        </Text>
      </View>
      {!notice.isRead && <UnreadDot />}
    </Touchable>
  );
}

/** Home's section: the newest notices by date, pinned or not. */
export function LatestNotices({ query, notices }: NoticeList): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestNotices = [...notices]
    .sort((first, second) => Date.parse(second.postedAt) - Date.parse(first.postedAt))
    .slice(0, LATEST_NOTICE_COUNT);

  return (
    <>
      <SectionHeader title={t('notices.latest')} onViewAll={() => navigation.navigate('Tabs', { screen: 'Notices' })} />
      <QueryState query={query} skeleton={<RowsSkeleton rowCount={LATEST_NOTICE_COUNT} />} isSection>
        {() => (
          <RowCard>
            {latestNotices.map((notice) => (
              <LatestNoticeRow key={notice.id} notice={notice} />
            ))}
            {latestNotices.length === 0 && (
              <ListRow
                leading={<IconTile icon="megaphone-outline" />}
                title={t('notices.empty.title')}
                detail={t('notices.empty.message')}
              />
            )}
          </RowCard>
        )}
      </QueryState>
    </>
  );
}
