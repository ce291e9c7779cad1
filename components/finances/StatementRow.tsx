import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatInstant, formatPeriod } from '@/utils/dates';
import { formatAbsoluteMoney } from '@/utils/money';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { describeBalance, getBalanceState } from './balanceLabels';

// Above this scale, seven digits do not fit between the icon and the chevron at 320 pt.
const MAX_AMOUNT_FONT_SCALE = 1.4;

export function StatementRow({ statement }: { statement: Schemas['Statement'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, timezone } = useActiveProperty().estate;
  const issueDate = formatInstant(statement.issuedAt, timezone, 'D MMM');
  const isInCredit = getBalanceState(statement.closingBalance) === 'credit';

  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={formatPeriod(statement, 'MMMM')}
      detail={t('finances.statements.issued', { date: issueDate })}
      accessibilityLabel={t('finances.statements.rowLabel', {
        period: formatPeriod(statement),
        balance: describeBalance(statement.closingBalance, currency),
      })}
      onPress={() => navigation.navigate('StatementDetail', { statementId: statement.id })}
      trailing={
        <>
          <Text
            variant="strong"
            color={isInCredit ? 'primary' : 'text'}
            isTabular
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
          >
            {formatAbsoluteMoney(statement.closingBalance, currency)}
          </Text>
          {isInCredit && (
            <Text variant="detail" color="primary" className="-mt-1">
              {t('finances.balance.inCredit')}
            </Text>
          )}
        </>
      }
    />
  );
}
