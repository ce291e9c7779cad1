import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { requestLocationPermission } from '@/store/sos/sosLocation';
import { selectLocationAvailability } from '@/store/sos/sosSlice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

/** The next step towards sharing a location, or nothing if it is available. */
export function LocationAccessAction(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const availability = useAppSelector(selectLocationAvailability);

  if (!availability || availability === 'granted') return null;
  if (availability === 'servicesOff') {
    return (
      <Text variant="detail" color="muted">
        {t('sos.location.servicesOff')}
      </Text>
    );
  }
  const isBlocked = availability === 'blocked';
  return (
    <Button
      label={t(isBlocked ? 'common.permission.openSettings' : 'sos.location.allow')}
      variant="secondary"
      size="small"
      className="mt-1"
      onPress={() => void (isBlocked ? Linking.openSettings() : dispatch(requestLocationPermission()))}
    />
  );
}

export function LocationAccessCard(): ReactElement | null {
  const { t } = useTranslation();
  const availability = useAppSelector(selectLocationAvailability);
  if (!availability) return null;

  const key = availability === 'granted' ? 'granted' : 'off';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="location-outline" tone={key === 'granted' ? 'primary' : 'warning'} />}
        title={t(`sos.location.${key}.title`)}
        detail={t(`sos.location.${key}.detail`)}
      >
        <LocationAccessAction />
      </ListRow>
    </Card>
  );
}
