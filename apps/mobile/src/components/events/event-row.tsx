import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TrafficEvent } from "../../api/types";
import { EVENT_KINDS, getEventStateLabel } from "../../constants/labels";
import { useConnectionStatus } from "../../hooks/use-connection";
import { useEventLook } from "../../hooks/use-event-look";
import type { WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { BAR_MAX_FONT_SCALE, spacing } from "../../theme";
import { formatCount } from "../../utils/format-count";
import { formatAge, formatDateTime } from "../../utils/format-time";
import { formatMediaCounts } from "../../utils/media-label";
import { buildSpokenLabel } from "../../utils/record-text";
import { AppText } from "../shared/app-text";
import { Card, CARD_PADDING } from "../shared/card";
import { EventStatusBadge } from "../shared/event-status-badge";
import { Icon, type IconName } from "../shared/icon";
import { IconTile } from "../shared/icon-tile";

const COUNTS_WIDTH = 88;

interface EventRowProps {
  event: WithPending<TrafficEvent>;
  onPress: (eventId: string) => void;
}

function IconCount({ icon, count }: { icon: IconName; count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.count}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {count}
      </AppText>
    </View>
  );
}

export const EventRow = memo(function EventRow({ event, onPress }: EventRowProps): ReactElement {
  const nowMs = useServerNow();
  // Offline, "3 min" would make a cached row pass for current.
  const formatUpdateTime = useConnectionStatus() === "offline" ? formatDateTime : formatAge;
  const { icon, tone } = useEventLook()(event);
  const status = getEventStateLabel(event);
  const updateTime = formatUpdateTime(event.updatedAt, nowMs);
  // Voice control needs the visible words in their order.
  const spokenLabel = buildSpokenLabel([
    event.title,
    updateTime,
    event.locationLabel,
    status.label,
    EVENT_KINDS[event.kind].label,
    formatMediaCounts(event.media),
    event.commentCount > 0 && formatCount(event.commentCount, "comment"),
  ]);

  return (
    <View>
      <Card accent={status.tone} accessibilityLabel={spokenLabel} onPress={() => onPress(event.id)}>
        <View style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.details}>
            <View style={styles.heading}>
              <AppText variant="heading" numberOfLines={2} style={styles.title}>
                {event.title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {updateTime}
              </AppText>
            </View>
            <AppText variant="subtitle" color="textSecondary" numberOfLines={2}>
              {event.locationLabel}
            </AppText>
            <View style={styles.footer}>
              <EventStatusBadge event={event} />
            </View>
          </View>
        </View>
      </Card>
      {/* Outside the button, whose name gives these counts in words. */}
      <View aria-hidden style={styles.counts}>
        <IconCount icon="photo-camera" count={event.media.length} />
        <IconCount icon="chat-bubble-outline" count={event.commentCount} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  details: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flex: 1 },
  footer: { flexDirection: "row", marginTop: spacing.sm, marginRight: COUNTS_WIDTH },
  counts: {
    position: "absolute",
    right: CARD_PADDING,
    bottom: CARD_PADDING + 2,
    flexDirection: "row",
    gap: spacing.sm,
    pointerEvents: "none",
  },
  count: { flexDirection: "row", alignItems: "center", gap: 3 },
});
