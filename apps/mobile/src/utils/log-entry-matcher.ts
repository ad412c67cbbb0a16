import type { LogbookFilters } from "../api/endpoints";
import type { LogEntry } from "../api/types";
import { createTextMatcher } from "./text-search";

/** Applies the logbook's filters on the device. `from` is included and `to` is excluded. */
export function createLogEntryMatcher({
  category,
  from,
  to,
  search,
}: LogbookFilters): (entry: Pick<LogEntry, "category" | "createdAt" | "text">) => boolean {
  const matchesSearch = createTextMatcher(search);
  return (entry) =>
    (!category || entry.category === category) &&
    (!from || Date.parse(entry.createdAt) >= Date.parse(from)) &&
    (!to || Date.parse(entry.createdAt) < Date.parse(to)) &&
    matchesSearch(entry.text);
}
