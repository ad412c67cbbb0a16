import { memo, useEffect, useState } from "react";
import { View } from "react-native";
import { Marker, Polyline } from "react-native-maps";

import type { MapLine, MapMarker } from "../types";
import { EMPTY_CHILD_LIST, updateChildList } from "./map-children";

/** Android copies a tracked marker's view into a bitmap repeatedly, so tracking has to stop. */
const MARKER_TRACKING_MS = 500;
/** For Google Maps. Apple Maps centres a marker's view by default. */
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

interface MapFeaturesProps {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  onMarkerPress: (marker: MapMarker) => void;
}

/** The children of one native map. */
export function MapFeatures({ lines, markers, onMarkerPress }: MapFeaturesProps) {
  const [mounted, setMounted] = useState(() => ({
    lines,
    markers,
    list: updateChildList(EMPTY_CHILD_LIST, lines, markers),
  }));
  if (mounted.lines !== lines || mounted.markers !== markers) {
    setMounted({ lines, markers, list: updateChildList(mounted.list, lines, markers) });
  }

  return mounted.list.children.map((child) =>
    "line" in child ? (
      <NativeLine key={child.key} line={child.line} />
    ) : (
      <NativeMarker key={child.key} marker={child.marker} onPress={onMarkerPress} />
    ),
  );
}

const NativeLine = memo(function NativeLine({ line }: { line: MapLine }) {
  return (
    <Polyline
      coordinates={line.points.map(([longitude, latitude]) => ({ latitude, longitude }))}
      strokeColor={line.color}
      strokeWidth={line.width}
    />
  );
});

interface NativeMarkerProps {
  marker: MapMarker;
  onPress: (marker: MapMarker) => void;
}

function NativeMarker({ marker, onPress }: NativeMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.coordinate.lat, longitude: marker.coordinate.lng }}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={isTracking}
      onPress={() => onPress(marker)}
    >
      {/* Android sizes the bitmap from the first native child, which must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        onAccessibilityTap={marker.onPress}
        style={{ width: marker.size, height: marker.size }}
      >
        {marker.view}
      </View>
    </Marker>
  );
}
