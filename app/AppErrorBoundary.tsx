import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppDispatch } from '@/hooks/useStore';
import { responsesCleared } from '@/store/api/apiReducer';
import { propertiesApi } from '@/store/api/propertiesApi';
import { sosApi } from '@/store/api/sosApi';
import { RecoveryScreen } from './RecoveryScreen';

// SOS needs these two responses, even offline.
const RETAINED_ENDPOINT_NAMES = [propertiesApi.endpoints.listProperties.name, sosApi.endpoints.getLatestSosAlert.name];

/** The store is outside the boundary, so a queued alert keeps retrying while the recovery screen shows. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={() => SplashScreen.hide()}
      // A cached response that cannot be rendered would otherwise fail again, before it could be refetched.
      onReset={() => dispatch(responsesCleared({ retainedEndpointNames: RETAINED_ENDPOINT_NAMES }))}
    >
      {children}
    </ErrorBoundary>
  );
}
