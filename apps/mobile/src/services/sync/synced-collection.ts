import { z } from "zod";

import type { Api, PageParameters } from "../../api/endpoints";
import type { Page } from "../../api/types";
import type { CacheEntry } from "./cache-storage";
import {
  indexRows,
  mergeIntoWindow,
  RECENT_ROW_COUNT,
  replaceWindow,
  selectRowsToStore,
  type RowRules,
  type RowWindow,
  type SyncedRow,
} from "./row-window";
import {
  SyncedResource,
  type ResourceContext,
  type ResourceIdentity,
  type ResourceSource,
  type ResourceState,
  type ResourceUpdate,
} from "./synced-resource";

const MAX_PAGE_SIZE = 500;

export const EMPTY_WINDOW: RowWindow<never> = { rows: [], hasOlder: false };

export type PageLoader<T> = (api: Api, parameters: PageParameters) => Promise<Page<T>>;

export interface CollectionDefinition<T> extends ResourceIdentity, RowRules<T> {
  maxCacheBytes: number;
  /** Lists the open or active rows, all of which are loaded. */
  listCurrent?: PageLoader<T>;
  /** Lists the other rows, newest first, of which one page is loaded. */
  listRecent?: PageLoader<T>;
  /** Lists by `updatedSince`. Without it, every sync reloads the window. */
  listChanges?: PageLoader<T>;
}

const windowShape = z.object({
  rows: z.array(z.object({ id: z.string(), updatedAt: z.string() })),
  hasOlder: z.boolean(),
});

/** A list whose rows arrive over HTTP, over the live socket, and in the responses to writes. */
export class SyncedCollection<T extends SyncedRow> extends SyncedResource<
  RowWindow<T>,
  RowWindow<T>
> {
  constructor(
    private readonly definition: CollectionDefinition<T>,
    cacheEntry: CacheEntry,
    context: ResourceContext,
  ) {
    super(createSource(definition, context.api), cacheEntry, context);
  }

  /** A row at or before the cursor is ignored: a sync has delivered it, or its later removal. */
  receiveRows(rows: T[]): Promise<void> {
    return this.updateData((window) => {
      const syncedUntil = this.cursor?.syncedUntil ?? "";
      const newRows = rows.filter((row) => row.updatedAt > syncedUntil);
      return mergeIntoWindow(window, newRows, this.definition);
    });
  }

  /** Like `receiveRows`, but resolves only once the row is in storage. */
  async storeRow(row: T): Promise<void> {
    await this.receiveRows([row]);
    await this.writeCache();
  }

  /** Shows a change that the server has accepted without returning the row's new version. */
  overwriteRow(row: T): Promise<void> {
    return this.updateData((window) => {
      const otherRows = window.rows.filter(({ id }) => id !== row.id);
      return mergeIntoWindow({ ...window, rows: otherRows }, [row], this.definition);
    });
  }

  protected override publishState(state: ResourceState<RowWindow<T>>): void {
    const rowsById = indexRows(state.data.rows);
    const hasLostRows = this.state.data.rows.some(({ id }) => !rowsById.has(id));
    super.publishState(state);
    // Loaded history continues from the window, so it would now leave a gap.
    if (hasLostRows && state.isLoaded) this.invalidateOnlineQueries();
  }
}

function createSource<T extends SyncedRow>(
  definition: CollectionDefinition<T>,
  api: Api,
): ResourceSource<RowWindow<T>, RowWindow<T>> {
  const { key, permission, listChanges } = definition;
  return {
    key,
    permission,
    emptyData: EMPTY_WINDOW,
    storedShape: windowShape,
    fetchUpdate: async (syncedUntil) => {
      if (syncedUntil === null || !listChanges) return fetchWindow(definition, api);
      const changes = await fetchChanges(listChanges, api, syncedUntil);
      return {
        syncedUntil: changes.syncedUntil,
        applyTo: (window) => mergeIntoWindow(window, changes.rows, definition),
      };
    },
    packData: (window) => {
      const stored = selectRowsToStore(window, definition, definition.maxCacheBytes);
      return { stored, isResumable: !stored.omittedCounts };
    },
    unpackData: (stored) => ({ ...stored, rows: stored.rows.sort(definition.compareRows) }),
  };
}

async function fetchWindow<T extends SyncedRow>(
  definition: CollectionDefinition<T>,
  api: Api,
): Promise<ResourceUpdate<RowWindow<T>>> {
  const { listCurrent, listRecent, listChanges } = definition;
  const pages = listCurrent ? await fetchAllPages(listCurrent, api) : [];
  const recentPage = await listRecent?.(api, { limit: RECENT_ROW_COUNT });
  if (recentPage) pages.push(recentPage);

  let rows = pages.flatMap((page) => page.items);
  let syncedUntil = pages[0]?.syncedUntil ?? "";
  // A row that changed between two requests may be in neither of them.
  if (listChanges && pages.some((page) => page.syncedUntil !== syncedUntil)) {
    const changes = await fetchChanges(listChanges, api, syncedUntil);
    rows = rows.concat(changes.rows);
    syncedUntil = changes.syncedUntil;
  }
  const loaded = { rows, syncedUntil, hasOlder: recentPage?.hasMore ?? true };
  return { syncedUntil, applyTo: (window) => replaceWindow(window, loaded, definition) };
}

async function fetchAllPages<T>(listPage: PageLoader<T>, api: Api): Promise<Page<T>[]> {
  const pages: Page<T>[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage(api, { limit: MAX_PAGE_SIZE, cursor });
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

async function fetchChanges<T>(
  listChanges: PageLoader<T>,
  api: Api,
  updatedSince: string,
): Promise<{ rows: T[]; syncedUntil: string }> {
  const rows: T[] = [];
  let syncedUntil = updatedSince;
  for (;;) {
    const page = await listChanges(api, { limit: MAX_PAGE_SIZE, updatedSince: syncedUntil });
    rows.push(...page.items);
    syncedUntil = page.syncedUntil;
    if (!page.hasMore) return { rows, syncedUntil };
  }
}
