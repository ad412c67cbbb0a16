import { useCallback, useState } from "react";

import type { Alert, AlertSeverity } from "../api/types";
import { AlertRow } from "../components/alerts/alert-row";
import { Chip } from "../components/shared/chip";
import { ChipRow } from "../components/shared/chip-row";
import { RecordList } from "../components/shared/record-list";
import { Screen } from "../components/shared/screen";
import { ALERT_SEVERITIES } from "../constants/labels";
import { useAlerts } from "../hooks/use-alerts";
import { useAllClearState } from "../hooks/use-all-clear-state";
import { useServerNow } from "../hooks/use-server-time";
import type { TabScreenProps } from "../navigation/types";

const SEVERITY_FILTERS = [null, "critical", "warning", "info"] as const;

function filterBySeverity(alerts: Alert[], severity: AlertSeverity | null): Alert[] {
  return severity ? alerts.filter((alert) => alert.severity === severity) : alerts;
}

export function AlertsScreen({ navigation }: TabScreenProps<"Alerts">) {
  const alerts = useAlerts();
  const nowMs = useServerNow();
  const [severity, setSeverity] = useState<AlertSeverity | null>(null);
  const emptyState = useAllClearState(
    "No open alerts",
    "Alerts from the control room appear here as soon as they start.",
  );
  const openAlert = useCallback(
    (alert: Alert) => navigation.navigate("AlertDetail", { alertId: alert.id }),
    [navigation],
  );

  function getChipLabel(filter: AlertSeverity | null): string {
    const name = filter ? ALERT_SEVERITIES[filter].label : "All";
    if (alerts.status !== "ready") return name;
    return `${name} ${filterBySeverity(alerts.items, filter).length}`;
  }

  return (
    <Screen title="Alerts">
      <RecordList
        list={{ ...alerts, items: filterBySeverity(alerts.items, severity) }}
        getKey={(alert) => alert.id}
        renderItem={(alert) => <AlertRow alert={alert} nowMs={nowMs} onPress={openAlert} />}
        header={
          <ChipRow>
            {SEVERITY_FILTERS.map((filter) => (
              <Chip
                key={filter ?? "all"}
                label={getChipLabel(filter)}
                isSelected={filter === severity}
                onPress={() => setSeverity(filter)}
              />
            ))}
          </ChipRow>
        }
        skeletonLayout="text"
        empty={emptyState}
        isFiltered={severity !== null}
        noMatchTitle="No alerts of this severity"
        onClearFilters={() => setSeverity(null)}
      />
    </Screen>
  );
}
