import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';
import { QueryChargeButton } from './QueryChargeButton';

interface StatementLineSheetProps {
  line: Schemas['StatementLine'];
  onClose: () => void;
}

export function StatementLineSheet({ line, onClose }: StatementLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  return (
    <Sheet isOpen label={line.description} onClose={onClose}>
      <Text role="heading" variant="heading">
        {line.description}
      </Text>
      <View className="gap-2.5 rounded-card bg-field p-4">
        <ValueRow label={t('finances.statement.lineDate')} value={formatDate(line.date, 'D MMMM YYYY')} />
        <ValueRow label={t('finances.statement.lineAmount')} value={formatMoney(line.amount, currency)} />
        <ValueRow label={t('finances.statement.lineBalance')} value={formatMoney(line.runningBalance, currency)} />
      </View>
      <View className="gap-2.5">
        <QueryChargeButton charge={line} onPress={onClose} />
        <Button label={t('common.close')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
