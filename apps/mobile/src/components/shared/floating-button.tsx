import type { StyleProp, ViewStyle } from "react-native";

import { BAR_MAX_FONT_SCALE, createThemedStyles, radius, spacing } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const HEIGHT = 56;

/** The room that scrolling content leaves at its end, so that the button never covers it. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + spacing.lg;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function FloatingButton({ label, icon, onPress, style }: FloatingButtonProps) {
  const styles = useStyles();

  function handlePress() {
    playHaptic("impact");
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.button, style]}>
      <Icon name={icon} size={24} color="onPrimary" />
      <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
