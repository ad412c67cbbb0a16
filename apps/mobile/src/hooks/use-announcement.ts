import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks each new `message` on iOS, which has no live regions. Android reads `aria-live` views. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
