import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { fixedColors, radius } from "../../theme";
import { AppText } from "./app-text";

const MAX_SHOWN_COUNT = 99;

const COLORS = {
  urgent: { backgroundColor: fixedColors.crisis, color: fixedColors.onPrimary },
  unsent: { backgroundColor: fixedColors.unsentBadge, color: fixedColors.header },
};

interface CountBadgeProps {
  count: number;
  variant: keyof typeof COLORS;
  /** Positions the badge over its icon. */
  style: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the label of the control under it states the count. */
export function CountBadge({ count, variant, style }: CountBadgeProps) {
  if (count === 0) return null;
  const { backgroundColor, color } = COLORS[variant];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }, style]}>
      <AppText allowFontScaling={false} style={[styles.count, { color }]}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 17,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
  count: { fontSize: 11, lineHeight: 17, fontWeight: "700" },
});
