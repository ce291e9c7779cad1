import { t } from '@/i18n/i18n';
import type { LocationFix } from '@/services/device/locationProvider';
import type { SosStatus } from '@/store/sos/sosSelectors';
import { formatDuration } from '@/utils/dates';

/** A fix that is older than this when the alert is triggered is shown as the last known location. */
const MAX_CURRENT_FIX_AGE_MS = 60_000;

function formatCoordinates({ lat, lng, accuracyM }: LocationFix): string {
  const coordinates = `${lat.toFixed(4)}, ${lng.toFixed(4)}`.replaceAll('-', '−');
  return accuracyM === undefined ? coordinates : t('sos.fix.accuracy', { coordinates, metres: Math.ceil(accuracyM) });
}

export function getFixLabels({ fix, alert, triggeredAt }: SosStatus): { title: string; detail: string } {
  if (!fix) {
    const key = alert ? 'noneShared' : 'none';
    return { title: t(`sos.fix.${key}`), detail: t(`sos.fix.${key}Detail`) };
  }

  const ageMs = Date.parse(triggeredAt ?? fix.locatedAt) - Date.parse(fix.locatedAt);
  if (ageMs <= MAX_CURRENT_FIX_AGE_MS) {
    return { title: t(alert ? 'sos.fix.shared' : 'sos.fix.unsent'), detail: formatCoordinates(fix) };
  }
  return {
    title: t(alert ? 'sos.fix.lastKnownShared' : 'sos.fix.lastKnownUnsent'),
    detail: `${formatCoordinates(fix)}\n${t('sos.fix.age', { age: formatDuration(ageMs) })}`,
  };
}
