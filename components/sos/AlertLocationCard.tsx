import type { ReactElement } from 'react';
import { isSosClosed, type SosStatus } from '@/store/sos/sosSelectors';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { getFixLabels } from './fixLabels';
import { LocationAccessAction } from './LocationAccessCard';

export function AlertLocationCard({ status }: { status: SosStatus }): ReactElement {
  const canAddLocation = !status.fix && !isSosClosed(status) && status.phase !== 'cancelling';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="location-outline" tone={status.fix ? 'primary' : 'neutral'} />}
        {...getFixLabels(status)}
      >
        {canAddLocation && <LocationAccessAction />}
      </ListRow>
    </Card>
  );
}
