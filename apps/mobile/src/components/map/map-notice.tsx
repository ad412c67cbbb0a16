import type { ComponentProps } from "react";
import { View } from "react-native";

import type { ListResult } from "../../hooks/list-result";
import { useSyncNow } from "../../hooks/use-connection";
import { useServerNow } from "../../hooks/use-server-time";
import { useTrafficFreshness, useTrafficSegments } from "../../hooks/use-traffic";
import { createThemedStyles, radius, spacing } from "../../theme";
import { formatDateTime } from "../../utils/format-time";
import { Notice } from "../shared/notice";

interface MapNoticeProps {
  pinStatus: ListResult<unknown>["status"];
  hasNoMatch: boolean;
  onClearFilters: () => void;
}

/** Says why the map shows less than usual, so that an empty map never reads as all clear. */
export function MapNotice({ pinStatus, hasNoMatch, onClearFilters }: MapNoticeProps) {
  const styles = useStyles();
  const nowMs = useServerNow();
  const { syncNow } = useSyncNow();
  const statuses = [pinStatus, useTrafficSegments().status];
  const { latestMeasuredAt, isStale } = useTrafficFreshness();

  function chooseNotice(): ComponentProps<typeof Notice> | null {
    if (statuses.includes("error")) {
      const missing = pinStatus === "error" ? "Events" : "Traffic";
      const action = { label: "Retry", onPress: syncNow };
      return { tone: "red", message: `${missing} could not be loaded`, action };
    }
    if (statuses.includes("offline")) {
      return {
        tone: "blue",
        icon: "cloud-off",
        message: "The map will load when you are back online",
      };
    }
    if (hasNoMatch) {
      const action = { label: "Clear filters", onPress: onClearFilters };
      return { tone: "blue", icon: "filter-list", message: "No events match", action };
    }
    if (isStale && latestMeasuredAt) {
      const since = formatDateTime(latestMeasuredAt, nowMs);
      return {
        tone: "amber",
        icon: "history",
        message: `No traffic data since ${since}, so roads are grey`,
      };
    }
    return null;
  }

  const notice = chooseNotice();
  return (
    notice && (
      <View style={styles.surface}>
        <Notice {...notice} />
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The dark theme's notice fills are translucent.
  surface: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
