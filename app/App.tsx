import '@/i18n/i18n';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppContent } from './AppContent';
import { AppErrorBoundary } from './AppErrorBoundary';
import { createAppStore, type AppEnvironment } from './createAppStore';

export function App(environment: AppEnvironment): ReactElement {
  const [store] = useState(() => createAppStore(environment));
  useEffect(() => store.launch(), [store]);

  return (
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppErrorBoundary>
              <AppContent />
            </AppErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
