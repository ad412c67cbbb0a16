import { useMemo } from "react";

import type { MapMarker } from "../../adapters/types";
import { getEventStateLabel } from "../../constants/labels";
import { isWithinTolerance } from "../../utils/map/join-paths";
import {
  createPinIndex,
  findClusters,
  type MapPin,
  type PinCluster,
} from "../../utils/map/pin-clusters";
import { convertPixelsToDegrees, type Viewport } from "../../utils/map/viewport";
import {
  ClusterView,
  EventPinView,
  PIN_FRAME_SIZE,
  SELECTED_PIN_FRAME_SIZE,
} from "./event-pin-view";

export function describePin(pin: MapPin): string {
  return `${pin.title}, ${pin.locationLabel}, ${getEventStateLabel(pin).label}`;
}

function createPinMarker(pin: MapPin, isSelected: boolean, onPress: () => void): MapMarker {
  const isPending = pin.pending !== undefined;
  return {
    id: ["pin", pin.id, pin.kind, pin.category, isPending, isSelected].join("/"),
    coordinate: pin,
    view: (
      <EventPinView
        kind={pin.kind}
        category={pin.category}
        isSelected={isSelected}
        isPending={isPending}
      />
    ),
    size: isSelected ? SELECTED_PIN_FRAME_SIZE : PIN_FRAME_SIZE,
    accessibilityLabel: describePin(pin),
    onPress,
  };
}

function createClusterMarker(cluster: PinCluster, onPress: () => void): MapMarker {
  const count = cluster.pins.length;
  return {
    id: ["cluster", cluster.pins[0]!.id, count].join("/"),
    coordinate: cluster,
    view: <ClusterView count={count} />,
    size: PIN_FRAME_SIZE,
    accessibilityLabel: `Group of ${count} events`,
    onPress,
  };
}

interface PinMarkerOptions {
  pins: MapPin[];
  selectedPin: MapPin | undefined;
  viewport: Viewport | undefined;
  onPinPress: (pin: MapPin) => void;
  onClusterPress: (pins: MapPin[]) => void;
}

/** The selected pin is drawn on its own, in place of whatever it would overlap. */
export function usePinMarkers({
  pins,
  selectedPin,
  viewport,
  onPinPress,
  onClusterPress,
}: PinMarkerOptions): MapMarker[] {
  const index = useMemo(() => createPinIndex(pins), [pins]);

  return useMemo(() => {
    if (!viewport) return [];
    const { zoom, bounds } = viewport;
    const overlap = convertPixelsToDegrees(SELECTED_PIN_FRAME_SIZE / 2, zoom, bounds.north);

    const markers = findClusters(index, viewport)
      .filter(
        ({ lng, lat }) =>
          !selectedPin ||
          !isWithinTolerance([lng, lat], [selectedPin.lng, selectedPin.lat], overlap),
      )
      .map((cluster) => {
        const pin = cluster.pins[0]!;
        return cluster.pins.length === 1
          ? createPinMarker(pin, false, () => onPinPress(pin))
          : createClusterMarker(cluster, () => onClusterPress(cluster.pins));
      });
    if (selectedPin)
      markers.push(createPinMarker(selectedPin, true, () => onPinPress(selectedPin)));
    return markers;
  }, [index, selectedPin, viewport, onPinPress, onClusterPress]);
}
