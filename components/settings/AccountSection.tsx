import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { Avatar } from './Avatar';

export function AccountSection({ resident }: { resident?: Schemas['Resident'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unitLabel } = useActiveProperty();

  return (
    <RowCard>
      {resident && (
        <ListRow
          leading={<Avatar fullName={resident.fullName} />}
          title={resident.fullName}
          detail={[resident.email, resident.phone].filter(Boolean).join('\n')}
        />
      )}
      <ListRow
        title={t('settings.switchProperty')}
        trailing={
          <Text variant="detail" color="muted" className="text-right">
            {unitLabel}
          </Text>
        }
        onPress={() => navigation.navigate('PropertyPicker')}
      />
      <ListRow title={t('settings.password.title')} onPress={() => navigation.navigate('ChangePassword')} />
    </RowCard>
  );
}
