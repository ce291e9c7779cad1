import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { formatRecentDay } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { Card } from '../common/Card';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getPreviewText } from './markdownParser';
import { formatNoticeLabel } from './noticeLabels';
import { UnreadDot } from './UnreadDot';

export function NoticeCard({ notice, today }: { notice: Schemas['Notice']; today: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useTimezone();
  const previewText = useMemo(() => getPreviewText(notice.bodyMarkdown), [notice.bodyMarkdown]);

  return (
    <Touchable
      aria-label={formatNoticeLabel(notice, timezone, today)}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      className="mb-3"
    >
      <Card className="gap-1 px-4 py-3.5">
        <View className="mb-0.5 flex-row items-center gap-3">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {notice.pinned && <StatusChip label={t('notices.pinned')} tone="primary" icon="pin" />}
            <Text variant="detail" color="muted">
              {formatRecentDay(notice.postedAt, timezone, today)}
            </Text>
          </View>
          {!notice.isRead && <UnreadDot />}
        </View>
        <Text variant={notice.isRead ? 'body' : 'strong'} numberOfLines={3}>
          {notice.title}
        </Text>
        {previewText !== '' && (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {previewText}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
