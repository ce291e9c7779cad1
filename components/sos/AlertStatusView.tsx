import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { selectProperties } from '@/store/properties/propertySelectors';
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
  const activeProperty = useActiveProperty();
  const property = useAppSelector(selectProperties)?.find(({ id }) => id === status.propertyId) ?? activeProperty;
  const presentation = getStatusPresentation(status);
  const { phase, alert } = status;
  // The stored contact outlives an ended occupancy, whose estate is no longer among the resident's properties.
  const storedContact = useAppSelector(selectSecurityContact);
  const phoneNumber =
    property.id !== status.propertyId && storedContact ? storedContact.phoneNumber : property.estate.securityPhone;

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
      <CallSecurityButton phoneNumber={phoneNumber} isMainAction={isCallMainAction(status)} />
      <AlertActions status={status} />
      {property.id !== activeProperty.id && (
        <Banner
          tone="info"
          message={t('sos.otherProperty', {
            alertProperty: formatPropertyName(property),
            activeProperty: formatPropertyName(activeProperty),
          })}
        />
      )}
      {alert && <AlertTimeline alert={alert} timezone={property.estate.timezone} />}
      {phase !== 'withdrawn' && phase !== 'refused' && <AlertLocationCard status={status} />}
    </>
  );
}
