import { useMemo } from "react";

import type { EventKind, EventStatus } from "../api/types";
import type { MapPin } from "../utils/map/pin-clusters";
import type { ListResult } from "./list-result";
import { useEventPins } from "./use-events";
import { mergePending, usePendingEvents } from "./use-pending";

export interface PinFilters {
  kind: EventKind | null;
  status: EventStatus | null;
}

export const NO_PIN_FILTERS: PinFilters = { kind: null, status: null };

interface MapPins {
  /** The open events and this user's unsent reports. */
  allPins: MapPin[];
  filteredPins: MapPin[];
  status: ListResult<MapPin>["status"];
}

export function useMapPins({ kind, status }: PinFilters): MapPins {
  const storedPins = useEventPins();
  const pendingEvents = usePendingEvents();

  const allPins = useMemo<MapPin[]>(
    () => mergePending(storedPins.items, pendingEvents),
    [storedPins.items, pendingEvents],
  );
  const filteredPins = useMemo(
    () =>
      allPins.filter((pin) => (!kind || pin.kind === kind) && (!status || pin.status === status)),
    [allPins, kind, status],
  );

  return { allPins, filteredPins, status: storedPins.status };
}
