import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import {
  createThemedStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useColor,
  type ColorName,
} from "../../theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const CONTENT_COLORS = {
  primary: "onPrimary",
  danger: "onPrimary",
  outline: "onPrimary",
  secondary: "text",
  tinted: "blue",
  destructive: "red",
  link: "link",
  destructiveLink: "red",
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "large" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "primary" || variant === "danger" ? "large" : "small",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const spinnerColor = useColor(color);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        variant={size === "large" ? "heading" : "bodyStrong"}
        color={color}
        style={[styles.label, size === "small" && styles.smallLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg, gap: spacing.sm },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, gap: spacing.xs + 2 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.crisis },
  outline: { borderWidth: 1.5, borderColor: colors.onPrimary },
  secondary: { backgroundColor: colors.fill },
  tinted: { backgroundColor: tones.blue.fill },
  destructive: { backgroundColor: colors.fill },
  link: { paddingHorizontal: 0 },
  destructiveLink: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center" },
  smallLabel: { fontSize: 14 },
}));
