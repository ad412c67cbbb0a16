import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Api } from "../api/endpoints";
import type { ApiError } from "../api/errors";
import type { Comment, LogEntry } from "../api/types";
import type { CollectionDefinition } from "../services/sync/synced-collection";
import type { ListResult } from "./list-result";
import { useCollectionList, type ListView } from "./use-collection-list";
import { useServices } from "./use-services";

/** Comments, log entries and crisis entries are listed and deleted in the same way. */
type Entry = Comment | LogEntry;

export type DeleteMutation<T> = UseMutationResult<void, ApiError, T>;

/** Newest first. `definition` must keep its identity between renders. */
export function useThread<T extends Entry>(
  definition: CollectionDefinition<T>,
  options?: { isEnabled?: boolean },
): ListResult<T> {
  const view = useMemo(
    (): ListView<T> => ({
      isListed: (entry) => entry.deletedAt === null,
      history: definition.listRecent && { filters: {}, listPage: definition.listRecent },
    }),
    [definition],
  );
  return useCollectionList(definition, view, options);
}

export function useDeleteEntry<T extends Entry>(
  getDefinition: (entry: T) => CollectionDefinition<T>,
  deleteEntry: (api: Api, entry: T) => Promise<void>,
): DeleteMutation<T> {
  const { api, sync } = useServices();
  return useMutation({
    mutationFn: (entry) => deleteEntry(api, entry),
    onSuccess: (_, entry) => sync.markDeleted(getDefinition(entry), entry),
  });
}
