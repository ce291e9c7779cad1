import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { formatDayAndTime } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { formatMoney } from '@/utils/money';
import { Text } from '../common/Text';
import { BalanceCard, BalanceFigure } from './BalanceCard';

export function AccountSummary({ account }: { account: Schemas['Account'] }): ReactElement {
  const { t } = useTranslation();
  const { currency, timezone } = useActiveProperty().estate;
  const { balance, outstandingAmount, updatedAt } = account;

  return (
    <>
      <BalanceCard account={account}>
        <BalanceFigure label={t('finances.balance.outstanding')} value={formatMoney(outstandingAmount, currency)} />
        {updatedAt !== null && (
          <BalanceFigure label={t('finances.balance.lastUpdated')} value={formatDayAndTime(updatedAt, timezone)} />
        )}
      </BalanceCard>
      {balance !== null && balance !== outstandingAmount && (
        <Text variant="detail" color="muted" className="px-1">
          {t('finances.balance.difference')}
        </Text>
      )}
    </>
  );
}
