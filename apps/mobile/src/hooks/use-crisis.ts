import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Api } from "../api/endpoints";
import { hasStatus, type ApiError } from "../api/errors";
import type { Crisis, CrisisCreate, CrisisEntry } from "../api/types";
import { CRISES, defineCrisisEntries } from "../services/sync/collections";
import type { RowWindow } from "../services/sync/row-window";
import type { ResourceState } from "../services/sync/synced-resource";
import type { DetailResult, ListResult } from "./list-result";
import { useCollectionList, type ListView } from "./use-collection-list";
import { useDeleteEntry, useThread, type DeleteMutation } from "./use-entries";
import { useResource } from "./use-resource";
import { useServices } from "./use-services";

const ALL_CRISES: ListView<Crisis> = {
  isListed: () => true,
  history: { filters: {}, listPage: (api, page) => api.listCrises(page) },
};

export function useOpenCrisis(): Crisis | null {
  return useResource(CRISES, findOpenCrisis) ?? null;
}

/** Open and closed crises, latest opened first. */
export function useCrises(): ListResult<Crisis> {
  return useCollectionList(CRISES, ALL_CRISES);
}

export function useCrisis(crisisId: string): DetailResult<Crisis> {
  const { items, status, isRefreshing, refresh } = useCrises();
  const item = items.find(({ id }) => id === crisisId);
  return { item, status: status === "ready" && !item ? "notFound" : status, isRefreshing, refresh };
}

export function useCrisisEntries(crisisId: string): ListResult<CrisisEntry> {
  return useThread(useMemo(() => defineCrisisEntries(crisisId), [crisisId]));
}

export function useDeleteCrisisEntry(): DeleteMutation<CrisisEntry> {
  return useDeleteEntry<CrisisEntry>(
    (entry) => defineCrisisEntries(entry.crisisId),
    (api, entry) => api.deleteCrisisEntry(entry.crisisId, entry.id),
  );
}

/** Reuse the same `id` for a retry, so that a lost response cannot open a second crisis. */
export function useOpenCrisisMutation(): UseMutationResult<Crisis, ApiError, CrisisCreate> {
  return useCrisisMutation((api, crisis: CrisisCreate) => api.openCrisis(crisis));
}

export function useCloseCrisisMutation(): UseMutationResult<Crisis, ApiError, string> {
  return useCrisisMutation((api, crisisId: string) => api.closeCrisis(crisisId));
}

function useCrisisMutation<TInput>(
  changeCrisis: (api: Api, input: TInput) => Promise<Crisis>,
): UseMutationResult<Crisis, ApiError, TInput> {
  const { api, sync } = useServices();
  return useMutation({
    mutationFn: (input) => changeCrisis(api, input),
    onSuccess: (record) => sync.storeSentRecord({ type: "crisis", record }),
    onError: (error) => {
      // A conflict means that another supervisor has changed the crisis state first.
      if (hasStatus(error, 409)) void sync.syncAll();
    },
  });
}

function findOpenCrisis({ data }: ResourceState<RowWindow<Crisis>>): Crisis | null {
  return data.rows.find(CRISES.isCurrent) ?? null;
}
