import type { Crisis } from "../api/types";
import { formatDateTime, formatDuration, formatTimeRange } from "./format-time";

/** Returns "Opened 12:48 · 1 h 44 min", or "12:48 – 14:32 · 1 h 44 min" once it is closed. */
export function formatCrisisPeriod({ openedAt, closedAt }: Crisis, nowMs: number): string {
  const endMs = closedAt === null ? nowMs : Date.parse(closedAt);
  const duration = formatDuration(Math.max(0, endMs - Date.parse(openedAt)));
  const times =
    closedAt === null
      ? `Opened ${formatDateTime(openedAt, nowMs)}`
      : formatTimeRange(openedAt, closedAt, nowMs);
  return `${times} · ${duration}`;
}
