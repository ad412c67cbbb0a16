import { useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import type { MapViewProps } from "../src/adapters/types";
import { formatCoordinate, getBoundsCentre } from "../src/utils/geo";

/**
 * Draws markers as labelled views and lines as empty ones. Its accessibility value is the camera's
 * centre. Press the map itself with `fireEvent(map, "press", coordinate)`, or "longPress".
 */
export function FakeMapView({ ref, lines, markers, ...props }: MapViewProps) {
  const [bounds, setBounds] = useState(props.initialBounds);

  useImperativeHandle(ref, () => ({
    showBounds(nextBounds) {
      setBounds(nextBounds);
      props.onBoundsChange?.(nextBounds);
    },
  }));

  return (
    <View
      aria-label={props.accessibilityLabel}
      aria-valuetext={formatCoordinate(getBoundsCentre(bounds))}
    >
      {lines.map((line) => (
        <View key={line.id} testID="map-line" style={{ backgroundColor: line.color }} />
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
