import { useMemo } from "react";

import type { LogEntry } from "../api/types";
import { type DateFilter, getSearchStart, getTimeBounds } from "../utils/date-filter";
import { createLogEntryMatcher } from "../utils/log-entry-matcher";
import type { ListResult } from "./list-result";
import { useLogbook } from "./use-logbook";
import { usePendingLogEntries, type WithPending } from "./use-pending";
import { useSearchTerm } from "./use-search-term";
import { useServerNow } from "./use-server-time";

export interface LogbookSelection {
  category: string | null;
  dates: DateFilter | null;
  /** The text as it is being typed. */
  search: string;
}

export const ALL_LOG_ENTRIES: LogbookSelection = { category: null, dates: null, search: "" };

interface FilteredLogbook {
  list: ListResult<LogEntry>;
  pendingEntries: WithPending<LogEntry>[];
  isFiltered: boolean;
}

/** The selected log entries, and the user's unsent ones that match. */
export function useFilteredLogbook(selection: LogbookSelection): FilteredLogbook {
  const nowMs = useServerNow();
  const category = selection.category ?? undefined;
  const search = useSearchTerm(selection.search);
  const bounds = selection.dates && getTimeBounds(selection.dates, nowMs);
  const from = bounds?.from ?? (search === undefined ? undefined : getSearchStart(nowMs));
  const to = bounds?.to;

  const list = useLogbook({ category, from, to, search });
  const allPendingEntries = usePendingLogEntries();
  const pendingEntries = useMemo(
    () => allPendingEntries.filter(createLogEntryMatcher({ category, from, to, search })),
    [allPendingEntries, category, from, to, search],
  );

  return { list, pendingEntries, isFiltered: category !== undefined || from !== undefined };
}
