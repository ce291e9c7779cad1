import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimezone } from '@/hooks/useActiveProperty';
import { useAppSelector } from '@/hooks/useStore';
import { formatLastUpdated } from '@/i18n/dateLabels';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { Banner } from './Banner';
import { getQueryFailure, getVisibleData, type Query } from './queryStatus';

/** Says when the data on screen was fetched, while it cannot be refreshed. */
export function StaleDataBanner({ queries }: { queries: Query<unknown>[] }): ReactElement | null {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const isOnline = useAppSelector(selectIsOnline);
  const staleQueries = queries.filter(
    (query) => getVisibleData(query) !== undefined && getQueryFailure(query, isOnline),
  );
  if (staleQueries.length === 0) return null;

  const isOffline = staleQueries.some((query) => getQueryFailure(query, isOnline) === 'offline');
  const oldestFetchTime = Math.min(...staleQueries.map((query) => query.fulfilledTimeStamp ?? Infinity));
  const cause = t(isOffline ? 'common.staleData.offline' : 'common.staleData.failed');
  return (
    <Banner
      isAlert
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={`${cause} ${formatLastUpdated(oldestFetchTime, timezone)}`}
    />
  );
}
