import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Alert } from "../../api/types";
import { useNewCriticalAlerts } from "../../hooks/use-alerts";
import { useAnnouncement } from "../../hooks/use-announcement";
import { darkTheme, fixedColors, spacing, ThemeContext } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { IconButton } from "../shared/icon-button";
import { IconTile } from "../shared/icon-tile";
import { Touchable } from "../shared/touchable";
import { HEADER_HEIGHT } from "./header";

const VISIBLE_DURATION_MS = 10_000;

/** Drops in over any screen when a critical alert starts. Alerts in quick succession share it. */
export function CriticalAlertNotice() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [alerts, setAlerts] = useState<Alert[]>([]);
  const [latestAlert] = alerts;
  const title = alerts.length > 1 ? `${alerts.length} new critical alerts` : "New critical alert";
  const label = latestAlert && `${title}: ${latestAlert.message}`;
  useAnnouncement(label);

  useNewCriticalAlerts((newAlerts) => {
    playHaptic("error");
    setAlerts((shownAlerts) => [...newAlerts, ...shownAlerts]);
  });

  useEffect(() => {
    if (alerts.length === 0) return;
    const timer = setTimeout(() => setAlerts([]), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alerts]);

  function openAlerts(alertId: string) {
    if (alerts.length > 1) navigation.dispatch(StackActions.popTo("Home", { screen: "Alerts" }));
    else navigation.navigate("AlertDetail", { alertId });
    setAlerts([]);
  }

  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT + spacing.sm }]}>
      {latestAlert && (
        <Animated.View entering={FadeInUp}>
          {/* Dark in both appearances, so that it stands out from the cards under it. */}
          <ThemeContext value={darkTheme}>
            <Card isPadded={false} style={styles.card}>
              <Touchable
                aria-label={label}
                onPress={() => openAlerts(latestAlert.id)}
                style={styles.summary}
              >
                <IconTile icon="notifications-active" tone="red" />
                <View style={styles.texts}>
                  <AppText variant="label" color="red">
                    {title}
                  </AppText>
                  <AppText variant="bodyStrong" numberOfLines={3}>
                    {latestAlert.message}
                  </AppText>
                </View>
              </Touchable>
              <IconButton
                icon="close"
                label="Dismiss"
                color="textSecondary"
                onPress={() => setAlerts([])}
              />
            </Card>
          </ThemeContext>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.sm, right: spacing.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderColor: darkTheme.tones.red.accent,
    backgroundColor: fixedColors.header,
    boxShadow: darkTheme.shadows.floating,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
