import Supercluster from "supercluster";

import type { Bounds, Coordinate } from "../../adapters/types";
import type { EventPin } from "../../api/types";
import { expandBounds, getDistanceMetres, getEnclosingBounds } from "../geo";
import { getZoomBand, MAX_ZOOM, WORLD_WIDTH_PX, type Viewport } from "./viewport";

const CLUSTER_RADIUS_PX = 42;
const OVERSCAN_FRACTION = 0.5;
/** Pins that all lie within this distance still overlap at street level. */
const MIN_SEPARABLE_METRES = 60;
const EXPANSION_MARGIN_FRACTION = 0.5;

export type MapPin = EventPin & { pending?: "queued" | "failed" };
type PinIndex = Supercluster<{ pin: MapPin }>;

/** One pin, or several that would overlap. */
export interface PinCluster extends Coordinate {
  pins: MapPin[];
}

export function createPinIndex(pins: readonly MapPin[]): PinIndex {
  const options = { radius: CLUSTER_RADIUS_PX, extent: WORLD_WIDTH_PX, maxZoom: MAX_ZOOM };
  return new Supercluster<{ pin: MapPin }>(options).load(
    pins.map((pin) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );
}

export function findClusters(index: PinIndex, { bounds, zoom }: Viewport): PinCluster[] {
  const { west, south, east, north } = expandBounds(bounds, OVERSCAN_FRACTION);
  const features = index.getClusters([west, south, east, north], getZoomBand(zoom));
  return features.map(({ geometry, properties }) => ({
    lng: geometry.coordinates[0]!,
    lat: geometry.coordinates[1]!,
    pins:
      "cluster_id" in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin)
        : [properties.pin],
  }));
}

/** Returns the area to zoom in on, or null when zooming cannot separate the pins. */
export function getExpansionBounds(pins: readonly MapPin[]): Bounds | null {
  const bounds = getEnclosingBounds(pins.map(({ lng, lat }) => [lng, lat]));
  const diagonalMetres = getDistanceMetres(
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
  );
  if (diagonalMetres < MIN_SEPARABLE_METRES) return null;
  return expandBounds(bounds, EXPANSION_MARGIN_FRACTION);
}
