import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { Schemas } from '@/services/api/types';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { changeIssueStatus, type IssueAction } from '@/store/issues/changeIssueStatus';
import { toastShown } from '@/store/toastSlice';
import { formatShortDate } from '@/utils/dates';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ConfirmationSheet } from '../../common/ConfirmationSheet';
import { Text } from '../../common/Text';

const ACTION_ICONS = { withdraw: 'close-circle-outline', reopen: 'refresh' } as const;

interface ActionButtonProps {
  issueId: string;
  action: IssueAction;
  hint: string;
}

function ActionButton({ issueId, action, hint }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'sending'>('idle');
  const [error, setError] = useState<string>();

  function openSheet(): void {
    setError(undefined);
    setPhase('confirming');
  }

  async function confirmAction(): Promise<void> {
    setPhase('sending');
    const result = await dispatch(changeIssueStatus(issueId, action));
    if (result.outcome === 'offline' || result.outcome === 'failed') {
      setError(t(result.outcome === 'offline' ? 'issues.detail.needsConnection' : 'issues.detail.actionFailed'));
      setPhase('confirming');
      return;
    }
    setPhase('idle');
    if (result.outcome === 'conflict') {
      const message = t('issues.detail.conflict', { status: t(`issues.status.${result.status}`) });
      dispatch(toastShown({ message, tone: 'error' }));
    } else {
      dispatch(toastShown({ message: t(`issues.detail.${action}.done`), tone: 'success' }));
    }
  }

  return (
    <View className="gap-2.5">
      <Text variant="detail" color="muted" className="px-1 text-center">
        {hint}
      </Text>
      <Button
        label={t(`issues.detail.${action}.label`)}
        icon={ACTION_ICONS[action]}
        variant="secondary"
        size="small"
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      {!isOnline && (
        <Text variant="label" color="warning" className="text-center">
          {t('issues.detail.needsConnection')}
        </Text>
      )}
      <ConfirmationSheet
        isOpen={phase !== 'idle'}
        icon={ACTION_ICONS[action]}
        title={t(`issues.detail.${action}.title`)}
        message={t(`issues.detail.${action}.message`)}
        confirmLabel={t(`issues.detail.${action}.confirm`)}
        cancelLabel={t('common.cancel')}
        isDestructive={action === 'withdraw'}
        isBusy={phase === 'sending'}
        error={error}
        onConfirm={confirmAction}
        onCancel={() => setPhase('idle')}
      />
    </View>
  );
}

/** Withdraw for a submitted issue, or Reopen for a resolved one until its last day. */
export function StatusAction({ issue }: { issue: Schemas['IssueDetail'] }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { id, status, lastReopenDate } = issue;

  if (status === 'submitted') {
    return <ActionButton key="withdraw" issueId={id} action="withdraw" hint={t('issues.detail.withdraw.hint')} />;
  }
  if (!lastReopenDate) return null;
  const date = formatShortDate(lastReopenDate, today);
  if (today > lastReopenDate) return <Banner tone="neutral" message={t('issues.detail.reopenEnded', { date })} />;
  return <ActionButton key="reopen" issueId={id} action="reopen" hint={t('issues.detail.reopen.hint', { date })} />;
}
