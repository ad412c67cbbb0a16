import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { TrafficEvent } from "../../api/types";
import type { WithPending } from "../../hooks/use-pending";
import { Notice } from "../shared/notice";

/** Explains an event that is unsent or closed. */
export function EventNotice({ event }: { event: WithPending<TrafficEvent> }): ReactElement | null {
  const navigation = useNavigation();
  const action = { label: "View in outbox", onPress: () => navigation.navigate("Outbox") };

  if (event.pending === "failed") {
    return (
      <Notice
        tone="red"
        icon="error-outline"
        message="This report could not be sent."
        action={action}
      />
    );
  }
  if (event.pending === "queued") {
    return (
      <Notice
        tone="gray"
        icon="schedule"
        message="The control room has not received this report yet."
        action={action}
      />
    );
  }
  if (event.status === "closed") {
    return (
      <Notice tone="gray" icon="check-circle" message="The control room has closed this event." />
    );
  }
  return null;
}
