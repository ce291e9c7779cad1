import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useToday } from '@/hooks/useToday';
import { formatDueDistance } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { BalanceCard, BalanceFigure } from '../finances/BalanceCard';

export function HomeBalance({ account }: { account: Schemas['Account'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useActiveProperty().estate;
  const today = useToday();
  const { nextDueDate, nextDueAmount } = account;

  return (
    <Touchable
      accessibilityHint={t('home.openFinances')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Finances' })}
    >
      <BalanceCard account={account}>
        <View className="flex-1">
          {nextDueDate && nextDueAmount ? (
            <BalanceFigure
              label={t('home.nextDue', { distance: formatDueDistance(nextDueDate, today) })}
              value={`${formatShortDate(nextDueDate, today)} · ${formatMoney(nextDueAmount, currency)}`}
            />
          ) : (
            <BalanceFigure label={t('home.nextDueLabel')} value={t('home.nothingComingUp')} />
          )}
        </View>
        <Icon name="arrow-forward" color="inverse" />
      </BalanceCard>
    </Touchable>
  );
}
