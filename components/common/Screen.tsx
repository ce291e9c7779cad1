import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './ScreenHeader';

const EDGE_SPACING = 12;

interface ScreenProps {
  /** Shows the standard header: a back button and this title. */
  title?: string;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard while that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Put a ScrollContent, FormContent or QueryList inside it. */
export function Screen({ title, header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, EDGE_SPACING) }}>
      {header ?? (title !== undefined && <ScreenHeader title={title} />)}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2.5 border-t border-border bg-surface px-5 pt-3"
            style={{ paddingBottom: insets.bottom + EDGE_SPACING }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
