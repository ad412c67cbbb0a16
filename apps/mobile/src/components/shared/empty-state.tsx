import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme, type Tone } from "../../theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone = "gray", action }: EmptyStateProps) {
  const { colors, tones } = useTheme();
  // The grey fill is too close to the page to read as a shape.
  const backgroundColor = tone === "gray" ? colors.track : tones[tone].fill;
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={40} color={tone} />
      </View>
      <AppText variant="largeHeading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="subtitle" color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="tinted" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xxl,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  title: { marginTop: spacing.lg, textAlign: "center" },
  message: { marginTop: spacing.xs, maxWidth: 320, textAlign: "center" },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
