import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(type: keyof typeof HAPTICS): void {
  // A device without a vibration motor must not fail the action that the haptic accompanies.
  HAPTICS[type]().catch(() => undefined);
}
