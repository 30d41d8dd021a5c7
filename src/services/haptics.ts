import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

// A phone without a vibration motor rejects, which must not fail the user's action.
export const haptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined),
  playSuccess: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
