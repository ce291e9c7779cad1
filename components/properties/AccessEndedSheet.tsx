import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { endedOccupanciesAcknowledged, selectEndedProperties } from '@/store/properties/propertiesSlice';
import { selectCountdown } from '@/store/sos/sosSlice';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Message } from '../common/MessageState';
import { Sheet } from '../common/Sheet';

export function AccessEndedSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const endedProperties = useAppSelector(selectEndedProperties);
  // iOS presents one Modal at a time, and the SOS countdown is one.
  const isCountingDown = useAppSelector((state) => selectCountdown(state) !== undefined);
  if (endedProperties.length === 0 || isCountingDown) return null;

  const title = t('properties.accessEnded.title');
  const closeSheet = (): unknown => dispatch(endedOccupanciesAcknowledged());
  return (
    <Sheet isOpen label={title} onClose={closeSheet}>
      <Message
        picture={<IconTile icon="key-outline" tone="warning" size="sheet" />}
        title={title}
        message={t('properties.accessEnded.message', {
          properties: endedProperties.map(formatPropertyName).join(', '),
        })}
      />
      <Button label={t('properties.accessEnded.dismiss')} onPress={closeSheet} />
    </Sheet>
  );
}
