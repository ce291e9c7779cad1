import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useStore';
import { useGetLatestSosAlertQuery } from '@/store/api/sosApi';
import { selectResidentId } from '@/store/session/sessionSlice';
import { selectActiveAlert, selectSosStatus } from '@/store/sos/sosSelectors';
import { selectCountdown } from '@/store/sos/sosSlice';
import { CountdownModal } from './CountdownModal';
import { getStatusPresentation } from './statusPresentation';

// Measured from the end of the previous request, so this leaves 2 s of a 5 s refresh for the request itself.
const POLLING_INTERVAL_MS = 3000;

/** The parts of SOS that do not depend on a screen: the countdown, the status refresh and its announcements. */
export function SosHost(): ReactElement | null {
  const countdown = useAppSelector(selectCountdown);
  const status = useAppSelector(selectSosStatus);
  const hasActiveAlert = useAppSelector((state) => selectActiveAlert(state) !== undefined);

  useGetLatestSosAlertQuery(undefined, {
    skip: !useAppSelector(selectResidentId),
    pollingInterval: hasActiveAlert ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  const presentation = status && getStatusPresentation(status);
  useAnnouncement(presentation && `${presentation.title}. ${presentation.message}`);

  return countdown ? <CountdownModal countdown={countdown} /> : null;
}
