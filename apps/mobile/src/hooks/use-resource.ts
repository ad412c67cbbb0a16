import { skipToken, useQuery } from "@tanstack/react-query";

import type { RowWindow } from "../services/sync/row-window";
import { EMPTY_WINDOW, type CollectionDefinition } from "../services/sync/synced-collection";
import {
  getWindowQueryKey,
  type ResourceIdentity,
  type ResourceState,
} from "../services/sync/synced-resource";

const UNLOADED_WINDOW_STATE = { data: EMPTY_WINDOW, isLoaded: false, error: null };

/**
 * Reads what the sync service has published, and re-renders only when the selected value changes
 * identity. `selectValue` must keep its identity between renders.
 */
export function useResource<TData, TValue>(
  resource: ResourceIdentity,
  selectValue: (state: ResourceState<TData>) => TValue,
): TValue | undefined {
  const queryKey = getWindowQueryKey(resource);
  return useQuery({ queryKey, queryFn: skipToken, select: selectValue, gcTime: Infinity }).data;
}

export function useWindowState<T>(
  definition: CollectionDefinition<T>,
): ResourceState<RowWindow<T>> {
  return useResource(definition, selectState<RowWindow<T>>) ?? UNLOADED_WINDOW_STATE;
}

function selectState<TData>(state: ResourceState<TData>): ResourceState<TData> {
  return state;
}
