import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinate, MapViewHandle } from "../../adapters/types";
import type { CategorisedEvent } from "../../hooks/use-event-look";
import { getBoundsAround } from "../../utils/geo";
import { EventPinView, PlainPinView } from "./event-pin-view";
import { TrafficMap } from "./traffic-map";

const VIEW_RADIUS_METRES = 180;
/** Covers the width of a wide and low map. */
const TRAFFIC_RADIUS_METRES = 2000;

interface MiniMapProps extends Partial<CategorisedEvent> {
  coordinate: Coordinate;
  height?: number;
}

/** A still map around one pin, which is plain without a `kind`. Screen readers skip it. */
export function MiniMap({ coordinate: { lat, lng }, kind, category, height = 120 }: MiniMapProps) {
  const mapRef = useRef<MapViewHandle>(null);
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, VIEW_RADIUS_METRES), [lat, lng]);
  const area = useMemo(() => getBoundsAround({ lat, lng }, TRAFFIC_RADIUS_METRES), [lat, lng]);

  useEffect(() => {
    mapRef.current?.showBounds(bounds, false);
  }, [bounds]);

  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <TrafficMap
        ref={mapRef}
        initialBounds={bounds}
        stillArea={area}
        accessibilityLabel="Map of the location"
      />
      <View style={styles.pin}>
        {kind ? <EventPinView kind={kind} category={category} /> : <PlainPinView />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  pin: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
