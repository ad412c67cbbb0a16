import { useCallback, useState } from "react";

import type { Alarm } from "../api/types";
import { AlarmFilterBar, type AlarmLogFilters } from "../components/alarms/alarm-filter-bar";
import { AlarmRow } from "../components/alarms/alarm-row";
import { RecordList } from "../components/shared/record-list";
import { Screen } from "../components/shared/screen";
import { useAlarms } from "../hooks/use-alarms";
import { useAllClearState } from "../hooks/use-all-clear-state";
import { useServerNow } from "../hooks/use-server-time";
import type { TabScreenProps } from "../navigation/types";

const NO_FILTERS: AlarmLogFilters = { search: "" };

export function AlarmsScreen({ navigation }: TabScreenProps<"Alarms">) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const alarms = useAlarms(filters);
  const nowMs = useServerNow();
  const emptyState = useAllClearState(
    "No alarms",
    "Faults in system and field equipment appear here as soon as they are raised.",
  );
  const openHistory = useCallback(
    ({ equipmentId, equipmentName }: Alarm) =>
      navigation.navigate("EquipmentHistory", { equipmentId, equipmentName }),
    [navigation],
  );
  const search = filters.search.trim();

  return (
    <Screen title="Alarms">
      <RecordList
        list={alarms}
        getKey={(alarm) => alarm.id}
        renderItem={(alarm) => <AlarmRow alarm={alarm} nowMs={nowMs} onPress={openHistory} />}
        header={
          <AlarmFilterBar
            filters={filters}
            onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
          />
        }
        empty={emptyState}
        isFiltered={Boolean(search || filters.state || filters.equipmentKind)}
        noMatchTitle={search ? `No alarms match “${search}”` : "No alarms match these filters"}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
