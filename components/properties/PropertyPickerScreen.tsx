import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useListPropertiesQuery } from '@/store/api/propertiesApi';
import { selectActiveProperty } from '@/store/properties/propertySelectors';
import { switchProperty } from '@/store/properties/propertyThunks';
import { EstateIllustration } from '../common/illustrations/EstateIllustration';
import { Message } from '../common/MessageState';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { RowsSkeleton } from '../common/Skeleton';
import { PropertyCard } from './PropertyCard';

export function PropertyPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const propertiesQuery = useListPropertiesQuery();
  const activePropertyId = useAppSelector(selectActiveProperty)?.id;
  const properties = propertiesQuery.currentData?.items ?? [];

  function openProperty(propertyId: string): void {
    // Switching the property restarts the navigator on Home.
    if (propertyId === activePropertyId) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    else void dispatch(switchProperty(propertyId));
  }

  return (
    <Screen title={t('properties.title')}>
      <QueryList
        query={propertiesQuery}
        items={properties.map((property) => ({ key: property.id, property }))}
        header={
          <View className="py-2">
            <Message picture={<EstateIllustration />} title={t('properties.heading')} message={t('properties.hint')} />
          </View>
        }
        skeleton={<RowsSkeleton rowCount={2} />}
        empty={null}
        renderItem={({ property }) => (
          <View className="pb-3">
            <PropertyCard
              property={property}
              isActive={property.id === activePropertyId}
              onPress={() => openProperty(property.id)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
