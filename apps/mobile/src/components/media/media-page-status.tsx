import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaLoad } from "../../hooks/use-media-load";
import { spacing } from "../../theme";
import type { MediaItem } from "../../types/media-item";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Icon } from "../shared/icon";
import { Spinner } from "../shared/spinner";

interface MediaPageStatusProps {
  kind: MediaItem["kind"];
  status: Exclude<MediaLoad["status"], "ready">;
  onRetry: () => void;
}

/** Covers a page of the viewer until its photo or video has loaded. */
export function MediaPageStatus({ kind, status, onRetry }: MediaPageStatusProps): ReactElement {
  if (status === "loading") {
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Spinner label={`Loading ${kind}`} size="large" color="onHeader" />
      </View>
    );
  }

  const isOffline = status === "offline";
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon name={isOffline ? "cloud-off" : "broken-image"} size={48} color="onHeaderSecondary" />
      <AppText variant="heading" color="onHeader" style={styles.text}>
        {isOffline ? "You are offline" : `This ${kind} could not be loaded`}
      </AppText>
      <AppText color="onHeaderSecondary" style={styles.text}>
        {isOffline
          ? `This ${kind} will load when you are back online.`
          : "Check your connection and try again."}
      </AppText>
      <Button
        variant="outline"
        icon="refresh"
        label="Retry"
        onPress={onRetry}
        style={styles.retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
    pointerEvents: "box-none",
  },
  text: { textAlign: "center" },
  retry: { marginTop: spacing.md },
});
