import { getDayKey } from "./format-time";

interface TimedEntry {
  id: string;
  createdAt: string;
}

type TimelineRow<T> =
  { type: "day"; key: string; time: string } | { type: "entry"; key: string; entry: T };

/** Sorts by the time of writing. Unsent entries carry fewer decimals, so strings are not compared. */
export function sortNewestFirst<T extends TimedEntry>(entries: T[]): T[] {
  return [...entries].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Returns the entries newest first, with a heading before each day in the phone's time zone. */
export function buildTimelineRows<T extends TimedEntry>(entries: T[]): TimelineRow<T>[] {
  const rows: TimelineRow<T>[] = [];
  let previousDayKey: string | null = null;

  for (const entry of sortNewestFirst(entries)) {
    const dayKey = getDayKey(entry.createdAt);
    if (dayKey !== previousDayKey) {
      rows.push({ type: "day", key: `day:${dayKey}`, time: entry.createdAt });
      previousDayKey = dayKey;
    }
    rows.push({ type: "entry", key: `entry:${entry.id}`, entry });
  }
  return rows;
}
