import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles, radius, TOUCH_TARGET, type ColorName } from "../../theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const DEFAULT_COLORS = {
  plain: "text",
  floating: "link",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof DEFAULT_COLORS;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = DEFAULT_COLORS[variant],
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  plain: {},
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
}));
