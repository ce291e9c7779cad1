import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { requestNotificationPermission } from '@/store/push/pushThunks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Says why no notification arrives, and offers the system prompt or, once that is used up, the phone's settings. */
export function NotificationPermissionCard({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = isBlocked ? 'blocked' : 'askable';

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        title={t(`push.permission.${state}.title`)}
        detail={t(`push.permission.${state}.message`)}
      >
        <Button
          label={t(`push.permission.${state}.action`)}
          size="small"
          className="mt-1"
          onPress={() => (isBlocked ? Linking.openSettings() : dispatch(requestNotificationPermission()))}
        />
      </ListRow>
    </Card>
  );
}
