import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/use-announcement";
import { radius, spacing, TOUCH_TARGET, useTheme, type Tone } from "../../theme";
import { AppText } from "./app-text";
import { CARD_PADDING } from "./card";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Square corners, for a notice that spans a card or the screen. */
  isFlush?: boolean;
}

export function Notice({
  tone,
  message,
  icon = tone === "red" ? "error" : "info",
  action,
  isFlush = false,
}: NoticeProps) {
  const { colors, tones } = useTheme();
  // The grey fill is too close to the page to read as a shape, and grey text does not read as a link.
  const backgroundColor = tone === "gray" ? colors.track : tones[tone].fill;
  const actionColor = tone === "gray" ? "blue" : tone;
  useAnnouncement(message);

  return (
    <View style={[styles.notice, !isFlush && styles.rounded, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={actionColor} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
  },
  rounded: { borderRadius: radius.md },
  message: { flex: 1, paddingVertical: spacing.md, fontWeight: "500" },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "40%",
    justifyContent: "center",
  },
  actionLabel: { fontWeight: "700", textAlign: "right" },
});
