import type { MapPin } from "../../utils/map/pin-clusters";
import { EventStatusBadge } from "../shared/event-status-badge";
import { PendingBadge } from "../shared/pending-badge";

export function PinStatusBadge({ pin }: { pin: MapPin }) {
  return pin.pending ? (
    <PendingBadge state={pin.pending} />
  ) : (
    <EventStatusBadge status={pin.status} />
  );
}
