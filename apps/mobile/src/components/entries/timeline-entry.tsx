import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { LogEntry } from "../../api/types";
import { getEntryCategoryTone } from "../../constants/labels";
import type { WithPending } from "../../hooks/use-pending";
import { createThemedStyles, spacing, useTheme } from "../../theme";
import { formatClockTime } from "../../utils/format-time";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { EntryContent } from "./entry-content";

const TIME_WIDTH = 40;
const MAX_TIME_FONT_SCALE = 1.4;
const DOT_SIZE = 8;
const DOT_RING_WIDTH = 3;
/** Aligns the time and the dot with the first line of the card. */
const FIRST_LINE_OFFSET = 16;

interface TimelineEntryProps {
  entry: WithPending<LogEntry>;
  categoryLabel: string;
  onDelete?: () => Promise<void>;
}

export function TimelineEntry({
  entry,
  categoryLabel,
  onDelete,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  const tone = getEntryCategoryTone(entry.category);
  const { lat, lng } = entry;

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={[styles.time, { minWidth: timeWidth }]}
      >
        {formatClockTime(entry.createdAt)}
      </AppText>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={styles.dotRing}>
          <View style={[styles.dot, { backgroundColor: theme.tones[tone].accent }]} />
        </View>
      </View>
      <View style={styles.card}>
        <Card>
          <EntryContent
            entry={entry}
            noun="entry"
            categoryLabel={categoryLabel}
            trailing={<Badge label={categoryLabel} tone={tone} />}
            onDelete={onDelete}
            position={lat !== null && lng !== null ? { lat, lng } : undefined}
          />
        </Card>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: "row" },
  time: { marginTop: FIRST_LINE_OFFSET, fontVariant: ["tabular-nums"] },
  rail: { alignItems: "center", width: spacing.xl },
  line: { position: "absolute", top: 0, bottom: 0, width: 2, backgroundColor: theme.colors.border },
  dotRing: {
    marginTop: FIRST_LINE_OFFSET + 2,
    padding: DOT_RING_WIDTH,
    backgroundColor: theme.colors.page,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  card: { flex: 1, paddingBottom: 10 },
}));
