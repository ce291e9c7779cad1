import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppDispatch } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import { noticeOpened } from '@/store/notices/noticeReadsSlice';
import { formatInstant } from '@/utils/dates';
import { Card, Divider } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { markdownParser } from './markdownParser';
import { MARKDOWN_RULES } from './markdownRules';

/** Shows a notice in full, and marks it read. */
export function NoticeArticle({ notice }: { notice: Schemas['Notice'] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name: estateName, timezone } = useActiveProperty().estate;
  const { id, isRead, postedAt, bodyMarkdown } = notice;

  useEffect(() => {
    if (!isRead) dispatch(noticeOpened(id));
  }, [dispatch, id, isRead]);

  return (
    <>
      <View className="items-start gap-2 py-1">
        {notice.pinned && <StatusChip label={t('notices.pinned')} tone="primary" icon="pin" />}
        <Text role="heading" variant="heading" selectable className="self-stretch">
          {notice.title}
        </Text>
      </View>
      <Card>
        <ListRow
          leading={<IconTile icon="megaphone-outline" tone="primary" />}
          title={estateName}
          detail={t('notices.postedAt', {
            date: formatInstant(postedAt, timezone, 'ddd D MMM YYYY'),
            time: formatInstant(postedAt, timezone, 'HH:mm'),
          })}
        />
        {bodyMarkdown.trim() !== '' && (
          <>
            <Divider />
            <View className="p-4">
              <Markdown markdownit={markdownParser} rules={MARKDOWN_RULES}>
                {bodyMarkdown}
              </Markdown>
            </View>
          </>
        )}
      </Card>
    </>
  );
}
