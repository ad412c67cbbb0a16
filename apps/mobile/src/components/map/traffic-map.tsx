import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Bounds, MapMarker, MapViewProps } from "../../adapters/types";
import { useAdapters } from "../../hooks/use-services";
import { useTrafficLines } from "../../hooks/use-traffic-lines";
import { useTheme } from "../../theme";
import { fitBoundsToSize, getViewport, type Size, type Viewport } from "../../utils/map/viewport";

const NO_MARKERS: readonly MapMarker[] = [];

type RequiredProp = "initialBounds" | "accessibilityLabel";
type OptionalProp = "ref" | "markers" | "userPosition" | "bottomInset" | "onPress" | "onLongPress";

interface TrafficMapProps
  extends Pick<MapViewProps, RequiredProp>, Partial<Pick<MapViewProps, OptionalProp>> {
  /** Makes the map a still picture, which prepares only the traffic in this area. */
  stillArea?: Bounds;
  /** Called on mounting too. */
  onViewportChange?: (viewport: Viewport) => void;
}

/** The platform's map with the traffic drawn on it. It fills its parent. */
export function TrafficMap({
  markers = NO_MARKERS,
  userPosition = null,
  bottomInset = 0,
  stillArea,
  onViewportChange,
  ...mapProps
}: TrafficMapProps) {
  const { MapView } = useAdapters();
  const theme = useTheme();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const [initialBounds] = useState(mapProps.initialBounds);
  const [reportedBounds, setReportedBounds] = useState<Bounds | null>(null);

  const viewport = useMemo(() => {
    // Lines and pins do not wait for the native map, which can be slow to report its first bounds.
    const size = { width, height: height - bottomInset };
    return getViewport(reportedBounds ?? fitBoundsToSize(initialBounds, size), width);
  }, [reportedBounds, initialBounds, width, height, bottomInset]);
  const lines = useTrafficLines(viewport, stillArea);

  const reportViewport = useEffectEvent((current: Viewport) => onViewportChange?.(current));
  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > bottomInset) setSize(layout);
      }}
    >
      <MapView
        {...mapProps}
        lines={lines}
        markers={markers}
        userPosition={userPosition}
        bottomInset={bottomInset}
        colorScheme={theme.scheme}
        backgroundColor={theme.colors.mapBackground}
        isInteractive={!stillArea}
        onBoundsChange={setReportedBounds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
