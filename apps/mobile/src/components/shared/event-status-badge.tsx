import type { EventStatus } from "../../api/types";
import { EVENT_STATUSES } from "../../constants/labels";
import { Badge } from "./badge";

export function EventStatusBadge({ status }: { status: EventStatus }) {
  return <Badge {...EVENT_STATUSES[status]} hasDot />;
}
