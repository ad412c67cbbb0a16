import { Alert, Linking, Platform } from "react-native";

import type { Dialogs } from "../types";

export const nativeDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  showMessage: (title, message) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: "OK", onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    }),
  // iOS lets an app open only its own page.
  openSystemSettings: (page) =>
    page === "location" && Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
