import { useMemo } from "react";

import type { EventFilters } from "../api/endpoints";
import type { ClosedEventPin, EventPin, TrafficEvent } from "../api/types";
import { EVENT_PINS, EVENTS } from "../services/sync/collections";
import type { DetailResult, ListResult } from "./list-result";
import { useCollectionItem } from "./use-collection-item";
import { useCollectionList, type ListView } from "./use-collection-list";

const OPEN_PINS: ListView<EventPin | ClosedEventPin> = { isListed: EVENT_PINS.isCurrent };

/** Newest update first. Closed events are listed only by `status: "closed"`, from the server. */
export function useEvents({ kind, status }: EventFilters = {}): ListResult<TrafficEvent> {
  const view = useMemo((): ListView<TrafficEvent> => {
    const filters = { kind, status };
    return {
      isListed: (event) =>
        (!kind || event.kind === kind) &&
        (status ? event.status === status : EVENTS.isCurrent(event)),
      history:
        status === "closed"
          ? { filters, listPage: (api, page) => api.listEvents({ ...filters, ...page }) }
          : undefined,
    };
  }, [kind, status]);
  return useCollectionList(EVENTS, view);
}

/** Pass `isEnabled: false` for a report that the server does not have yet. */
export function useEvent(eventId: string, { isEnabled = true } = {}): DetailResult<TrafficEvent> {
  return useCollectionItem(EVENTS, eventId, isEnabled ? (api) => api.getEvent(eventId) : null);
}

export function useEventPins(): ListResult<EventPin> {
  // OPEN_PINS leaves out every ClosedEventPin.
  return useCollectionList(EVENT_PINS, OPEN_PINS) as ListResult<EventPin>;
}
