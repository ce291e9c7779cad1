import { useColorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsRestored } from '@/store/session/sessionSlice';
import { selectThemePreference } from '@/store/themeSlice';

const THEME_TIMEOUT_MS = 500;

/**
 * True once the session is restored and the stored theme is in effect. The phone confirms a theme with an
 * asynchronous event, so an earlier frame would be drawn in the system's theme. A late event never blocks the launch.
 */
export function useIsLaunchComplete(): boolean {
  const isRestored = useAppSelector(selectIsRestored);
  const preference = useAppSelector(selectThemePreference);
  const { colorScheme } = useColorScheme();
  const [isComplete, setIsComplete] = useState(false);
  if (!isComplete && isRestored && (preference === 'system' || preference === colorScheme)) setIsComplete(true);

  useEffect(() => {
    if (isComplete || !isRestored) return;
    const timer = setTimeout(() => setIsComplete(true), THEME_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isComplete, isRestored]);

  return isComplete;
}
