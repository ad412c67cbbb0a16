import { useMemo, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Bounds, Coordinate, MapViewHandle } from "../adapters/types";
import { getBoundsAround } from "../utils/geo";
import { moveBoundsTo, type Viewport } from "../utils/map/viewport";

/** Keeps a selected pin between the filters and its summary sheet, also on a small phone. */
const PIN_FRACTION_FROM_TOP = 0.38;

export interface MapCamera {
  viewport: Viewport;
  showBounds(bounds: Bounds): void;
  /** Without `radiusMetres`, the zoom stays as it is. */
  revealPin(pin: Coordinate, radiusMetres?: number): void;
}

interface MapCameraState {
  mapRef: RefObject<MapViewHandle | null>;
  /** Null until the map has reported its viewport. */
  camera: MapCamera | null;
  setViewport: (viewport: Viewport) => void;
}

export function useMapCamera(): MapCameraState {
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isAnimated = !useReducedMotion();

  const camera = useMemo<MapCamera | null>(() => {
    if (!viewport) return null;
    const { bounds } = viewport;

    function showBounds(nextBounds: Bounds): void {
      mapRef.current?.showBounds(nextBounds, isAnimated);
    }

    function revealPin(pin: Coordinate, radiusMetres?: number): void {
      const target = radiusMetres ? getBoundsAround(pin, radiusMetres) : bounds;
      const scale = (target.east - target.west) / (bounds.east - bounds.west);
      showBounds(moveBoundsTo(bounds, pin, PIN_FRACTION_FROM_TOP, scale));
    }

    return { viewport, showBounds, revealPin };
  }, [viewport, isAnimated]);

  return { mapRef, camera, setViewport };
}
