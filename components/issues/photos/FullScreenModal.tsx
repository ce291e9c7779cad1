import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';

interface FullScreenModalProps {
  title: string;
  /** Dark in both themes, as the surround of a picture. */
  isDark?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({ title, isDark = true, onClose, children }: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const color = isDark ? 'inverse' : 'text';

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        {isDark && <StatusBar style="light" />}
        <View
          className={`flex-1 ${isDark ? 'bg-backdrop' : 'bg-background'}`}
          style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom }}
          onAccessibilityEscape={onClose}
        >
          <View className="flex-row items-center gap-2 px-5 pb-3">
            <IconButton
              icon="close"
              label={t('common.close')}
              color={color}
              className={isDark ? 'bg-backdrop-control' : 'bg-field'}
              onPress={onClose}
            />
            <Text
              role="heading"
              variant="section"
              color={color}
              maxFontSizeMultiplier={1.5}
              className="mr-[52px] flex-1 text-center"
            >
              {title}
            </Text>
          </View>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
