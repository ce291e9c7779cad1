import type { ReactElement } from 'react';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import {
  useGetAccountQuery,
  useListLeviesInfiniteQuery,
  useListStatementsInfiniteQuery,
} from '@/store/api/financesApi';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { BalanceCardSkeleton } from '../finances/BalanceCard';
import { HomeIssueTiles } from '../issues/HomeIssueTiles';
import { useIssueLists } from '../issues/useIssueLists';
import { LatestNotices } from '../notices/LatestNotices';
import { useNoticeList } from '../notices/useNoticeList';
import { HomeSosCard } from '../sos/HomeSosCard';
import { HomeBalance } from './HomeBalance';
import { HomeHeader } from './HomeHeader';
import { OtherArrears } from './OtherArrears';

export function HomeScreen(): ReactElement {
  const property = useActiveProperty();
  const accountQuery = useGetAccountQuery(property.id);
  const noticeList = useNoticeList();
  const openIssues = useIssueLists().open;
  // Fetched here so that Finances opens offline even if it has never been visited.
  useListLeviesInfiniteQuery(property.id);
  useListStatementsInfiniteQuery(property.id);

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent queries={[accountQuery, openIssues.query, noticeList.query]}>
        <QueryState query={accountQuery} skeleton={<BalanceCardSkeleton />} isSection>
          {(account) => <HomeBalance account={account} />}
        </QueryState>
        <OtherArrears />
        <HomeIssueTiles openCount={openIssues.count} />
        <HomeSosCard />
        <LatestNotices {...noticeList} />
      </ScrollContent>
    </Screen>
  );
}
