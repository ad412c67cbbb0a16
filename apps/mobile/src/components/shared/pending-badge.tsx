import { Badge } from "./badge";

/** Marks a record that is still in the outbox. */
export function PendingBadge({ state }: { state: "queued" | "failed" }) {
  return state === "failed" ? (
    <Badge label="Failed" tone="red" icon="error-outline" />
  ) : (
    <Badge label="Pending" tone="gray" icon="schedule" />
  );
}
