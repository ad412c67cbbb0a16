import { useCallback, useEffect, useMemo } from "react";

import { isUnreachableError } from "../api/errors";
import { isThread } from "../services/sync/collections";
import { indexRows, mergeRows, type SyncedRow } from "../services/sync/row-window";
import type { CollectionDefinition } from "../services/sync/synced-collection";
import { getLoadStatus, type ListResult, type LoadStatus } from "./list-result";
import { HISTORY_PAGE_SIZE, useHistory, type HistoryQuery } from "./use-history";
import { useRefresh } from "./use-refresh";
import { useWindowState } from "./use-resource";
import { useServices } from "./use-services";
import { usePermission } from "./use-session";

/** Which rows of a collection a list shows. It must keep its identity between renders. */
export interface ListView<T> {
  /** Applied to the window. It must also leave out tombstones. */
  isListed: (row: T) => boolean;
  /** The same selection on the server. Omit it if the window always holds every match. */
  history?: HistoryQuery<T>;
  /** The server pages in another order, so sorting would insert history above the rows in view. */
  isHistoryAppended?: boolean;
  /** The server is asked even if the window is complete, since it matches text more leniently. */
  isSearch?: boolean;
}

/** A collection's window, followed by as much of its history as the user has scrolled to. */
export function useCollectionList<T extends SyncedRow>(
  definition: CollectionDefinition<T>,
  view: ListView<T>,
  { isEnabled = true } = {},
): ListResult<T> {
  const { sync } = useServices();
  const canFetch = usePermission(definition.permission) && isEnabled;
  const { data: window, isLoaded, error } = useWindowState(definition);

  useEffect(() => {
    if (canFetch && isThread(definition)) return sync.followThread(definition);
  }, [canFetch, definition, sync]);

  const windowItems = useMemo(() => window.rows.filter(view.isListed), [window.rows, view]);
  const hasHistory =
    canFetch && isLoaded && view.history !== undefined && (window.hasOlder || !!view.isSearch);
  const shouldFetchAtOnce = hasHistory && windowItems.length < HISTORY_PAGE_SIZE;
  const history = useHistory(definition, view.history, shouldFetchAtOnce);

  const items = useMemo(() => {
    if (history.rows.length === 0) return windowItems;
    const historyItems = selectHistoryRows(history.rows, window.rows, definition);
    return view.isHistoryAppended
      ? [...indexRows([...windowItems, ...historyItems]).values()]
      : mergeRows(windowItems, historyItems, definition);
  }, [definition, history.rows, view, window.rows, windowItems]);

  const hasMore = hasHistory && (history.hasNextPage ?? true) && !history.error;
  const { fetchOlderRows, isFetching } = history;
  const loadMore = useCallback(() => {
    if (hasMore && !isFetching) void fetchOlderRows(items);
  }, [fetchOlderRows, hasMore, isFetching, items]);

  const { isRefreshing, refresh } = useRefresh(
    useCallback(async () => {
      if (canFetch) await sync.reloadCollection(definition);
    }, [canFetch, definition, sync]),
  );

  function getStatus(): LoadStatus {
    if (items.length > 0 || !isEnabled) return "ready";
    if (!shouldFetchAtOnce) return getLoadStatus(isLoaded, error);
    // Offline, a collection that stores recent rows answers from those alone.
    const isAnsweredByCache = !!definition.listRecent && isUnreachableError(history.error);
    return getLoadStatus(history.hasNextPage !== undefined || isAnsweredByCache, history.error);
  }

  const status = getStatus();
  const isLoadingMore = hasMore && isFetching && items.length > 0;
  return useMemo(
    () => ({ items, status, isRefreshing, refresh, hasMore, isLoadingMore, loadMore }),
    [items, status, isRefreshing, refresh, hasMore, isLoadingMore, loadMore],
  );
}

/** Leaves out the rows that have changed since their page was fetched. */
function selectHistoryRows<T extends SyncedRow>(
  historyRows: T[],
  windowRows: T[],
  definition: CollectionDefinition<T>,
): T[] {
  const windowRowsById = indexRows(windowRows);
  return historyRows.filter((row) => {
    const windowRow = windowRowsById.get(row.id);
    // The window holds every row that is still current.
    if (!windowRow) return !definition.isCurrent(row);
    return windowRow.updatedAt < row.updatedAt || isSameVersion(windowRow, row);
  });
}

/** A deletion on this device leaves `updatedAt` as it was until the tombstone arrives. */
function isSameVersion(windowRow: SyncedRow, serverRow: SyncedRow): boolean {
  const isDeleted = "deletedAt" in windowRow && windowRow.deletedAt !== null;
  return windowRow.updatedAt === serverRow.updatedAt && !isDeleted;
}
