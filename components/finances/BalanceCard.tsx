import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatAbsoluteMoney } from '@/utils/money';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';
import { LargeAmount } from '../common/LargeAmount';
import { BlockSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { describeBalance, describeOverdueAmount, getBalanceState } from './balanceLabels';

// The card is dark in both themes, so its chips have fixed colours.
const CHIP_STYLES = {
  overdue: { icon: 'alert-circle', color: 'danger-solid', className: 'bg-danger-tint' },
  settled: { icon: 'checkmark-circle', color: 'ink', className: 'bg-inverse-muted' },
} as const;

function BalanceChip({ kind, label }: { kind: keyof typeof CHIP_STYLES; label: string }): ReactElement {
  const { icon, color, className } = CHIP_STYLES[kind];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${className}`}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

function BalanceAmount({ balance, currency }: { balance: string | null; currency: string }): ReactElement {
  const { t } = useTranslation();
  if (balance === null) {
    return (
      <Text variant="heading" color="inverse" className="py-2">
        {describeBalance(balance, currency)}
      </Text>
    );
  }
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <LargeAmount text={formatAbsoluteMoney(balance, currency)} color="inverse" />
      {getBalanceState(balance) === 'credit' && (
        <Text variant="section" color="inverse-muted">
          {` ${t('finances.balance.inCredit')}`}
        </Text>
      )}
    </View>
  );
}

/** `children` form the row below the divider: BalanceFigures, for example. */
export function BalanceCard({ account, children }: { account: Schemas['Account']; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  const state = getBalanceState(account.balance);
  const overdueLabel = describeOverdueAmount(account.overdueAmount, currency);

  return (
    <View className="overflow-hidden rounded-3xl px-5 py-[18px]">
      <GradientFill name="balance" />
      <View className="absolute -bottom-10 -right-10 top-9 w-48 rounded-t-full border-[22px] border-inverse opacity-[0.06]" />
      <View className="mb-1 min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label" color="inverse-muted">
          {t(state === 'owing' ? 'finances.balance.owingHeading' : 'finances.balance.heading')}
        </Text>
        {overdueLabel !== undefined && <BalanceChip kind="overdue" label={overdueLabel} />}
        {overdueLabel === undefined && state === 'settled' && (
          <BalanceChip kind="settled" label={describeBalance(account.balance, currency)} />
        )}
      </View>
      <BalanceAmount balance={account.balance} currency={currency} />
      <View className="my-3 h-px bg-inverse opacity-20" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">{children}</View>
    </View>
  );
}

export function BalanceFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="detail" color="inverse-muted">
        {label}
      </Text>
      <Text variant="strong" color="inverse">
        {value}
      </Text>
    </View>
  );
}

export function BalanceCardSkeleton(): ReactElement {
  return <BlockSkeleton height={175} />;
}
