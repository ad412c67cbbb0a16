import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../theme";
import { Card } from "./card";
import { Skeleton } from "./skeleton";

const TITLE_WIDTHS = ["55%", "75%", "45%", "65%", "50%"] as const;

export function ListSkeleton({ rowCount = TITLE_WIDTHS.length }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width="40%" height={12} />
            <Skeleton width={84} height={22} borderRadius={radius.pill} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
