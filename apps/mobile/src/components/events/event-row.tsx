import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TrafficEvent } from "../../api/types";
import { EVENT_KINDS, EVENT_STATUSES } from "../../constants/labels";
import { useEventLook } from "../../hooks/use-event-look";
import type { WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/format-count";
import { formatAge, formatTimeAgo } from "../../utils/format-time";
import { formatMediaCounts } from "../../utils/media-label";
import { buildSpokenLabel } from "../../utils/record-text";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { EventStatusBadge } from "../shared/event-status-badge";
import { Icon, type IconName } from "../shared/icon";
import { IconTile } from "../shared/icon-tile";
import { PendingBadge } from "../shared/pending-badge";
import { SplitRow } from "../shared/split-row";

const UNSENT_STATUSES = {
  queued: { label: "Pending", tone: "gray" },
  failed: { label: "Failed to send", tone: "red" },
} as const;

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
      <AppText variant="caption" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

export const EventRow = memo(function EventRow({ event, onPress }: EventRowProps): ReactElement {
  const nowMs = useServerNow();
  const { icon, tone } = useEventLook()(event);
  const status = event.pending ? UNSENT_STATUSES[event.pending] : EVENT_STATUSES[event.status];
  const spokenLabel = buildSpokenLabel([
    event.title,
    event.locationLabel,
    EVENT_KINDS[event.kind].label,
    status.label,
    `updated ${formatTimeAgo(event.updatedAt, nowMs)}`,
    formatMediaCounts(event.media),
    event.commentCount > 0 && formatCount(event.commentCount, "comment"),
  ]);

  return (
    <Card accent={status.tone} accessibilityLabel={spokenLabel} onPress={() => onPress(event.id)}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {event.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatAge(event.updatedAt, nowMs)}
            </AppText>
          </View>
          <AppText variant="subtitle" color="textSecondary" numberOfLines={2}>
            {event.locationLabel}
          </AppText>
          <SplitRow style={styles.footer}>
            {event.pending ? (
              <PendingBadge state={event.pending} />
            ) : (
              <EventStatusBadge status={event.status} />
            )}
            <View style={styles.counts}>
              <IconCount icon="photo-camera" count={event.media.length} />
              <IconCount icon="chat-bubble-outline" count={event.commentCount} />
            </View>
          </SplitRow>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  details: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flex: 1 },
  footer: { marginTop: spacing.sm },
  counts: { flexDirection: "row", gap: spacing.sm },
  count: { flexDirection: "row", alignItems: "center", gap: 3 },
});
