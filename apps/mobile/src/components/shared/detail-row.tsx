import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { SplitRow } from "./split-row";
import { Touchable } from "./touchable";

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Drawn in place of `value`, which screen readers still read. */
  children?: ReactNode;
  onPress?: () => void;
  /** The icon that says what pressing the row does. */
  actionIcon?: IconName;
}

/** A label and its value, as a row of a card. */
export function DetailRow({
  icon,
  label,
  value,
  children,
  onPress,
  actionIcon = "chevron-right",
}: DetailRowProps) {
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <Icon name={icon} size={22} />
      <SplitRow style={styles.texts}>
        <AppText>{label}</AppText>
        {children ?? (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </SplitRow>
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon name={actionIcon} color="textSecondary" />
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { flexShrink: 1 },
});
