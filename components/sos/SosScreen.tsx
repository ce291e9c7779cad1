import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useStore';
import { selectOpenClientId, selectSosStatus } from '@/store/sos/sosSelectors';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { TabHeader } from '../common/TabHeader';
import { AlertStatusView } from './AlertStatusView';
import { SosReadyView } from './SosReadyView';

/** It has no loading or error state: the SOS button works before, and without, any response. */
export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectSosStatus);
  const openClientId = useAppSelector(selectOpenClientId);

  // The key scrolls back to the heading when an alert opens or closes.
  return (
    <Screen header={<TabHeader title={t('sos.title')} />}>
      <ScrollContent key={openClientId}>
        {status ? <AlertStatusView status={status} /> : <SosReadyView />}
      </ScrollContent>
    </Screen>
  );
}
