import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import { isStalled } from '@/services/outbox/retryPolicy';
import { useListIssuesInfiniteQuery, type IssueListState } from '@/store/api/issuesApi';
import { selectListedItems } from '@/store/outbox/outboxSelectors';
import type { ListQuery } from '../common/QueryList';
import { getPageItems, type Query } from '../common/queryStatus';

interface IssueList {
  query: ListQuery & Query<{ pages: Schemas['IssuePage'][] }>;
  issues: Schemas['Issue'][];
  /** Undefined until the server has answered once. The open count includes the reports in the outbox. */
  count?: number;
}

/** The active property's issues. One whose photos are still being sent is left to its outbox item. */
export function useIssueLists(): Record<IssueListState, IssueList> {
  const propertyId = useActiveProperty().id;
  const openQuery = useListIssuesInfiniteQuery({ propertyId, state: 'open' });
  const closedQuery = useListIssuesInfiniteQuery({ propertyId, state: 'closed' });
  const reports = useAppSelector(selectListedItems).filter(({ kind }) => kind === 'issue');

  const openIssues = getPageItems(openQuery);
  const counts = openQuery.currentData?.pages[0];
  const uncountedReports = reports.filter(
    (report) => !report.issueId && !openIssues.some(({ clientId }) => clientId === report.clientId),
  );
  const sendingClientIds = reports.filter((report) => !isStalled(report)).map(({ clientId }) => clientId);

  return {
    open: {
      query: openQuery,
      issues: openIssues.filter(({ clientId }) => !sendingClientIds.includes(clientId)),
      count: counts && counts.openCount + uncountedReports.length,
    },
    closed: { query: closedQuery, issues: getPageItems(closedQuery), count: counts?.closedCount },
  };
}
