import type { ReactElement } from "react";

import type { TrafficEvent } from "../../api/types";
import type { WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { useSession } from "../../hooks/use-session";
import { formatDateTime } from "../../utils/format-time";
import { isReceivedLate } from "../../utils/record-text";
import { Fact, FactRow } from "../entries/fact";

/** When an event was reported, received and updated, and by whom. */
export function EventFacts({ event }: { event: WithPending<TrafficEvent> }): ReactElement {
  const nowMs = useServerNow();
  const { user } = useSession();

  return (
    <FactRow>
      <Fact label="Reported" value={formatDateTime(event.createdAt, nowMs)} />
      {event.source === "app" && isReceivedLate(event) && (
        <Fact label="Received" value={formatDateTime(event.receivedAt, nowMs)} />
      )}
      {!event.pending && <Fact label="Updated" value={formatDateTime(event.updatedAt, nowMs)} />}
      <Fact
        label="By"
        value={event.reportedBy === user?.id ? "You" : (event.reporterName ?? "Control room")}
      />
    </FactRow>
  );
}
