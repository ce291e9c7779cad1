import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import { acknowledgeDeletion } from '@/store/session/sessionThunks';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

const ROWS = [
  { name: 'server', icon: 'cloud-done-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
] as const;

export function DataDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('privacy.deleted.title'));

  return (
    <Screen footer={<Button label={t('privacy.deleted.done')} onPress={() => dispatch(acknowledgeDeletion())} />}>
      <ScrollContent>
        <MessageState
          picture={<IconTile icon="shield-checkmark-outline" tone="primary" size="hero" />}
          title={t('privacy.deleted.title')}
          message={t('privacy.deleted.message')}
        >
          <RowCard>
            {ROWS.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} tone="primary" />}
                title={t(`privacy.deleted.rows.${name}.title`)}
                detail={t(`privacy.deleted.rows.${name}.detail`)}
              />
            ))}
          </RowCard>
          <Text variant="detail" color="muted" className="text-center">
            {t('privacy.deleted.hint')}
          </Text>
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}
