import { useWindowDimensions, View } from "react-native";

import type { AlarmSeverity } from "../../api/types";
import { ALARM_SEVERITIES } from "../../constants/labels";
import { useActiveAlarmCounts } from "../../hooks/use-alarms";
import { createThemedStyles, radius, spacing, useTheme } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../shared/app-text";
import { Touchable } from "../shared/touchable";

const SEVERITIES = ["critical", "major", "minor"] as const;
const MIN_TILE_WIDTH = 80;

interface AlarmCountsProps {
  selectedSeverity: AlarmSeverity | undefined;
  onSelect: (severity: AlarmSeverity | undefined) => void;
}

/** The active alarms by severity. Each tile also filters the log to what it counts. */
export function AlarmCounts({ selectedSeverity, onSelect }: AlarmCountsProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const counts = useActiveAlarmCounts();

  return (
    <View style={styles.row}>
      {SEVERITIES.map((severity) => {
        const { label, tone } = ALARM_SEVERITIES[severity];
        const isSelected = severity === selectedSeverity;
        const count = counts?.[severity];

        function toggleSeverity() {
          playHaptic("selection");
          onSelect(isSelected ? undefined : severity);
        }

        return (
          <Touchable
            key={severity}
            role="checkbox"
            aria-label={`${count ?? "Unknown"} ${label.toLowerCase()} active`}
            aria-checked={isSelected}
            onPress={toggleSeverity}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              isSelected && { borderColor: tones[tone].accent, backgroundColor: tones[tone].fill },
            ]}
          >
            <AppText variant="title" color={count ? tone : "gray"} style={styles.count}>
              {count ?? "–"}
            </AppText>
            <AppText
              variant="micro"
              color={isSelected ? tone : "textSecondary"}
              style={styles.label}
            >
              {label} active
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  count: { fontSize: 24, lineHeight: 29 },
  label: { marginBottom: 2, fontWeight: "400", letterSpacing: -0.2 },
}));
