import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';
import { LevyProgress } from './LevyProgress';
import { LEVY_TONES } from './levyStatus';
import { QueryChargeButton } from './QueryChargeButton';

export function LevySheet({ levy, onClose }: { levy: Schemas['Levy']; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useActiveProperty().estate;

  function openHowToPay(): void {
    onClose();
    navigation.navigate('HowToPay');
  }

  return (
    <Sheet isOpen label={levy.description} onClose={onClose}>
      <View className="items-start gap-2">
        <StatusChip tone={LEVY_TONES[levy.status]} label={t(`finances.levies.status.${levy.status}`)} />
        <Text role="heading" variant="heading">
          {levy.description}
        </Text>
      </View>
      <LevyProgress levy={levy} currency={currency} />
      <View className="gap-2.5 rounded-card bg-field p-4">
        <ValueRow label={t('finances.levies.dueDate')} value={formatDate(levy.dueDate, 'D MMMM YYYY')} />
        <ValueRow label={t('finances.levies.amount')} value={formatMoney(levy.amount, currency)} />
        <ValueRow label={t('finances.levies.paid')} value={formatMoney(levy.paidAmount, currency)} />
        <ValueRow
          label={t('finances.levies.outstanding')}
          value={formatMoney(levy.outstandingAmount, currency)}
          color={levy.status === 'overdue' ? 'danger' : 'text'}
        />
      </View>
      <View className="gap-2.5">
        {levy.status !== 'paid' && <Button label={t('finances.payment.title')} onPress={openHowToPay} />}
        <QueryChargeButton charge={{ ...levy, date: levy.dueDate }} onPress={onClose} />
        <Button label={t('common.close')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
