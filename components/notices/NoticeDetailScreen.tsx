import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { NoticeArticle } from './NoticeArticle';
import { NoticeCardsSkeleton } from './NoticeCardsSkeleton';
import { useNoticeQuery } from './useNoticeQuery';

export function NoticeDetailScreen({ route }: StaticScreenProps<{ noticeId: string }>): ReactElement {
  const { t } = useTranslation();
  const noticeQuery = useNoticeQuery(route.params.noticeId);

  return (
    <Screen title={t('notices.detailTitle')}>
      <ScrollContent queries={[noticeQuery]}>
        <QueryState query={noticeQuery} skeleton={<NoticeCardsSkeleton cardCount={1} />}>
          {(notice) => <NoticeArticle notice={notice} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
