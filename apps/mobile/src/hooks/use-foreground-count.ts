import { useEffect, useState } from "react";
import { AppState, Platform } from "react-native";

/**
 * Counts the app's returns to the foreground. As an effect's dependency, it rereads what the user can
 * change in the phone's settings.
 */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  // Android's quick settings can turn location on without sending the app to the background.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = AppState.addEventListener("focus", () =>
      setForegroundCount((count) => count + 1),
    );
    return () => subscription.remove();
  }, []);

  return foregroundCount;
}
