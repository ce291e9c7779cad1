import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { formatPropertyName } from '@/i18n/propertyLabels';
import type { Schemas } from '@/services/api/types';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Avatar } from './Avatar';

/** In a narrower window, an ordinary email address beside the avatar would wrap inside a word. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

export function AccountSection({ resident }: { resident?: Schemas['Resident'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyName = formatPropertyName(useActiveProperty());
  const { width } = useWindowDimensions();
  const hasAvatar = width >= MIN_AVATAR_WINDOW_WIDTH;

  return (
    <RowCard>
      {resident && (
        <ListRow
          leading={hasAvatar && <Avatar fullName={resident.fullName} />}
          title={resident.fullName}
          detail={[resident.email, resident.phone].filter(Boolean).join('\n')}
        />
      )}
      <ListRow
        title={t('settings.switchProperty')}
        detail={propertyName}
        onPress={() => navigation.navigate('PropertyPicker')}
      />
      <ListRow title={t('settings.password.title')} onPress={() => navigation.navigate('ChangePassword')} />
    </RowCard>
  );
}
