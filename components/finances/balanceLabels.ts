import { t } from '@/i18n/i18n';
import { formatAbsoluteMoney, getAmountSign } from '@/utils/money';

export type BalanceState = 'owing' | 'credit' | 'settled' | 'unavailable';

export function getBalanceState(balance: string | null): BalanceState {
  if (balance === null) return 'unavailable';
  if (getAmountSign(balance) === 0) return 'settled';
  return getAmountSign(balance) > 0 ? 'owing' : 'credit';
}

/** "R 600.00 owing", "R 250.00 in credit", "All paid up" or "Balance not available". */
export function describeBalance(balance: string | null, currency: string): string {
  const amount = balance === null ? '' : formatAbsoluteMoney(balance, currency);
  return t(`finances.balance.summary.${getBalanceState(balance)}`, { amount });
}

/** "R 600.00 overdue", or undefined when nothing is. */
export function describeOverdueAmount(overdueAmount: string, currency: string): string | undefined {
  if (getAmountSign(overdueAmount) === 0) return undefined;
  return t('finances.balance.overdue', { amount: formatAbsoluteMoney(overdueAmount, currency) });
}
