import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useToday } from '@/hooks/useToday';
import {
  useGetAccountQuery,
  useListLeviesInfiniteQuery,
  useListStatementsInfiniteQuery,
} from '@/store/api/financesApi';
import { Button } from '../common/Button';
import { QueryList } from '../common/QueryList';
import { QueryState } from '../common/QueryState';
import { getPageItems } from '../common/queryStatus';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { RowsSkeleton } from '../common/Skeleton';
import { TabHeader } from '../common/TabHeader';
import { AccountSummary } from './AccountSummary';
import { BalanceCardSkeleton } from './BalanceCard';
import { FinancesEmptyState } from './FinancesEmptyState';
import { createLevyItems } from './levyItems';
import { LevySheet } from './LevySheet';
import { applyDueDate } from './levyStatus';
import { createStatementItems } from './statementItems';

const SECTIONS = ['levies', 'statements'] as const;

export function FinancesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyId = useActiveProperty().id;
  const today = useToday();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('levies');
  const [openLevyId, setOpenLevyId] = useState<string>();

  const accountQuery = useGetAccountQuery(propertyId);
  const leviesQuery = useListLeviesInfiniteQuery(propertyId);
  const statementsQuery = useListStatementsInfiniteQuery(propertyId);
  const listQuery = section === 'levies' ? leviesQuery : statementsQuery;
  // The list's failure then speaks for both, and its Try again refetches both.
  const haveBothFailed = [accountQuery, listQuery].every(({ error, currentData }) => error && !currentData);
  const levies = getPageItems(leviesQuery).map((levy) => applyDueDate(levy, today));
  const openLevy = levies.find(({ id }) => id === openLevyId);

  const howToPayButton = (
    <Button
      label={t('finances.payment.title')}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('HowToPay')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('finances.title')} action={howToPayButton} />}>
      <QueryList
        query={listQuery}
        headerQueries={[accountQuery]}
        items={
          section === 'levies'
            ? createLevyItems(levies, today, setOpenLevyId)
            : createStatementItems(getPageItems(statementsQuery))
        }
        renderItem={(item) => item.render()}
        header={
          <>
            {!haveBothFailed && (
              <QueryState query={accountQuery} skeleton={<BalanceCardSkeleton />} isSection>
                {(account) => <AccountSummary account={account} />}
              </QueryState>
            )}
            <SegmentedControl
              label={t('finances.title')}
              options={SECTIONS.map((value) => ({ value, label: t(`finances.sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          </>
        }
        skeleton={<RowsSkeleton />}
        empty={<FinancesEmptyState section={section} />}
      />
      {openLevy && <LevySheet levy={openLevy} onClose={() => setOpenLevyId(undefined)} />}
    </Screen>
  );
}
