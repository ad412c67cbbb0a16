import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { useAnnouncement } from "../../hooks/use-announcement";
import { createThemedStyles, radius, spacing } from "../../theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type ToastTone = "success" | "error" | "info";

const ICONS: Record<ToastTone, IconName> = {
  success: "check-circle",
  error: "error",
  info: "info",
};
const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, info: 4500, error: 6000 };

/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = 140;

/** The padding above a BottomBar that keeps the end of the content clear of a toast. */
export const TOAST_CLEARANCE = 128;

const useToastStore = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({
  toast: null,
}));

/** Shows a short message over the current screen, replacing the previous one. */
export function showToast({ message, tone = "info" }: { message: string; tone?: ToastTone }): void {
  useToastStore.setState({ toast: { message, tone } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeIn}
          style={[styles.toast, toast.tone === "error" && styles.error]}
        >
          <Icon name={ICONS[toast.tone]} color="onHeader" />
          <AppText variant="subtitle" color="onHeader" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, scheme }) => ({
  host: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: scheme === "dark" ? colors.thumb : colors.header,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.crisis },
  message: { flexShrink: 1, fontWeight: "600" },
}));
