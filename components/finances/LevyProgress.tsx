import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/services/api/types';
import { formatMoney, getAmountSign } from '@/utils/money';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/** Shown for a levy that is paid in part. */
export function LevyProgress({ levy, currency }: { levy: Schemas['Levy']; currency: string }): ReactElement | null {
  const { t } = useTranslation();
  if (levy.status === 'paid' || getAmountSign(levy.paidAmount) === 0) return null;

  const amounts = { paid: formatMoney(levy.paidAmount, currency), amount: formatMoney(levy.amount, currency) };
  return (
    <View className="gap-1.5">
      <ProgressBar fraction={Number(levy.paidAmount) / Number(levy.amount)} />
      <Text variant="detail" color="muted">
        {t('finances.levies.progress', amounts)}
      </Text>
    </View>
  );
}
