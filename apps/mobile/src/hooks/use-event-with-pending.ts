import type { TrafficEvent } from "../api/types";
import type { DetailResult } from "./list-result";
import { useEvent } from "./use-events";
import { usePendingEvents, type WithPending } from "./use-pending";

/** An event from the server, or the user's report with that id while it is unsent. */
export function useEventWithPending(eventId: string): DetailResult<WithPending<TrafficEvent>> {
  const pendingEvent = usePendingEvents().find(({ id }) => id === eventId);
  const result = useEvent(eventId, { isEnabled: !pendingEvent });
  return pendingEvent && !result.item ? { ...result, item: pendingEvent, status: "ready" } : result;
}
