import { View } from "react-native";

import { createThemedStyles, radius } from "../../theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: "100%", borderRadius: radius.pill, backgroundColor: tones.blue.accent },
}));
