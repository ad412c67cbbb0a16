import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { Coordinate } from "../../adapters/types";
import { useAnnouncement } from "../../hooks/use-announcement";
import { useEventLook } from "../../hooks/use-event-look";
import { useEvent } from "../../hooks/use-events";
import { usePendingEvents } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { usePermission } from "../../hooks/use-session";
import { spacing } from "../../theme";
import { describeDistance } from "../../utils/distance-label";
import { formatTimeAgo } from "../../utils/format-time";
import { getDistanceMetres } from "../../utils/geo";
import type { MapPin } from "../../utils/map/pin-clusters";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { EventStatusBadge } from "../shared/event-status-badge";
import { IconButton } from "../shared/icon-button";
import { IconTile } from "../shared/icon-tile";

interface PinSummaryProps {
  pin: MapPin;
  userPosition: Coordinate | null;
  onClose: () => void;
}

/** An external user may read a pin, but not the event's description or detail. */
export function PinSummary({ pin, userPosition, onClose }: PinSummaryProps) {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const canReadEvents = usePermission("events:read");
  const { icon, tone } = useEventLook()(pin);
  const storedEvent = useEvent(pin.id, { isEnabled: canReadEvents && !pin.pending }).item;
  const pendingEvent = usePendingEvents().find(({ id }) => id === pin.id);
  const description = (storedEvent ?? pendingEvent)?.description;
  const distanceMetres = userPosition && getDistanceMetres(userPosition, pin);
  // Text is cut only for those who can read the rest in the detail.
  const maxLineCount = canReadEvents ? 2 : undefined;
  useAnnouncement(`Summary of ${pin.title}`);

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.titles}>
          <AppText variant="largeHeading" role="heading" numberOfLines={maxLineCount}>
            {pin.title}
          </AppText>
          <AppText variant="subtitle" color="textSecondary" numberOfLines={maxLineCount}>
            {pin.locationLabel}
            {distanceMetres !== null && ` · ${describeDistance(distanceMetres)}`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Close summary"
          color="textSecondary"
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <View style={styles.status}>
        <EventStatusBadge event={pin} />
        <AppText variant="caption" color="textSecondary">
          {pin.pending ? "Written" : "Updated"} {formatTimeAgo(pin.updatedAt, nowMs)}
        </AppText>
      </View>
      {description ? <AppText numberOfLines={2}>{description}</AppText> : null}
      {canReadEvents && (
        <Button
          label="View details"
          onPress={() => navigation.navigate("EventDetail", { eventId: pin.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  titles: { flex: 1 },
  close: { marginHorizontal: -spacing.sm },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
