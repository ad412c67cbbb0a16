import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { indexRows, type SyncedRow } from "../services/sync/row-window";
import type { CollectionDefinition, PageLoader } from "../services/sync/synced-collection";
import { getOnlineQueryKey } from "../services/sync/synced-resource";
import { useServices } from "./use-services";

export const HISTORY_PAGE_SIZE = 100;

export interface HistoryQuery<T> {
  /** Identifies the query, so it must hold every value that `listPage` sends. */
  filters: object;
  listPage: PageLoader<T>;
}

interface History<T> {
  rows: T[];
  /** Undefined until the first page has arrived. */
  hasNextPage: boolean | undefined;
  isFetching: boolean;
  error: unknown;
  /** Fetches pages until one holds a row that is not in `knownRows`. */
  fetchOlderRows: (knownRows: T[]) => Promise<void>;
}

/** Pages through the rows that are older than a collection's window. They are never stored. */
export function useHistory<T extends SyncedRow>(
  definition: CollectionDefinition<T>,
  query: HistoryQuery<T> | undefined,
  shouldFetchAtOnce: boolean,
): History<T> {
  const { api } = useServices();
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: getOnlineQueryKey(definition, "history", query?.filters ?? null),
    queryFn: ({ pageParam }) => {
      if (!query) throw new Error(`The ${definition.key[0]} list has no history to fetch`);
      return query.listPage(api, { limit: HISTORY_PAGE_SIZE, cursor: pageParam });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Once it has been fetched, it stays enabled so that a sync can refresh it or retry its failure.
    enabled: ({ state }) => shouldFetchAtOnce || state.dataUpdateCount + state.errorUpdateCount > 0,
  });

  const rows = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  const fetchOlderRows = useCallback(
    async (knownRows: T[]) => {
      const knownRowsById = indexRows(knownRows);
      for (;;) {
        const result = await fetchNextPage({ cancelRefetch: false });
        const lastPage = result.data?.pages.at(-1);
        if (result.isError || !lastPage?.hasMore) return;
        if (lastPage.items.some(({ id }) => !knownRowsById.has(id))) return;
      }
    },
    [fetchNextPage],
  );

  return { rows, hasNextPage: data?.pages.at(-1)?.hasMore, isFetching, error, fetchOlderRows };
}
