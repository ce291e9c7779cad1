import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentStyle } from './useContentStyle';

// Room for a field's error and the submit button between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 130;

/** Scrolling content that keeps the focused field above the keyboard. */
export function FormContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), { flexGrow: 1, gap: 14 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
