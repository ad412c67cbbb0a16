import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TrafficEvent } from "../../api/types";
import type { WithPending } from "../../hooks/use-pending";
import { createThemedStyles, radius, spacing } from "../../theme";
import { MiniMap } from "../map/mini-map";
import { Icon } from "../shared/icon";
import { Touchable } from "../shared/touchable";

interface EventMapProps {
  event: WithPending<TrafficEvent>;
  onOpenMap: () => void;
}

/** The small map of Event detail. A closed event has no pin on the Map tab, so it leads nowhere. */
export function EventMap({ event, onOpenMap }: EventMapProps): ReactElement {
  const styles = useStyles();
  const map = <MiniMap coordinate={event} kind={event.kind} category={event.category} />;
  if (event.status === "closed") {
    return map;
  }

  return (
    <View>
      {map}
      <Touchable aria-label="Show on the map" onPress={onOpenMap} style={StyleSheet.absoluteFill}>
        <View style={styles.expandMark}>
          <Icon name="open-in-full" size={16} color="link" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  expandMark: {
    position: "absolute",
    top: spacing.md,
    right: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadows.floating,
  },
}));
