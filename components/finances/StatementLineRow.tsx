import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/dates';
import { formatMoney, getAmountSign } from '@/utils/money';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface StatementLineRowProps {
  line: Schemas['StatementLine'];
  onPress: () => void;
}

export function StatementLineRow({ line, onPress }: StatementLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  const date = formatDate(line.date, 'D MMM');
  const amount = formatMoney(line.amount, currency);
  const balance = formatMoney(line.runningBalance, currency);

  return (
    <ListRow
      accessibilityLabel={t('finances.statement.lineLabel', { description: line.description, date, amount, balance })}
      onPress={onPress}
      hasChevron={false}
      title={line.description}
      detail={date}
      trailing={
        <>
          <Text variant="strong" color={getAmountSign(line.amount) < 0 ? 'primary' : 'text'} isTabular>
            {amount}
          </Text>
          <Text variant="detail" color="muted" isTabular className="-mt-0.5">
            {balance}
          </Text>
        </>
      }
    />
  );
}
