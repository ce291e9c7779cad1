import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { api } from './api/api';
import { monitorDeviceStatus } from './deviceStatusSlice';
import { startListeners } from './listeners';
import { restoreOnboarding } from './onboardingSlice';
import { subscribeToPushMessages } from './push/pushMessages';
import { rootReducer } from './rootReducer';
import type { Services } from './services';
import { launchCompleted } from './session/sessionSlice';
import { restoreSession } from './session/sessionThunks';
import { restoreSecurityContact } from './sos/securityContact';
import { restoreTheme } from './themeSlice';
import type { AppDispatch, RootState } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Restores the theme and the session, and starts background work. Returns the function that stops it. */
  launch: () => () => void;
}

export function createStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole response cache on every action.
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  function launch(): () => void {
    startListeners(listeners.startListening);
    const stopMonitoring = store.dispatch(monitorDeviceStatus());
    const unsubscribeFromPush = store.dispatch(subscribeToPushMessages());
    // If the phone's storage cannot be read, the app opens on Sign-in with the system theme.
    const restorations = [restoreTheme(), restoreOnboarding(), restoreSecurityContact(), restoreSession()];
    void Promise.allSettled(restorations.map((restoration) => store.dispatch(restoration))).then(() =>
      store.dispatch(launchCompleted()),
    );
    return () => {
      stopMonitoring();
      unsubscribeFromPush();
      listeners.clearListeners();
      // Clears RTK Query's own timers. It comes last, so that no listener mirrors the empty cache to the phone.
      store.dispatch(api.util.resetApiState());
    };
  }

  return { ...store, launch };
}
