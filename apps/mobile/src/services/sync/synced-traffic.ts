import { z } from "zod";

import type { CacheEntry } from "./cache-storage";
import {
  SyncedResource,
  type ResourceContext,
  type ResourceIdentity,
  type ResourceSource,
  type ResourceState,
} from "./synced-resource";
import {
  deriveTraffic,
  EMPTY_TRAFFIC,
  mergeReadings,
  type TrafficData,
  type TrafficReading,
} from "./traffic-data";

/** Readings that go stale moments apart are redrawn together. */
const MIN_STALENESS_DELAY_MS = 1_000;

export const TRAFFIC: ResourceIdentity = { key: ["traffic"], permission: "map:read" };

const readingsShape = z.array(
  z.object({ id: z.string(), geometry: z.object({ type: z.string() }) }),
);

/** The road network and its levels, which turn "unknown" on time even if no data arrives. */
export class SyncedTraffic extends SyncedResource<TrafficData, TrafficReading[]> {
  private stalenessTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(cacheEntry: CacheEntry, context: ResourceContext) {
    super(createSource(context), cacheEntry, context);
  }

  /** Also needed on return to the foreground, because timers pause in the background. */
  updateStaleness(): void {
    const { data } = this.state;
    const nowMs = this.context.serverClock.getNowMs();
    this.publishState({ ...this.state, data: deriveTraffic(data, data.readings, nowMs) });
  }

  override stopResource(): void {
    super.stopResource();
    clearTimeout(this.stalenessTimer);
  }

  protected override publishState(state: ResourceState<TrafficData>): void {
    super.publishState(state);
    clearTimeout(this.stalenessTimer);
    if (state.data.nextStaleAtMs === null) return;
    const delayMs = state.data.nextStaleAtMs - this.context.serverClock.getNowMs();
    this.stalenessTimer = setTimeout(
      () => this.updateStaleness(),
      Math.max(delayMs, MIN_STALENESS_DELAY_MS),
    );
  }
}

function createSource({
  api,
  serverClock,
}: ResourceContext): ResourceSource<TrafficData, TrafficReading[]> {
  return {
    ...TRAFFIC,
    emptyData: EMPTY_TRAFFIC,
    storedShape: readingsShape,
    fetchUpdate: async (syncedUntil) => {
      const response = await api.getTraffic(syncedUntil ?? undefined);
      return {
        syncedUntil: response.syncedUntil,
        applyTo: (data) => {
          const readings = mergeReadings(data.readings, response, { isReload: !syncedUntil });
          return deriveTraffic(data, readings, serverClock.getNowMs());
        },
      };
    },
    packData: (data) => ({ stored: data.readings, isResumable: true }),
    unpackData: (readings) => deriveTraffic(EMPTY_TRAFFIC, readings, serverClock.getNowMs()),
  };
}
