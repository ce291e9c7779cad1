import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectResidentId } from '@/store/session/sessionSlice';
import { selectSecurityContact } from '@/store/sos/securityContactSlice';
import { Banner } from '../common/Banner';
import { Text } from '../common/Text';
import { CallSecurityButton } from './CallSecurityButton';

/** "Call security" from the stored contact, for screens that have no active property. */
export function SecurityContactOffer(): ReactElement | null {
  const { t } = useTranslation();
  const contact = useAppSelector(selectSecurityContact);
  const isSignedIn = useAppSelector(selectResidentId) !== undefined;
  if (!contact) return null;

  return (
    <View className="gap-2">
      {contact.hasUnsentAlert ? (
        <Banner
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={t(isSignedIn ? 'sos.unsentAlert' : 'sos.unsentAlertSignedOut')}
        />
      ) : (
        <Text variant="label" color="muted" className="text-center">
          {t('sos.callEstate', { estate: contact.estateName })}
        </Text>
      )}
      <CallSecurityButton phoneNumber={contact.phoneNumber} isMainAction={contact.hasUnsentAlert} />
    </View>
  );
}
