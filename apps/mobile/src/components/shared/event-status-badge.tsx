import { getEventStateLabel, type EventState } from "../../constants/labels";
import { Badge } from "./badge";

export function EventStatusBadge({ event }: { event: EventState }) {
  return <Badge {...getEventStateLabel(event)} hasDot={!event.pending} />;
}
