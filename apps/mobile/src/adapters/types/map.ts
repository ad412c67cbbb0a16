import type { ReactElement, Ref } from "react";

import type { Coordinate } from "./device";

/** A rectangle in degrees that does not cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A line keeps its object identity for as long as it looks the same, so adapters memoize on it. */
export interface MapLine {
  /** Changes with `points`. */
  id: string;
  points: readonly Coordinate[];
  color: string;
  width: number;
  /** A line is drawn over every line of a lower layer. */
  layer: number;
}

export interface MapMarker {
  /** Changes with the look of `view`, because Android draws a marker's view once, into a bitmap. */
  id: string;
  coordinate: Coordinate;
  /** A square of side `size`, centred on `coordinate`, that draws nothing outside itself. */
  view: ReactElement;
  size: number;
  /** A marker is drawn over every marker of a lower layer, and over all lines. */
  layer: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  /** Moves the camera so that `bounds` is centred and fits in the area above `bottomInset`. */
  showBounds(bounds: Bounds, isAnimated: boolean): void;
}

/** A north-up, flat map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once, when the map mounts. */
  initialBounds: Bounds;
  /** Sorted by `layer`, lowest first. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  colorScheme: "light" | "dark";
  /** Shows where the basemap is missing or still loading. */
  backgroundColor: string;
  /** When false, the map is a still picture that takes no gesture. */
  isInteractive: boolean;
  /** The height that other views cover at the bottom. The provider's legal label stays above it. */
  bottomInset: number;
  accessibilityLabel: string;
  /** Reports the area above `bottomInset` each time the camera comes to rest. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
}
