import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { Query } from './queryStatus';
import { StaleDataBanner } from './StaleDataBanner';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  /** The queries that the content shows. They drive pull to refresh and the offline banner. */
  queries?: Query<unknown>[];
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollContent({ queries = [], ref, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      refreshControl={useRefreshControl(queries)}
      contentContainerStyle={[useContentStyle(), { gap: 12 }]}
    >
      <StaleDataBanner queries={queries} />
      {children}
    </ScrollView>
  );
}
