import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { useGetResidentQuery } from '@/store/api/residentApi';
import { getFirstName } from '@/utils/names';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from '../settings/Avatar';

/** By the phone's clock, since the greeting is for wherever the resident is. */
function getPartOfDay(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyName = formatPropertyName(useActiveProperty());
  const resident = useGetResidentQuery().currentData;
  const greeting = t(`home.greeting.${getPartOfDay()}`);

  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-1">
      <Touchable
        aria-label={t('home.switchProperty', { property: propertyName })}
        onPress={() => navigation.navigate('PropertyPicker')}
        className="min-h-11 flex-1 justify-center gap-0.5"
      >
        <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {resident ? t('home.greetingWithName', { greeting, name: getFirstName(resident.fullName) }) : greeting}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
            {propertyName}
          </Text>
          <Icon name="chevron-down" size={18} />
        </View>
      </Touchable>
      <Touchable aria-label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
        <Avatar fullName={resident?.fullName} />
      </Touchable>
    </View>
  );
}
