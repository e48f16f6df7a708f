import * as Haptics from 'expo-haptics';

// A device with no motor refuses, which changes nothing for the user.
const ignore = (): void => undefined;

export const tapFeedback = (): void => void Haptics.selectionAsync().catch(ignore);

export const outcomeFeedback = (outcome: 'success' | 'error'): void =>
  void Haptics.notificationAsync(
    outcome === 'success' ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Error,
  ).catch(ignore);
