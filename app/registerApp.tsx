import '../global.css';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import type { AppEnvironment } from './createAppStore';

/** Called by both entry points. */
export function registerApp(environment: AppEnvironment): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App {...environment} />);
}
