import { View } from "react-native";

import { createThemedStyles, radius, spacing, TOUCH_TARGET } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** The chip opens a sheet. Without a menu, it is one choice of a set. */
  hasMenu?: boolean;
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  isFloating = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";

  function handlePress() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={hasMenu ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          hasMenu && styles.menuPill,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}
      >
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {hasMenu && <Icon name="expand-more" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  menuPill: { paddingRight: spacing.sm },
  floating: { borderColor: colors.card, boxShadow: shadows.floating },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
