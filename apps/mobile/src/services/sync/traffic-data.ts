import type { TrafficCollection, TrafficGeometry, TrafficLevel } from "../../api/types";
import { indexRows } from "./row-window";

const STALE_AFTER_MS = 15 * 60_000;

/** A road segment as the map draws it: `level` is "unknown" once its reading is stale. */
export interface TrafficSegment {
  id: string;
  name: string | null;
  level: TrafficLevel;
  geometry: TrafficGeometry;
}

/** A road segment as the server last described it. */
export interface TrafficReading extends TrafficSegment {
  measuredAt: string | null;
}

export interface TrafficData {
  readings: TrafficReading[];
  /** This array and its items keep their identity until something that is drawn changes. */
  segments: TrafficSegment[];
  latestMeasuredAt: string | null;
  /** When the next reading goes stale, or null if all of them are. */
  nextStaleAtMs: number | null;
}

export const EMPTY_TRAFFIC: TrafficData = {
  readings: [],
  segments: [],
  latestMeasuredAt: null,
  nextStaleAtMs: null,
};

export function mergeReadings(
  readings: TrafficReading[],
  { features, removedIds }: TrafficCollection,
  { isReload }: { isReload: boolean },
): TrafficReading[] {
  if (!isReload && features.length === 0 && removedIds.length === 0) return readings;
  const knownReadings = indexRows(readings);
  const mergedReadings = indexRows(isReload ? [] : readings);
  for (const id of removedIds) mergedReadings.delete(id);
  for (const { id, geometry, properties } of features) {
    const { level, measuredAt } = properties;
    const known = knownReadings.get(id);
    if (geometry) {
      const name = properties.name ?? null;
      const isSameShape = known && JSON.stringify(known.geometry) === JSON.stringify(geometry);
      const keptGeometry = isSameShape ? known.geometry : geometry;
      mergedReadings.set(id, { id, name, level, measuredAt, geometry: keptGeometry });
    } else if (known) {
      mergedReadings.set(id, { ...known, level, measuredAt });
    }
  }
  return [...mergedReadings.values()];
}

/** Works out what to draw at `nowMs`, reusing what is unchanged from `previous`. */
export function deriveTraffic(
  previous: TrafficData,
  readings: TrafficReading[],
  nowMs: number,
): TrafficData {
  const previousSegments = indexRows(previous.segments);
  let latestMeasuredAt = "";
  let nextStaleAtMs = Infinity;

  const segments = readings.map(({ id, name, geometry, measuredAt, level: measuredLevel }) => {
    const staleAtMs = measuredAt === null ? 0 : Date.parse(measuredAt) + STALE_AFTER_MS;
    if (measuredAt !== null && measuredAt > latestMeasuredAt) latestMeasuredAt = measuredAt;
    if (staleAtMs > nowMs) nextStaleAtMs = Math.min(nextStaleAtMs, staleAtMs);

    const level = staleAtMs > nowMs ? measuredLevel : "unknown";
    const segment = previousSegments.get(id);
    const isSame =
      segment?.level === level && segment.geometry === geometry && segment.name === name;
    return isSame ? segment : { id, name, level, geometry };
  });

  const isDrawnTheSame =
    segments.length === previous.segments.length &&
    segments.every((segment) => segment === previousSegments.get(segment.id));
  const data = {
    readings,
    segments: isDrawnTheSame ? previous.segments : segments,
    latestMeasuredAt: latestMeasuredAt || null,
    nextStaleAtMs: Number.isFinite(nextStaleAtMs) ? nextStaleAtMs : null,
  };
  const isUnchanged =
    isDrawnTheSame &&
    readings === previous.readings &&
    data.nextStaleAtMs === previous.nextStaleAtMs;
  return isUnchanged ? previous : data;
}
