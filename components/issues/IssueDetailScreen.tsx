import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { BlockSkeleton, RowsSkeleton } from '../common/Skeleton';
import { CommentComposer } from './detail/CommentComposer';
import { ConversationContent } from './detail/ConversationContent';
import { IssueContent } from './detail/IssueContent';
import { useIssueDetail, type IssueDetailParams } from './detail/useIssueDetail';

export function IssueDetailScreen({ route }: StaticScreenProps<IssueDetailParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollView = useRef<Animated.ScrollView>(null);
  const { detail, query } = useIssueDetail(route.params);

  const isDiscarded = !detail && !query;
  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  const unnumberedTitle = t(detail ? 'issues.detail.queuedTitle' : 'issues.detail.title');
  const title = detail?.issue
    ? t('issues.detail.numberedTitle', { number: String(detail.issue.referenceNumber) })
    : unnumberedTitle;
  // The next frame's content includes the new comment.
  const revealComment = (): void => void requestAnimationFrame(() => scrollView.current?.scrollToEnd());

  return (
    <Screen
      title={title}
      footer={detail && <CommentComposer target={detail.commentTarget} onSubmitted={revealComment} />}
    >
      {detail && (
        <ConversationContent ref={scrollView} queries={query ? [query] : []}>
          <IssueContent key={detail.commentTarget.issueClientId} detail={detail} />
        </ConversationContent>
      )}
      {!detail && query && (
        <ScrollContent queries={[query]}>
          <QueryState
            query={query}
            skeleton={
              <>
                <BlockSkeleton height={150} />
                <RowsSkeleton rowCount={3} />
              </>
            }
          >
            {() => null}
          </QueryState>
        </ScrollContent>
      )}
    </Screen>
  );
}
