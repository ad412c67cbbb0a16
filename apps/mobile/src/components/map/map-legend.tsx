import type { ComponentProps } from "react";
import { ScrollView, View } from "react-native";

import type { TrafficLevel } from "../../api/types";
import { EVENT_KINDS, TRAFFIC_LEVEL_LABELS } from "../../constants/labels";
import { useTrafficFreshness, useTrafficSegments } from "../../hooks/use-traffic";
import { BAR_MAX_FONT_SCALE, createThemedStyles, radius, spacing, useTheme } from "../../theme";
import { formatClockTime } from "../../utils/format-time";
import { getLevelWidth } from "../../utils/map/traffic-lines";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";
import { Touchable } from "../shared/touchable";
import { EventPinView } from "./event-pin-view";

const LEVELS = Object.keys(TRAFFIC_LEVEL_LABELS) as TrafficLevel[];

function useTrafficSummary(): string {
  const { status } = useTrafficSegments();
  const { latestMeasuredAt, isStale } = useTrafficFreshness();

  if (!latestMeasuredAt) return status === "loading" ? "Loading traffic…" : "No traffic data";
  return isStale ? "No live traffic" : `Traffic at ${formatClockTime(latestMeasuredAt)}`;
}

export function LegendButton({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { traffic } = useTheme();
  const summary = useTrafficSummary();

  return (
    <Touchable
      aria-label={`Legend. ${summary}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.card, styles.button]}
    >
      <View style={styles.scale}>
        {LEVELS.map((level) => (
          <View key={level} style={[styles.swatch, { backgroundColor: traffic[level] }]} />
        ))}
        <Icon name={isOpen ? "expand-more" : "expand-less"} size={16} color="textSecondary" />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {summary}
      </AppText>
    </Touchable>
  );
}

export function LegendPanel() {
  const styles = useStyles();
  const { traffic } = useTheme();

  return (
    <View role="region" aria-label="Legend" style={[styles.card, styles.panel]}>
      <ScrollView contentContainerStyle={styles.columns}>
        <View style={styles.levels}>
          {LEVELS.map((level) => (
            <View key={level} style={styles.level}>
              <View
                style={[
                  styles.line,
                  { height: getLevelWidth(level), backgroundColor: traffic[level] },
                ]}
              />
              <AppText variant="label">{TRAFFIC_LEVEL_LABELS[level]}</AppText>
            </View>
          ))}
        </View>
        <View style={styles.pins}>
          <LegendPin label={EVENT_KINDS.incident.label} kind="incident" />
          <LegendPin label={EVENT_KINDS.measure.label} kind="measure" />
          <LegendPin label="Pending" kind="incident" isPending />
        </View>
      </ScrollView>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.note}
      >
        Grey after 15 minutes without data
      </AppText>
    </View>
  );
}

function LegendPin({ label, ...pin }: { label: string } & ComponentProps<typeof EventPinView>) {
  return (
    <View style={useStyles().pin}>
      <EventPinView {...pin} />
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.card, boxShadow: shadows.floating },
  button: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: 56,
    width: 148,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  scale: { flexDirection: "row", alignItems: "center", gap: 3 },
  swatch: { flex: 1, height: 6, borderRadius: radius.pill },
  panel: { flexShrink: 1, alignSelf: "flex-start", width: 288, padding: spacing.md },
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  levels: { gap: spacing.sm, paddingLeft: spacing.xs, paddingTop: spacing.xs },
  level: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  line: { width: 28, borderRadius: radius.pill },
  pins: { paddingRight: spacing.sm },
  pin: { flexDirection: "row", alignItems: "center", gap: spacing.xs, height: 43 },
  note: { marginTop: spacing.sm, paddingLeft: spacing.xs },
}));
