import type { ResourceState } from "../services/sync/synced-resource";
import { TRAFFIC } from "../services/sync/synced-traffic";
import {
  EMPTY_TRAFFIC,
  type TrafficData,
  type TrafficSegment,
} from "../services/sync/traffic-data";
import { getLoadStatus, type LoadStatus } from "./list-result";
import { useResource } from "./use-resource";

type TrafficState = ResourceState<TrafficData>;

const selectSegments = ({ data }: TrafficState) => data.segments;
const selectStatus = ({ isLoaded, error }: TrafficState) => getLoadStatus(isLoaded, error);
const selectLatestMeasuredAt = ({ data }: TrafficState) => data.latestMeasuredAt;
const selectIsStale = ({ data }: TrafficState) =>
  data.readings.length > 0 && data.nextStaleAtMs === null;

/** Re-renders only when a drawn level or geometry changes, not when a reading is repeated. */
export function useTrafficSegments(): { segments: TrafficSegment[]; status: LoadStatus } {
  return {
    segments: useResource(TRAFFIC, selectSegments) ?? EMPTY_TRAFFIC.segments,
    status: useResource(TRAFFIC, selectStatus) ?? "loading",
  };
}

/** `isStale` means that every segment is drawn as unknown for lack of a recent reading. */
export function useTrafficFreshness(): { latestMeasuredAt: string | null; isStale: boolean } {
  return {
    latestMeasuredAt: useResource(TRAFFIC, selectLatestMeasuredAt) ?? null,
    isStale: useResource(TRAFFIC, selectIsStale) ?? false,
  };
}
