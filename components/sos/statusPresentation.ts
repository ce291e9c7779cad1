import { t } from '@/i18n/i18n';
import type { SosPhase, SosStatus } from '@/store/sos/sosSelectors';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

type PresentationKey = SosPhase | 'overdue' | 'deliveredLate' | 'cancellationNotSent' | 'withdrawing';

export interface StatusPresentation {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  isBusy?: boolean;
}

const STYLES: Record<PresentationKey, Omit<StatusPresentation, 'title' | 'message'>> = {
  sending: { icon: 'radio-outline', tone: 'warning', isBusy: true },
  notSent: { icon: 'cloud-offline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  sent: { icon: 'radio', tone: 'info' },
  overdue: { icon: 'time', tone: 'warning' },
  deliveredLate: { icon: 'time', tone: 'warning' },
  acknowledged: { icon: 'shield-checkmark', tone: 'primary' },
  cancelling: { icon: 'close-circle-outline', tone: 'neutral', isBusy: true },
  cancellationNotSent: { icon: 'cloud-offline', tone: 'warning' },
  resolved: { icon: 'checkmark-circle', tone: 'primary' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  withdrawn: { icon: 'close-circle', tone: 'neutral' },
  withdrawing: { icon: 'close-circle', tone: 'neutral' },
};

function getPresentationKey(status: SosStatus): PresentationKey {
  if (status.isDeliveredLate) return 'deliveredLate';
  if (status.isAcknowledgementOverdue) return 'overdue';
  if (status.phase === 'cancelling' && status.isUnreachable) return 'cancellationNotSent';
  return status.isCancellationQueued ? 'withdrawing' : status.phase;
}

export function getStatusPresentation(status: SosStatus): StatusPresentation {
  const key = getPresentationKey(status);
  return { ...STYLES[key], title: t(`sos.status.${key}.title`), message: t(`sos.status.${key}.message`) };
}
