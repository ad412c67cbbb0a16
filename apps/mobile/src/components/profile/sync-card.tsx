import { useNavigation } from "@react-navigation/native";

import {
  useIsDeviceConnected,
  useLastSyncAtMs,
  useLiveState,
  useSyncNow,
} from "../../hooks/use-connection";
import { useUnsentCount } from "../../hooks/use-outbox";
import { useServerNow } from "../../hooks/use-server-time";
import { formatDateTime } from "../../utils/format-time";
import { Badge } from "../shared/badge";
import { DetailCard } from "../shared/detail-card";
import { DetailRow } from "../shared/detail-row";
import { showToast } from "../shared/toast";

const LIVE_STATES = {
  connected: { label: "Connected", tone: "green" },
  connecting: { label: "Connecting…", tone: "amber" },
  disconnected: { label: "Disconnected", tone: "gray" },
} as const;

function showNoConnection(): void {
  showToast({ message: "No connection. Syncing starts when you are back online." });
}

export function SyncCard() {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const lastSyncAtMs = useLastSyncAtMs();
  const { syncNow, isSyncing } = useSyncNow();
  const isDeviceConnected = useIsDeviceConnected();
  const liveState = LIVE_STATES[useLiveState()];
  const unsentCount = useUnsentCount();
  const lastSync = lastSyncAtMs === null ? "Never" : formatDateTime(lastSyncAtMs, nowMs);

  return (
    <DetailCard>
      <DetailRow
        icon="history"
        label="Last sync"
        value={isSyncing ? "Syncing…" : lastSync}
        actionIcon="refresh"
        onPress={isDeviceConnected ? syncNow : showNoConnection}
      />
      <DetailRow icon="bolt" label="Live updates" value={liveState.label}>
        <Badge {...liveState} hasDot />
      </DetailRow>
      <DetailRow
        icon="outbox"
        label="Outbox"
        value={unsentCount > 0 ? `${unsentCount} unsent` : "Empty"}
        onPress={() => navigation.navigate("Outbox")}
      />
    </DetailCard>
  );
}
