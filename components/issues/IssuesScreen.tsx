import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import type { IssueListState } from '@/store/api/issuesApi';
import { selectListedDrafts, selectListedItems } from '@/store/outbox/outboxSelectors';
import { Button } from '../common/Button';
import { RepairIllustration } from '../common/illustrations/RepairIllustration';
import { MessageState } from '../common/MessageState';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { RowsSkeleton } from '../common/Skeleton';
import { TabHeader } from '../common/TabHeader';
import { DraftCard } from './list/DraftCard';
import { IssueCard } from './list/IssueCard';
import { OutboxCard } from './list/OutboxCard';
import { useIssueLists } from './useIssueLists';

const LIST_STATES: IssueListState[] = ['open', 'closed'];

export function IssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyId = useActiveProperty().id;
  const [listState, setListState] = useState<IssueListState>('open');
  const lists = useIssueLists();
  const outboxItems = useAppSelector(selectListedItems);
  const drafts = useAppSelector(selectListedDrafts);

  const unsentRows = [
    ...outboxItems.map((item) => ({ key: item.clientId, type: 'outbox', card: <OutboxCard item={item} /> })),
    ...drafts.map((draft) => ({ key: draft.id, type: 'draft', card: <DraftCard draft={draft} /> })),
  ];
  const issueRows = lists[listState].issues.map((issue) => ({
    key: issue.id,
    type: 'issue',
    card: <IssueCard issue={issue} />,
  }));
  const options = LIST_STATES.map((value) => {
    const state = t(`issues.list.${value}`);
    const { count } = lists[value];
    return { value, label: count === undefined ? state : t('issues.list.countedState', { state, count }) };
  });

  function openForm(): void {
    setListState('open');
    navigation.navigate('ReportIssue', { draftId: propertyId });
  }

  const reportButton = <Button label={t('issues.reportIssue')} icon="add" size="small" onPress={openForm} />;
  return (
    <Screen header={<TabHeader title={t('issues.title')} action={reportButton} />}>
      <QueryList
        query={lists[listState].query}
        headerQueries={listState === 'closed' ? [lists.open.query] : []}
        items={listState === 'open' ? [...unsentRows, ...issueRows] : issueRows}
        renderItem={({ card }) => card}
        header={
          <SegmentedControl
            label={t('issues.list.filter')}
            options={options}
            value={listState}
            onChange={setListState}
          />
        }
        skeleton={<RowsSkeleton />}
        empty={
          <MessageState
            picture={<RepairIllustration />}
            title={t(`issues.list.empty.${listState}.title`)}
            message={t(`issues.list.empty.${listState}.message`)}
          >
            {listState === 'open' && <Button label={t('issues.form.title')} variant="secondary" onPress={openForm} />}
          </MessageState>
        }
      />
    </Screen>
  );
}
