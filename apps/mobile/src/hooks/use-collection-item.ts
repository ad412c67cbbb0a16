import { skipToken, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Api } from "../api/endpoints";
import { hasStatus } from "../api/errors";
import type { RowWindow, SyncedRow } from "../services/sync/row-window";
import type { CollectionDefinition } from "../services/sync/synced-collection";
import { getOnlineQueryKey, type ResourceState } from "../services/sync/synced-resource";
import { getLoadStatus, type DetailResult } from "./list-result";
import { useRefresh } from "./use-refresh";
import { useResource } from "./use-resource";
import { useServices } from "./use-services";
import { usePermission } from "./use-session";

/** One row, from the window if it is there, and otherwise through `fetchRow`. */
export function useCollectionItem<T extends SyncedRow>(
  definition: CollectionDefinition<T>,
  id: string,
  fetchRow: ((api: Api) => Promise<T>) | null,
): DetailResult<T> {
  const { api, sync } = useServices();
  const isPermitted = usePermission(definition.permission);
  const windowRow = useResource(
    definition,
    useCallback(
      ({ data }: ResourceState<RowWindow<T>>) => data.rows.find((row) => row.id === id) ?? null,
      [id],
    ),
  );
  const canFetch = isPermitted && fetchRow !== null && !windowRow;
  const { data, error, refetch } = useQuery({
    queryKey: getOnlineQueryKey(definition, "item", id),
    queryFn: canFetch ? () => fetchRow(api) : skipToken,
    // A row outside the window is not synced, so an earlier copy is of no use.
    gcTime: 0,
  });
  const { isRefreshing, refresh } = useRefresh(
    useCallback(() => (canFetch ? refetch() : sync.syncAll()), [canFetch, refetch, sync]),
  );

  const item = windowRow ?? data;
  const isMissing = !item && (!canFetch || hasStatus(error, 404) || hasStatus(error, 403));
  const status = isMissing ? "notFound" : getLoadStatus(item !== undefined, error);
  return { item, status, isRefreshing, refresh };
}
