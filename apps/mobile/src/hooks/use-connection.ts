import { useCallback } from "react";
import { useStore } from "zustand";

import type { LiveState } from "../services/live-socket";
import type { CentreSilence } from "../services/sync/sync-status";
import { useRefresh } from "./use-refresh";
import { useServices } from "./use-services";

/** "updating" means that the data on screen comes from the cache and is being synced. */
type ConnectionStatus = "online" | "updating" | "offline";

export function useConnectionStatus(): ConnectionStatus {
  const { connectivity, sync } = useServices();
  const isConnected = useStore(
    connectivity.store,
    (state) => state.isDeviceConnected && state.isServerReachable,
  );
  const phase = useStore(sync.store, (state) => state.phase);
  if (!isConnected || phase === "failed") return "offline";
  return phase === "updating" ? "updating" : "online";
}

/** Unlike the "offline" status, this is not affected by a request that has failed. */
export function useIsDeviceConnected(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isDeviceConnected);
}

export function useLastSyncAtMs(): number | null {
  return useStore(useServices().sync.store, (state) => state.lastSyncAtMs);
}

export function useLiveState(): LiveState {
  return useStore(useServices().sync.store, (state) => state.liveState);
}

/** Null while the centre is in contact, and while the app cannot tell. */
export function useCentreSilence(): CentreSilence | null {
  const centreSilence = useStore(useServices().sync.store, (state) => state.centreSilence);
  return useConnectionStatus() === "online" ? centreSilence : null;
}

export function useSyncNow(): { syncNow: () => void; isSyncing: boolean } {
  const { sync } = useServices();
  const { refresh, isRefreshing } = useRefresh(useCallback(() => sync.syncAll(), [sync]));
  return { syncNow: refresh, isSyncing: isRefreshing };
}
