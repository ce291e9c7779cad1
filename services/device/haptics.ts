import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: keyof typeof FEEDBACK_TYPES): void {
  // It rejects if the native module is unavailable, which must not affect the caller.
  notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
}
