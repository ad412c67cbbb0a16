import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme, type Tone } from "../../theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({ label, tone, icon, hasDot = false }: BadgeProps) {
  const { accent, fill } = useTheme().tones[tone];
  return (
    // The outer row keeps the pill as narrow as its label inside a column.
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: accent }]} />}
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="micro" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
