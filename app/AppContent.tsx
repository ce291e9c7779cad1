import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'nativewind';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ToastHost } from '@/components/common/ToastHost';
import { AccessEndedSheet } from '@/components/properties/AccessEndedSheet';
import { PushBanner } from '@/components/push/PushBanner';
import { SosHost } from '@/components/sos/SosHost';
import { FONT_ASSETS } from '@/theme/fonts';
import { RootNavigation } from './RootNavigation';
import { useIsLaunchComplete } from './useIsLaunchComplete';
import { useSessionQueries } from './useSessionQueries';

/** Keeps the splash screen up until the fonts, the theme and the cached session are ready. */
export function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = useIsLaunchComplete() && (areFontsLoaded || fontError !== null);
  const { colorScheme } = useColorScheme();
  useSessionQueries();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <View className="flex-1 bg-background">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <RootNavigation />
      <AccessEndedSheet />
      <SosHost />
      <PushBanner />
      <ToastHost />
    </View>
  );
}
