import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { isSosClosed, selectSosStatus } from '@/store/sos/sosSelectors';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TONE_STYLES } from '../common/tones';
import { Touchable } from '../common/Touchable';
import { SosMark } from './SosMark';
import { getStatusPresentation } from './statusPresentation';
import { useStartCountdown } from './useStartCountdown';

/** Starts the countdown. While an alert is open, it shows that alert's state and opens it instead. */
export function HomeSosCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startCountdown = useStartCountdown();
  const status = useAppSelector(selectSosStatus);
  const openAlert = status && !isSosClosed(status) ? getStatusPresentation(status) : undefined;
  const { backgroundClass, color } = TONE_STYLES[openAlert?.tone ?? 'danger'];

  function handlePress(): void {
    if (!openAlert) startCountdown();
    navigation.navigate('Tabs', { screen: 'Sos' });
  }

  return (
    <Touchable onPress={handlePress} className={`flex-row items-center gap-3 rounded-card p-4 ${backgroundClass}`}>
      <SosMark diameter={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={color}>
          {openAlert?.title ?? t('sos.homeCard.title')}
        </Text>
        <Text variant="detail" color={color}>
          {openAlert?.message ?? t('sos.homeCard.message')}
        </Text>
      </View>
      {openAlert && <Icon name="chevron-forward" size={18} color={color} />}
    </Touchable>
  );
}
