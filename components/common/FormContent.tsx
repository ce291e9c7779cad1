import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useContentStyle } from './useContentStyle';

// Room for a field's error and the submit button between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 130;

interface FormContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function FormContent({ ref, children }: FormContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), { gap: 14 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
