import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Makes the screen reader speak each new `message`. `aria-live` cannot do this: iOS has no live
 * regions, and on Android view flattening removes a region or moves its children out of it.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
