import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { selectProperties } from '@/store/properties/propertySelectors';
import { formatMoney, getAmountSign } from '@/utils/money';
import { Banner } from '../common/Banner';
import { Touchable } from '../common/Touchable';

/** Points to arrears on a property other than the active one, since the picker is seldom opened. */
export function OtherArrears(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activePropertyId = useActiveProperty().id;
  const property = useAppSelector(selectProperties)?.find(
    ({ id, overdueAmount }) => id !== activePropertyId && getAmountSign(overdueAmount) > 0,
  );
  if (!property) return null;

  const amount = formatMoney(property.overdueAmount, property.estate.currency);
  return (
    <Touchable onPress={() => navigation.navigate('PropertyPicker')} hitSlop={4}>
      <Banner
        tone="warning"
        icon="business-outline"
        message={t('home.otherOverdue', { unit: property.unitLabel, amount })}
      />
    </Touchable>
  );
}
