import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimezone } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { selectActiveProperty, selectProperties } from '@/store/properties/propertySelectors';
import { selectSecurityContact } from '@/store/sos/securityContactSlice';
import { isCallMainAction, type SosStatus } from '@/store/sos/sosSelectors';
import { Banner } from '../common/Banner';
import { Message } from '../common/MessageState';
import { AlertActions } from './AlertActions';
import { AlertLocationCard } from './AlertLocationCard';
import { AlertTimeline } from './AlertTimeline';
import { CallSecurityButton } from './CallSecurityButton';
import { getStatusPresentation } from './statusPresentation';
import { StatusSymbol } from './StatusSymbol';

export function AlertStatusView({ status }: { status: SosStatus }): ReactElement {
  const { t } = useTranslation();
  // Undefined once its occupancy has ended. The stored contact then still has its estate's number.
  const property = useAppSelector(selectProperties)?.find(({ id }) => id === status.propertyId);
  const storedContact = useAppSelector(selectSecurityContact);
  const activeProperty = useAppSelector(selectActiveProperty);
  const activeTimezone = useTimezone();
  const phoneNumber =
    property?.estate.securityPhone ?? storedContact?.phoneNumber ?? activeProperty?.estate.securityPhone;
  const presentation = getStatusPresentation(status);
  const { phase, alert } = status;

  return (
    <>
      {alert && status.isUnreachable && phase !== 'cancelling' && (
        <Banner isAlert tone="warning" icon="cloud-offline-outline" message={t('sos.staleStatus')} />
      )}
      <View className="py-1">
        <Message
          picture={<StatusSymbol {...presentation} />}
          title={presentation.title}
          message={presentation.message}
        />
      </View>
      {/* The actions precede the details, so that they are in view on a small phone. */}
      {phoneNumber && <CallSecurityButton phoneNumber={phoneNumber} isMainAction={isCallMainAction(status)} />}
      <AlertActions status={status} />
      {activeProperty && activeProperty.id !== status.propertyId && phase !== 'refused' && (
        <Banner
          tone="info"
          message={t('sos.otherProperty', {
            alertProperty: property ? formatPropertyName(property) : t('sos.previousProperty'),
            activeProperty: formatPropertyName(activeProperty),
          })}
        />
      )}
      {alert && <AlertTimeline alert={alert} timezone={property?.estate.timezone ?? activeTimezone} />}
      {phase !== 'withdrawn' && phase !== 'refused' && <AlertLocationCard status={status} />}
    </>
  );
}
