import * as Haptics from "expo-haptics";

import { ignoreFailure } from "./ignore-failure";

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  // A phone without a vibration motor rejects the call, which must not fail the user's action.
  void ignoreFailure(HAPTIC_PLAYERS[kind]());
}
