import { useMemo } from "react";

import type { EventKind, EventStatus, TrafficEvent } from "../api/types";
import type { ListResult } from "./list-result";
import { useEvents } from "./use-events";
import { mergePending, usePendingEvents, type WithPending } from "./use-pending";

export interface EventSelection {
  kind: EventKind | null;
  status: EventStatus | null;
}

export const ALL_EVENTS: EventSelection = { kind: null, status: null };

/** The selected events, led by the user's unsent reports that match. */
export function useFilteredEvents({
  kind,
  status,
}: EventSelection): ListResult<WithPending<TrafficEvent>> {
  const list = useEvents({ kind: kind ?? undefined, status: status ?? undefined });
  const pendingEvents = usePendingEvents();

  const items = useMemo(() => {
    const matchingEvents = pendingEvents.filter(
      (event) => (!kind || event.kind === kind) && (!status || event.status === status),
    );
    return mergePending(list.items, matchingEvents);
  }, [list.items, pendingEvents, kind, status]);

  return { ...list, items };
}
