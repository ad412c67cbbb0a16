import { StyleSheet, View } from "react-native";

import { useConnectionNotice, type ConnectionNotice } from "../../hooks/use-connection-notice";
import { BAR_MAX_FONT_SCALE, spacing, useTheme, type Tone } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";

const LOOKS: Record<ConnectionNotice["kind"], { icon: IconName; tone: Tone }> = {
  offline: { icon: "cloud-off", tone: "amber" },
  updating: { icon: "sync", tone: "gray" },
  centreSilent: { icon: "sensors-off", tone: "orange" },
};

export function ConnectionBanner() {
  const { tones } = useTheme();
  const notice = useConnectionNotice();
  if (!notice) return null;

  const { icon, tone } = LOOKS[notice.kind];
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText
        variant="subtitle"
        color={tone}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        {notice.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 1,
  },
  message: { flex: 1, fontWeight: "500" },
});
