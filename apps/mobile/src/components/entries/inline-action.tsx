import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, TOUCH_TARGET } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";
import { Touchable } from "../shared/touchable";

interface InlineActionProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A text button inside a card: a full touch target that takes only one line of the layout. */
export function InlineAction({
  label,
  onPress,
  icon,
  accessibilityLabel,
  isDestructive = false,
  isDisabled = false,
}: InlineActionProps): ReactElement {
  const color = isDestructive ? "red" : "link";

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
