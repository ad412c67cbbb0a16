import type { Coordinate } from "../adapters/types";
import { getDistanceMetres } from "./geo";

const NEARBY_RADIUS_METRES = 150;

/** Returns the nearest of `events` within 150 m of `position`, preferring one of `category`. */
export function findNearbyEvent<T extends Coordinate & { category: string }>(
  events: T[],
  position: Coordinate,
  category: string | null,
): { event: T; distanceMetres: number } | undefined {
  const nearby = events
    .map((event) => ({ event, distanceMetres: getDistanceMetres(event, position) }))
    .filter(({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES)
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
  return nearby.find(({ event }) => event.category === category) ?? nearby[0];
}
