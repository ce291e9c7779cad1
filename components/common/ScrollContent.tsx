import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Query } from './queryStatus';
import { StaleDataBanner } from './StaleDataBanner';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  /** The queries that the content shows. They drive pull to refresh and the offline banner. */
  queries?: Query<unknown>[];
  children: ReactNode;
}

export function ScrollContent({ queries = [], children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={useRefreshControl(queries)}
      contentContainerStyle={[useContentStyle(), { flexGrow: 1, gap: 12 }]}
    >
      <StaleDataBanner queries={queries} />
      {children}
    </ScrollView>
  );
}
