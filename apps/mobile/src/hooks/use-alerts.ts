import { useEffect, useEffectEvent, useRef } from "react";

import type { Alert } from "../api/types";
import { ALERTS } from "../services/sync/collections";
import type { RowWindow } from "../services/sync/row-window";
import type { ResourceState } from "../services/sync/synced-resource";
import type { DetailResult, ListResult } from "./list-result";
import { useCollectionItem } from "./use-collection-item";
import { useCollectionList, type ListView } from "./use-collection-list";
import { useResource, useWindowState } from "./use-resource";

const OPEN_ALERTS: ListView<Alert> = { isListed: ALERTS.isCurrent };

/** Open alerts, most severe first. */
export function useAlerts(): ListResult<Alert> {
  return useCollectionList(ALERTS, OPEN_ALERTS);
}

export function useAlert(alertId: string): DetailResult<Alert> {
  return useCollectionItem(ALERTS, alertId, (api) => api.getAlert(alertId));
}

/** The number of unacknowledged warning and critical alerts. */
export function useAlertBadgeCount(): number {
  return useResource(ALERTS, countUrgentAlerts) ?? 0;
}

/** Calls `listener` with unacknowledged alerts that are new or newly critical, after the first load. */
export function useNewCriticalAlerts(listener: (alerts: Alert[]) => void): void {
  const { data, isLoaded } = useWindowState(ALERTS);
  const knownIdsRef = useRef<Set<string> | null>(null);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const criticalAlerts = data.rows.filter(
      (alert) => ALERTS.isCurrent(alert) && alert.severity === "critical",
    );
    knownIdsRef.current = isLoaded ? new Set(criticalAlerts.map(({ id }) => id)) : null;
    if (!knownIds) return;
    const newAlerts = criticalAlerts.filter(
      (alert) => !knownIds.has(alert.id) && !alert.acknowledged,
    );
    if (newAlerts.length > 0) notifyListener(newAlerts);
  }, [data.rows, isLoaded]);
}

function countUrgentAlerts({ data }: ResourceState<RowWindow<Alert>>): number {
  return data.rows.filter(
    (alert) => ALERTS.isCurrent(alert) && !alert.acknowledged && alert.severity !== "info",
  ).length;
}
