import type { ReactElement, Ref } from "react";

import type { Coordinate } from "./device";

/** A rectangle in degrees that does not cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** GeoJSON's form of a point. Lines share the synced traffic's own positions, to copy none. */
export type Position = readonly [lng: number, lat: number];

export interface MapLine {
  /** Changes with any other field, so an adapter redraws a line only when it has a new id. */
  id: string;
  points: readonly Position[];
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
  accessibilityLabel: string;
  onPress: () => void;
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
  /** Shown as the platform's own position dot. */
  userPosition: Coordinate | null;
  colorScheme: "light" | "dark";
  /** Shows where the basemap is missing or still loading. */
  backgroundColor: string;
  /** When false, the map is a still picture that takes no gesture. */
  isInteractive: boolean;
  /**
   * The height that controls cover at the bottom, where the provider's legal label must not be.
   * Keep it constant: Android's camera jumps when it changes.
   */
  bottomInset: number;
  accessibilityLabel: string;
  /** Reports the area above `bottomInset` each time the camera comes to rest. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
}
