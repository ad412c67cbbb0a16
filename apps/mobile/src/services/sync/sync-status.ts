import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { LiveState } from "../live-socket";
import type { ServerClock } from "../server-clock";
import { readStoredValue } from "../stored-value";
import type { CacheEntry } from "./cache-storage";

const CENTRE_SILENCE_MS = 5 * 60_000;

/** Two polls. Data older than this is not shown as current while it is being synced. */
const MAX_CURRENT_AGE_MS = 60_000;

export interface CentreSilence {
  /** Null if the centre has never been in contact. */
  since: string | null;
}

export interface SyncStatus {
  phase: "updating" | "current" | "failed";
  /** The latest time, on the server's clock, at which every collection was known to be current. */
  lastSyncAtMs: number | null;
  liveState: LiveState;
  centreSilence: CentreSilence | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: "updating",
  lastSyncAtMs: null,
  liveState: "disconnected",
  centreSilence: null,
};

/** Records how current one user's data is, for the banners. */
export class SyncStatusRecorder {
  private isStopped = false;

  constructor(
    private readonly store: StoreApi<SyncStatus>,
    private readonly cacheEntry: CacheEntry,
    private readonly serverClock: ServerClock,
  ) {
    void this.restoreLastSyncTime();
  }

  isLiveAndCurrent(): boolean {
    const { liveState, phase } = this.store.getState();
    return liveState === "connected" && phase === "current";
  }

  stopRecording(): void {
    this.isStopped = true;
  }

  recordSuccess(): void {
    if (this.isStopped) return;
    const lastSyncAtMs = this.serverClock.getNowMs();
    this.updateStatus({ phase: "current", lastSyncAtMs });
    void this.cacheEntry.writeText(JSON.stringify(lastSyncAtMs));
  }

  recordFailure(): void {
    this.updateStatus({ phase: "failed" });
  }

  /** A heartbeat proves that no change has been missed since the last complete sync. */
  recordHeartbeat(): void {
    if (this.store.getState().phase === "current") this.recordSuccess();
  }

  recordResume(): void {
    const { phase, lastSyncAtMs } = this.store.getState();
    const ageMs = this.serverClock.getNowMs() - (lastSyncAtMs ?? 0);
    if (phase === "current" && ageMs > MAX_CURRENT_AGE_MS) this.updateStatus({ phase: "updating" });
  }

  recordLiveState(liveState: LiveState): void {
    this.updateStatus({ liveState });
  }

  recordCentreContact(lastSeenAt: string | null): void {
    const isSilent =
      lastSeenAt === null ||
      this.serverClock.getNowMs() - Date.parse(lastSeenAt) > CENTRE_SILENCE_MS;
    if (isSilent && this.store.getState().centreSilence?.since === lastSeenAt) return;
    this.updateStatus({ centreSilence: isSilent ? { since: lastSeenAt } : null });
  }

  private async restoreLastSyncTime(): Promise<void> {
    const storedTimeMs = await readStoredValue<number>(this.cacheEntry.readText(), z.number());
    this.updateStatus({ lastSyncAtMs: this.store.getState().lastSyncAtMs ?? storedTimeMs });
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    if (!this.isStopped) this.store.setState(changes);
  }
}
