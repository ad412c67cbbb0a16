import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../theme";
import { Card } from "./card";
import { Skeleton } from "./skeleton";

const TITLE_WIDTHS = ["55%", "75%", "45%", "65%", "50%"] as const;

/** What precedes a row's text: an icon inside the card, a time beside it, or nothing. */
export type SkeletonLayout = "icon" | "timeline" | "text";

interface ListSkeletonProps {
  rowCount?: number;
  layout?: SkeletonLayout;
}

export function ListSkeleton({ rowCount, layout = "icon" }: ListSkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          {layout === "timeline" && (
            <View style={styles.time}>
              <Skeleton width={40} height={14} />
            </View>
          )}
          <Card style={styles.card}>
            {layout === "icon" && <Skeleton width={40} height={40} />}
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton width="40%" height={12} />
              <Skeleton width={84} height={22} borderRadius={radius.pill} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.xl },
  time: { paddingTop: spacing.lg },
  card: { flex: 1, flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
