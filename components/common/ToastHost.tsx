import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { playHaptic } from '@/services/device/haptics';
import { selectToast, toastDismissed, type Toast } from '@/store/toastSlice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

const TOAST_STYLES: Record<Toast['tone'], { icon: IconName; durationMs: number }> = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  info: { icon: 'information-circle', durationMs: 4500 },
  error: { icon: 'alert-circle', durationMs: 6000 },
};

/** Shows the toast that `toastShown` put in the store. */
export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    if (toast.tone !== 'info') playHaptic(toast.tone);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: 'none' }}
    >
      <View accessible role="alert" className="max-w-full flex-row items-center gap-2.5 rounded-card bg-text px-4 py-3">
        <Icon name={TOAST_STYLES[toast.tone].icon} color="background" />
        <Text variant="rowTitle" color="background" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
