import { formatDateTime } from "../utils/format-time";
import { useCentreSilence, useConnectionStatus, useLastSyncAtMs } from "./use-connection";
import { useServerNow } from "./use-server-time";

export interface ConnectionNotice {
  kind: "offline" | "updating" | "centreSilent";
  message: string;
}

/** Says why the data on screen may not be current, or returns null when it is. */
export function useConnectionNotice(): ConnectionNotice | null {
  const status = useConnectionStatus();
  const lastSyncAtMs = useLastSyncAtMs();
  const centreSilence = useCentreSilence();
  const nowMs = useServerNow();

  if (status === "offline") {
    const message =
      lastSyncAtMs === null
        ? "Offline, no data saved yet"
        : `Offline, showing data from ${formatDateTime(lastSyncAtMs, nowMs)}`;
    return { kind: "offline", message };
  }
  if (status === "updating") return { kind: "updating", message: "Updating…" };
  if (centreSilence) {
    const message =
      centreSilence.since === null
        ? "No data from the centre yet"
        : `No data from the centre since ${formatDateTime(centreSilence.since, nowMs)}`;
    return { kind: "centreSilent", message };
  }
  return null;
}
