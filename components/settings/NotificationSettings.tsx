import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectHasSyncFailed,
  selectNotificationPermission,
  selectNotificationPreferences,
  type NotificationPreferences,
} from '@/store/push/pushSlice';
import { changeNotificationPreferences } from '@/store/push/pushThunks';
import { toastShown } from '@/store/toastSlice';
import { Banner } from '../common/Banner';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { StatusChip } from '../common/StatusChip';
import { NotificationPermissionCard } from './NotificationPermissionCard';
import { SwitchRow } from './SwitchRow';

const SWITCHES = [
  { preference: 'statements', kind: 'statement' },
  { preference: 'notices', kind: 'notice' },
  { preference: 'issues', kind: 'issue' },
  { preference: 'reminders', kind: 'reminder' },
] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const preferences = useAppSelector(selectNotificationPreferences);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);

  function changePreferences(changes: Partial<NotificationPreferences>): void {
    dispatch(changeNotificationPreferences(changes)).catch(() =>
      dispatch(toastShown({ message: t('push.settings.saveFailed'), tone: 'error' })),
    );
  }

  return (
    <>
      <SectionHeader title={t('push.settings.title')} />
      {permission && permission !== 'granted' && <NotificationPermissionCard isBlocked={permission === 'blocked'} />}
      <RowCard>
        {SWITCHES.map(({ preference, kind }) => (
          <SwitchRow
            key={preference}
            title={t(`push.kinds.${kind}`)}
            detail={kind === 'reminder' ? t('push.settings.reminderDetail') : undefined}
            isOn={preferences[preference]}
            onChange={(isOn) => changePreferences({ [preference]: isOn })}
          />
        ))}
        <ListRow
          title={t('push.kinds.sos')}
          detail={t('push.settings.sosDetail')}
          trailing={<StatusChip label={t('push.settings.alwaysOn')} tone="neutral" />}
        />
      </RowCard>
      {hasSyncFailed && <Banner tone="info" icon="time-outline" message={t('push.settings.unsynced')} isAlert />}
    </>
  );
}
