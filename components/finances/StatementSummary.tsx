import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatDateRange } from '@/utils/dates';
import { formatAbsoluteMoney, formatMoney, getAmountSign } from '@/utils/money';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { LargeAmount } from '../common/LargeAmount';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';
import { getBalanceState } from './balanceLabels';

export function StatementSummary({ statement }: { statement: Schemas['StatementDetail'] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  const { openingBalance, closingBalance, chargesAmount, paymentsAmount, discrepancyAmount } = statement;
  const isInCredit = getBalanceState(closingBalance) === 'credit';
  const discrepancySign = getAmountSign(discrepancyAmount);

  return (
    <>
      <Card className="gap-1.5 p-4">
        <View accessible className="pb-1">
          <Text variant="detail" color="muted">
            {t('finances.statement.closingBalance', { range: formatDateRange(statement) })}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <LargeAmount text={formatAbsoluteMoney(closingBalance, currency)} color={isInCredit ? 'primary' : 'text'} />
            {isInCredit && (
              <Text variant="section" color="primary">
                {t('finances.balance.inCredit')}
              </Text>
            )}
          </View>
        </View>
        <ValueRow label={t('finances.statement.openingBalance')} value={formatMoney(openingBalance, currency)} />
        <ValueRow label={t('finances.statement.charges')} value={formatMoney(chargesAmount, currency)} />
        <ValueRow
          label={t('finances.statement.payments')}
          value={formatMoney(paymentsAmount, currency)}
          color="primary"
        />
      </Card>
      {discrepancySign !== 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t(`finances.statement.discrepancy.${discrepancySign > 0 ? 'higher' : 'lower'}`, {
            amount: formatAbsoluteMoney(discrepancyAmount, currency),
          })}
        />
      )}
    </>
  );
}
