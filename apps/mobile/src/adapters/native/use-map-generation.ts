import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState, Platform } from "react-native";

/**
 * Returns a number that increases each time Android shows the map again.
 *
 * There, react-native-maps 1.27 loses track of the lines and markers that change while its screen
 * is detached or the app is paused, and can never remove them. Only a new map is consistent again.
 */
export function useMapGeneration(): number {
  const navigation = useNavigation();
  const [generation, setGeneration] = useState(0);

  useEffect(() => {
    if (Platform.OS !== "android") return;

    let wasHidden = false;
    function handleVisibility(isVisible: boolean): void {
      if (isVisible && wasHidden) setGeneration((current) => current + 1);
      wasHidden = !isVisible;
    }

    const unsubscribeFromBlur = navigation.addListener("blur", () => handleVisibility(false));
    const unsubscribeFromFocus = navigation.addListener("focus", () => handleVisibility(true));
    const subscription = AppState.addEventListener("change", (state) =>
      handleVisibility(state === "active" && navigation.isFocused()),
    );
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
      subscription.remove();
    };
  }, [navigation]);

  return generation;
}
