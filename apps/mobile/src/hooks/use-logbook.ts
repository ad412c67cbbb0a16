import { useMemo } from "react";

import type { LogbookFilters } from "../api/endpoints";
import type { LogEntry } from "../api/types";
import { LOGBOOK } from "../services/sync/collections";
import { createLogEntryMatcher } from "../utils/log-entry-matcher";
import type { ListResult } from "./list-result";
import { useCollectionList, type ListView } from "./use-collection-list";
import { useDeleteEntry, type DeleteMutation } from "./use-entries";

/** Newest first. */
export function useLogbook(filters: LogbookFilters = {}): ListResult<LogEntry> {
  const { category, from, to, search } = filters;
  const view = useMemo(
    () => buildView({ category, from, to, search }),
    [category, from, to, search],
  );
  return useCollectionList(LOGBOOK, view);
}

export function useDeleteLogEntry(): DeleteMutation<LogEntry> {
  return useDeleteEntry<LogEntry>(
    () => LOGBOOK,
    (api, entry) => api.deleteLogEntry(entry.id),
  );
}

function buildView(filters: LogbookFilters): ListView<LogEntry> {
  const matchesFilters = createLogEntryMatcher(filters);
  return {
    isListed: (entry) => entry.deletedAt === null && matchesFilters(entry),
    history: { filters, listPage: (api, page) => api.listLogEntries({ ...filters, ...page }) },
    isSearch: filters.search !== undefined,
  };
}
