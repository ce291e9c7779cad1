import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { Banner } from '../common/Banner';
import { Text } from '../common/Text';
import { CallSecurityButton } from './CallSecurityButton';
import { LocationAccessCard } from './LocationAccessCard';
import { SosButton } from './SosButton';
import { useStartCountdown } from './useStartCountdown';

export function SosReadyView(): ReactElement {
  const { t } = useTranslation();
  const { securityPhone } = useActiveProperty().estate;
  const isOnline = useAppSelector(selectIsOnline);
  const startCountdown = useStartCountdown();

  return (
    <>
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t('sos.ready.offline')} />}
      <View className="grow justify-evenly gap-3 pb-1">
        <SosButton onPress={startCountdown} />
        <View>
          <Text variant="section" className="text-center">
            {t('sos.ready.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('sos.ready.message')}
          </Text>
        </View>
      </View>
      <CallSecurityButton phoneNumber={securityPhone} isMainAction={!isOnline} />
      <LocationAccessCard />
    </>
  );
}
