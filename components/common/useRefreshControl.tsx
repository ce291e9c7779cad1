import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Query } from './queryStatus';

/** Pull to refresh. The spinner shows for a pull only, not for a refetch in the background. */
export function useRefreshControl(queries: Query<unknown>[]): ReactElement<RefreshControlProps> | undefined {
  const { primary, surface } = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  if (queries.length === 0) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
