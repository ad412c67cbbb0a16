import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { z } from "zod";

import type { Api } from "../../api/endpoints";
import { hasStatus } from "../../api/errors";
import type { Permission } from "../../api/types";
import { coalesceCalls, Throttle } from "../../utils/scheduling";
import type { ServerClock } from "../server-clock";
import { readStoredValue } from "../stored-value";
import type { CacheEntry } from "./cache-storage";

/** Increase this when a cached record changes shape: older caches are then discarded. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 2_000;
const MAX_CURSOR_AGE_MS = 60 * 60_000;

export interface ResourceState<TData> {
  data: TData;
  /** False until `data` has come from a sync, in this run of the app or an earlier one. */
  isLoaded: boolean;
  /** Why the latest sync failed. */
  error: unknown;
}

export interface ResourceContext {
  api: Api;
  queryClient: QueryClient;
  serverClock: ServerClock;
  onSyncError(error: unknown): void;
  onStateChange?(): void;
}

export interface ResourceIdentity {
  /** `[domain, ...parameters]`. The resource's online queries extend this key. */
  key: readonly string[];
  permission: Permission;
}

/** A response, applied to the data as it is on arrival, since live messages may have changed it. */
export interface ResourceUpdate<TData> {
  syncedUntil: string;
  applyTo(data: TData): TData;
}

/** How one kind of data is fetched and stored. */
export interface ResourceSource<TData, TStored> extends ResourceIdentity {
  emptyData: TData;
  /** Fetches the changes after `syncedUntil`, or the whole window if it is null. */
  fetchUpdate(syncedUntil: string | null): Promise<ResourceUpdate<TData>>;
  /** `isResumable` is false if rows were left out that fetching changes would not bring back. */
  packData(data: TData): { stored: TStored; isResumable: boolean };
  unpackData(stored: TStored): TData;
  storedShape: z.ZodType;
}

interface SyncCursor {
  syncedUntil: string;
  syncedAtMs: number;
}

interface StoredResource<TStored> {
  version: number;
  isLoaded: boolean;
  cursor: SyncCursor | null;
  data: TStored;
}

export function getWindowQueryKey({ key }: ResourceIdentity): QueryKey {
  return [...key, "window"];
}

export function getOnlineQueryKey({ key }: ResourceIdentity, ...parameters: unknown[]): QueryKey {
  return [...key, "online", ...parameters];
}

/** Server data that is kept on the device, synced by cursor, and published to the query cache. */
export class SyncedResource<TData, TStored = unknown> {
  protected state: ResourceState<TData>;
  /** Only an HTTP response moves the cursor, because live messages can be missed. */
  protected cursor: SyncCursor | null = null;
  protected readonly restoration: Promise<void>;

  /** Packing is slow, so the records of a draining outbox share their writes. */
  protected readonly writeCache = coalesceCalls(() => this.packAndWrite());

  private isSyncRequested = false;
  private isReloadRequested = false;
  private isStopped = false;
  /** Counts erasures, so that a read that started before one cannot bring the data back. */
  private generation = 0;
  private readonly runSync = coalesceCalls(() => this.fetchAndApply());
  private readonly cacheWriter = new Throttle(
    () => void this.writeCache(),
    CACHE_WRITE_INTERVAL_MS,
  );

  constructor(
    readonly source: ResourceSource<TData, TStored>,
    private readonly cacheEntry: CacheEntry,
    protected readonly context: ResourceContext,
  ) {
    this.state = { data: source.emptyData, isLoaded: false, error: null };
    context.queryClient.setQueryDefaults(getWindowQueryKey(source), { gcTime: Infinity });
    this.restoration = this.readCache();
  }

  getData(): TData {
    return this.state.data;
  }

  getError(): unknown {
    return this.state.error;
  }

  /** Fetches the changes, or with `isReload` the whole window. Never rejects: see `getError`. */
  async syncData({ isReload = false } = {}): Promise<void> {
    this.isSyncRequested = true;
    this.isReloadRequested ||= isReload;
    await this.runSync();
  }

  eraseData(error: unknown = null): void {
    const { queryClient } = this.context;
    this.generation += 1;
    this.isSyncRequested = false;
    this.cursor = null;
    this.cacheWriter.cancelPendingRun();
    this.publishState({ data: this.source.emptyData, isLoaded: false, error });
    void queryClient.resetQueries({ queryKey: getOnlineQueryKey(this.source) });
    void this.cacheEntry.removeText();
  }

  flushCache(): void {
    this.cacheWriter.flushPendingRun();
  }

  stopResource(): void {
    this.isStopped = true;
    this.generation += 1;
    this.cacheWriter.cancelPendingRun();
  }

  protected publishState(state: ResourceState<TData>): void {
    if (this.isStopped) return;
    this.state = state;
    this.context.queryClient.setQueryData(getWindowQueryKey(this.source), state);
    this.context.onStateChange?.();
  }

  protected invalidateOnlineQueries(): void {
    void this.context.queryClient.invalidateQueries({ queryKey: getOnlineQueryKey(this.source) });
  }

  /** Changes the data without moving the cursor. */
  protected async updateData(transform: (data: TData) => TData): Promise<void> {
    const { generation } = this;
    await this.restoration;
    if (generation !== this.generation) return;
    const data = transform(this.state.data);
    if (data === this.state.data) return;
    this.publishState({ ...this.state, data });
    this.cacheWriter.requestRun();
  }

  /** The cursor is part of the same value as its data, so the two can never disagree. */
  private async packAndWrite(): Promise<void> {
    if (this.isStopped) return;
    const { stored, isResumable } = this.source.packData(this.state.data);
    const value: StoredResource<TStored> = {
      version: CACHE_FORMAT_VERSION,
      isLoaded: this.state.isLoaded,
      cursor: isResumable ? this.cursor : null,
      data: stored,
    };
    await this.cacheEntry.writeText(JSON.stringify(value));
  }

  private async readCache(): Promise<void> {
    const { generation } = this;
    const shape = z.object({
      version: z.literal(CACHE_FORMAT_VERSION),
      isLoaded: z.boolean(),
      cursor: z.object({ syncedUntil: z.string(), syncedAtMs: z.number() }).nullable(),
      data: this.source.storedShape,
    });
    const value = await readStoredValue<StoredResource<TStored>>(this.cacheEntry.readText(), shape);
    if (!value || generation !== this.generation) return;
    this.cursor = value.cursor;
    const data = this.source.unpackData(value.data);
    this.publishState({ data, isLoaded: value.isLoaded, error: null });
  }

  private async fetchAndApply(): Promise<void> {
    await this.restoration;
    if (this.isStopped || !this.isSyncRequested) return;
    const { generation } = this;
    const syncedUntil = this.isReloadRequested ? null : this.getUsableCursor();
    this.isSyncRequested = false;
    this.isReloadRequested = false;
    try {
      const update = await this.source.fetchUpdate(syncedUntil);
      if (generation !== this.generation) return;
      // A reload does not bring the changes to rows outside the window.
      if (syncedUntil === null && this.state.isLoaded) this.invalidateOnlineQueries();
      this.applyUpdate(update);
    } catch (error) {
      if (generation !== this.generation) return;
      if (hasStatus(error, 403)) this.eraseData(error);
      else this.publishState({ ...this.state, error });
      this.context.onSyncError(error);
    }
  }

  private getUsableCursor(): string | null {
    if (!this.cursor) return null;
    const ageMs = this.context.serverClock.getNowMs() - this.cursor.syncedAtMs;
    return ageMs > MAX_CURSOR_AGE_MS ? null : this.cursor.syncedUntil;
  }

  private applyUpdate({ syncedUntil, applyTo }: ResourceUpdate<TData>): void {
    const data = applyTo(this.state.data);
    const hasChanged = data !== this.state.data || !this.state.isLoaded;
    const hasCursorMoved = syncedUntil !== this.cursor?.syncedUntil;
    this.cursor = { syncedUntil, syncedAtMs: this.context.serverClock.getNowMs() };
    if (hasChanged || this.state.error) this.publishState({ data, isLoaded: true, error: null });
    if (hasChanged || hasCursorMoved) this.cacheWriter.requestRun();
  }
}
