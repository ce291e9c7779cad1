import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { formatDueDistance } from '@/i18n/dateLabels';
import type { Schemas } from '@/services/api/types';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { LevyProgress } from './LevyProgress';
import { LEVY_TONES } from './levyStatus';

interface LevyRowProps {
  levy: Schemas['Levy'];
  today: string;
  onPress: () => void;
}

export function LevyRow({ levy, today, onPress }: LevyRowProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  const isPaid = levy.status === 'paid';
  const dueLabel = t('finances.levies.due', { date: formatShortDate(levy.dueDate, today) });

  return (
    <ListRow
      title={levy.description}
      detail={isPaid ? dueLabel : `${dueLabel} · ${formatDueDistance(levy.dueDate, today)}`}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <>
          <Text variant="strong" isTabular>
            {formatMoney(isPaid ? levy.amount : levy.outstandingAmount, currency)}
          </Text>
          <StatusChip tone={LEVY_TONES[levy.status]} label={t(`finances.levies.status.${levy.status}`)} />
        </>
      }
    >
      <LevyProgress levy={levy} currency={currency} />
    </ListRow>
  );
}
