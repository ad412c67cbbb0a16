import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import type { AlarmFilters } from "../api/endpoints";
import type { Alarm, AlarmSeverity, EquipmentSummary } from "../api/types";
import { ALARM_RANKS, ALARMS } from "../services/sync/collections";
import type { RowWindow } from "../services/sync/row-window";
import { getOnlineQueryKey, type ResourceState } from "../services/sync/synced-resource";
import { createTextMatcher } from "../utils/text-search";
import type { ListResult } from "./list-result";
import { useCollectionList, type ListView } from "./use-collection-list";
import { useResource } from "./use-resource";
import { useSearchTerm } from "./use-search-term";
import { useServices } from "./use-services";

type AlarmsState = ResourceState<RowWindow<Alarm>>;

const selectIsLoaded = ({ isLoaded }: AlarmsState) => isLoaded;
const countCritical = createActiveCounter("critical");
const countMajor = createActiveCounter("major");
const countMinor = createActiveCounter("minor");

/** Latest raised first, then history as it was cleared. `search` is the text as it is being typed. */
export function useAlarms(filters: AlarmFilters = {}): ListResult<Alarm> {
  const { state, severity, equipmentKind, equipmentId } = filters;
  const search = useSearchTerm(filters.search);
  const view = useMemo(
    () => buildView({ search, state, severity, equipmentKind, equipmentId }),
    [search, state, severity, equipmentKind, equipmentId],
  );
  return useCollectionList(ALARMS, view);
}

/** Null until the alarms have loaded. Counted on the device, so they move with the list. */
export function useActiveAlarmCounts(): Record<AlarmSeverity, number> | null {
  const counts = {
    critical: useResource(ALARMS, countCritical) ?? 0,
    major: useResource(ALARMS, countMajor) ?? 0,
    minor: useResource(ALARMS, countMinor) ?? 0,
  };
  return useResource(ALARMS, selectIsLoaded) ? counts : null;
}

export function useAlarmBadgeCount(): number {
  return useResource(ALARMS, countCritical) ?? 0;
}

/** Undefined until the server has answered. It is asked again when the equipment raises an alarm. */
export function useEquipmentSummary(equipmentId: string): EquipmentSummary | undefined {
  const { api } = useServices();
  const latestRaisedAt = useResource(
    ALARMS,
    useCallback(
      ({ data }: AlarmsState) =>
        data.rows.find((alarm) => alarm.equipmentId === equipmentId)?.raisedAt ?? null,
      [equipmentId],
    ),
  );
  return useQuery({
    queryKey: getOnlineQueryKey(ALARMS, "equipment-summary", equipmentId, latestRaisedAt),
    queryFn: () => api.getEquipmentSummary(equipmentId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

function createActiveCounter(severity: AlarmSeverity) {
  return ({ data, isLoaded }: AlarmsState): number => {
    // Before the first load, the window holds only the rows that have arrived live.
    if (!isLoaded) return 0;
    const alarms = data.rows.filter((row) => ALARMS.isCurrent(row) && row.severity === severity);
    return alarms.length + (data.omittedCounts?.[ALARM_RANKS[severity]] ?? 0);
  };
}

function buildView(filters: AlarmFilters): ListView<Alarm> {
  const { search, state, severity, equipmentKind, equipmentId } = filters;
  const matchesSearch = createTextMatcher(search);
  // The window holds every active alarm, so only cleared ones have a history to page through.
  const historyFilters = { ...filters, state: "cleared" } as const;
  return {
    isListed: (alarm) =>
      (!state || alarm.state === state) &&
      (!severity || alarm.severity === severity) &&
      (!equipmentKind || alarm.equipmentKind === equipmentKind) &&
      (!equipmentId || alarm.equipmentId === equipmentId) &&
      matchesSearch(alarm.equipmentName),
    history:
      state === "active"
        ? undefined
        : {
            filters: historyFilters,
            listPage: (api, page) => api.listAlarms({ ...historyFilters, ...page }),
          },
    isHistoryAppended: true,
    isSearch: search !== undefined,
  };
}
