import { StyleSheet, View } from "react-native";

import { useEventLook } from "../../hooks/use-event-look";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/format-count";
import type { MapPin } from "../../utils/map/pin-clusters";
import { AppSheet } from "../shared/app-sheet";
import { AppText } from "../shared/app-text";
import { EventStatusBadge } from "../shared/event-status-badge";
import { IconTile } from "../shared/icon-tile";
import { Touchable } from "../shared/touchable";
import { describePin } from "./use-pin-markers";

interface ClusterSheetProps {
  /** The sheet is open while there are any. */
  pins: MapPin[];
  onSelect: (pin: MapPin) => void;
  onClose: () => void;
}

/** Lists the events that are too close together for any zoom level to separate. */
export function ClusterSheet({ pins, onSelect, onClose }: ClusterSheetProps) {
  const getEventLook = useEventLook();
  if (pins.length === 0) return null;

  function handlePress(pin: MapPin): void {
    onClose();
    onSelect(pin);
  }

  return (
    <AppSheet isOpen onClose={onClose} title={`${formatCount(pins.length, "event")} here`}>
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          aria-label={describePin(pin)}
          onPress={() => handlePress(pin)}
          style={styles.row}
        >
          <IconTile {...getEventLook(pin)} size={48} />
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {pin.title}
            </AppText>
            <View style={styles.details}>
              <EventStatusBadge event={pin} />
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.location}
              >
                {pin.locationLabel}
              </AppText>
            </View>
          </View>
        </Touchable>
      ))}
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  titles: { flex: 1, gap: spacing.xs },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  location: { flex: 1 },
});
