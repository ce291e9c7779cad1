import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  isOpen: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for a tap outside the sheet and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, label, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(isOpen ? 0 : SLIDE_DISTANCE, { duration: 220 })), [isOpen, offset]);

  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          className="grow outline-none"
          style={{ minHeight: insets.top + 44 }}
        />
        <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
          <View className="shrink overflow-hidden rounded-t-[28px] bg-surface" onAccessibilityEscape={onClose}>
            <ScrollView
              bounces={false}
              contentContainerStyle={{ gap: 16, padding: 20, paddingTop: 26, paddingBottom: insets.bottom + 16 }}
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
