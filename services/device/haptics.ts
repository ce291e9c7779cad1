import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: keyof typeof FEEDBACK_TYPES): void {
  // It rejects on a phone without a vibration motor.
  notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
}
