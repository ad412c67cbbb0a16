import type { Bounds, Coordinate, Position } from "../adapters/types";

const EARTH_RADIUS_METRES = 6_371_000;
const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance (haversine formula). */
export function getDistanceMetres(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

export function getBoundsCentre(bounds: Bounds): Coordinate {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}

/** Returns the square that extends `radiusMetres` from `centre` in each direction. */
export function getBoundsAround(centre: Coordinate, radiusMetres: number): Bounds {
  const latRadius = radiusMetres / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(convertToRadians(centre.lat));
  return {
    west: centre.lng - lngRadius,
    south: centre.lat - latRadius,
    east: centre.lng + lngRadius,
    north: centre.lat + latRadius,
  };
}

export function getEnclosingBounds(points: readonly Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const point of points) {
    const lng = point[0];
    const lat = point[1];
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

/** Adds `fraction` of the width to each side, and of the height to the top and the bottom. */
export function expandBounds(bounds: Bounds, fraction: number): Bounds {
  const lngMargin = (bounds.east - bounds.west) * fraction;
  const latMargin = (bounds.north - bounds.south) * fraction;
  return {
    west: bounds.west - lngMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lngMargin,
    north: bounds.north + latMargin,
  };
}

export function isInsideBounds({ lat, lng }: Coordinate, bounds: Bounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

/** For example "8 m", "90 m", "1.2 km" or "15 km". */
export function formatDistance(metres: number): string {
  if (metres < 50) return `${Math.round(metres)} m`;
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  if (metres < 9950) return `${(metres / 1000).toFixed(1)} km`;
  return `${Math.round(metres / 1000)} km`;
}

/** For example "41.8842, -87.6324". The hyphen-minus lets the text be pasted into other tools. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
