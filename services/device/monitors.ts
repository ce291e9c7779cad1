import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports each change of a boolean state of the phone. `subscribe` returns the function that unsubscribes. */
export interface Monitor {
  subscribe: (onChange: (value: boolean) => void) => () => void;
}

/** Reports true while the server may be reachable. */
export function createConnectivityMonitor(apiUrl: string): Monitor {
  // NetInfo would otherwise probe a Google address, and an estate's network may reach the server but not the internet.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    // null means unknown, which counts as online.
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}

/** Reports false while the app is in the background. iOS's "inactive" (a system prompt) counts as foreground. */
export function createForegroundMonitor(): Monitor {
  return {
    subscribe: (onChange) => {
      const subscription = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
      return () => subscription.remove();
    },
  };
}
