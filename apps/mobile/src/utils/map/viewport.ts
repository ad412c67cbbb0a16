import type { Bounds, Coordinate } from "../../adapters/types";
import { convertToRadians, getBoundsCentre } from "../geo";

/** The width of the world at zoom 0, in density-independent pixels. */
export const WORLD_WIDTH_PX = 256;
export const MAX_ZOOM = 20;

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  bounds: Bounds;
  /** Fractional. Each step doubles the scale. */
  zoom: number;
}

/** Returns the degrees that `pixels` spans along each axis of a Mercator map. */
export function convertPixelsToDegrees(pixels: number, zoom: number, lat: number): Coordinate {
  const lng = (pixels * 360) / (WORLD_WIDTH_PX * 2 ** zoom);
  return { lat: lng * Math.cos(convertToRadians(lat)), lng };
}

/** Returns the viewport of a map that is `width` pixels wide and shows exactly `bounds`. */
export function getViewport(bounds: Bounds, width: number): Viewport {
  const zoom = Math.log2((360 * width) / (WORLD_WIDTH_PX * (bounds.east - bounds.west)));
  return { bounds, zoom: Math.min(MAX_ZOOM, Math.max(0, zoom)) };
}

/** Widens `bounds` along one axis to the shape of a map, as a camera does to fit it. */
export function fitBoundsToSize(bounds: Bounds, size: Size): Bounds {
  const centre = getBoundsCentre(bounds);
  const latPerLng = (size.height / size.width) * Math.cos(convertToRadians(centre.lat));
  const lngSpan = Math.max(bounds.east - bounds.west, (bounds.north - bounds.south) / latPerLng);
  return {
    west: centre.lng - lngSpan / 2,
    south: centre.lat - (lngSpan * latPerLng) / 2,
    east: centre.lng + lngSpan / 2,
    north: centre.lat + (lngSpan * latPerLng) / 2,
  };
}

/** Scales and moves `bounds` so that `point` is centred across it, `fractionFromTop` down it. */
export function moveBoundsTo(
  bounds: Bounds,
  point: Coordinate,
  fractionFromTop: number,
  scale: number,
): Bounds {
  const lngSpan = (bounds.east - bounds.west) * scale;
  const latSpan = (bounds.north - bounds.south) * scale;
  const north = point.lat + latSpan * fractionFromTop;
  return {
    west: point.lng - lngSpan / 2,
    south: north - latSpan,
    east: point.lng + lngSpan / 2,
    north,
  };
}

/** Lines and clusters are prepared once for each band, so a small pinch reuses them. */
export function getZoomBand(zoom: number): number {
  return Math.round(zoom);
}
