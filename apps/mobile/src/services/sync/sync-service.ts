import { createStore } from "zustand/vanilla";

import type { Unsubscribe } from "../../adapters/types";
import type {
  Comment,
  Crisis,
  CrisisEntry,
  EventPin,
  LogEntry,
  Me,
  TrafficEvent,
} from "../../api/types";
import { CONFIG_QUERY_KEY } from "../config-service";
import { hasPermission, type SessionState } from "../session";
import { CacheStorage, eraseImageCache } from "./cache-storage";
import {
  CRISES,
  defineComments,
  defineCrisisEntries,
  EVENT_PINS,
  EVENTS,
  LOGBOOK,
} from "./collections";
import type { SyncedRow } from "./row-window";
import { INITIAL_SYNC_STATUS, type SyncStatus } from "./sync-status";
import type { CollectionDefinition } from "./synced-collection";
import { UserSync, type SyncDependencies } from "./user-sync";

export type SentRecord =
  | { type: "event"; record: TrafficEvent }
  | { type: "comment"; record: Comment }
  | { type: "logEntry"; record: LogEntry }
  | { type: "crisisEntry"; record: CrisisEntry }
  | { type: "crisis"; record: Crisis };

/**
 * Runs a `UserSync` for whoever is signed in, and erases their data when they leave. While nobody
 * is signed in, its methods do nothing.
 */
export class SyncService {
  readonly store = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);

  private readonly cache: CacheStorage;
  private userSync: UserSync | null = null;
  private unsubscribeFromSession: Unsubscribe | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    this.cache = new CacheStorage(dependencies.adapters);
  }

  /** Call this before the session is restored. */
  startSync(): void {
    this.unsubscribeFromSession = this.dependencies.session.store.subscribe((state, previous) =>
      this.followSession(state, previous),
    );
  }

  stopSync(): void {
    this.unsubscribeFromSession?.();
    this.stopUserSync();
  }

  async syncAll(): Promise<void> {
    await this.userSync?.syncAll();
  }

  /** Reloads a collection's whole window, and catches up on the rest. */
  async reloadCollection<T extends SyncedRow>(definition: CollectionDefinition<T>): Promise<void> {
    const { userSync } = this;
    if (!userSync) return;
    const collection = userSync.resources.getCollection(definition);
    const reload = userSync.syncResource(collection, { isReload: true });
    void userSync.syncAll();
    await reload;
  }

  followThread<T extends SyncedRow>(definition: CollectionDefinition<T>): Unsubscribe | undefined {
    return this.userSync?.followThread(definition);
  }

  /** Resolves once the record is in its lists and in storage. Never rejects. */
  async storeSentRecord({ type, record }: SentRecord): Promise<void> {
    switch (type) {
      case "event":
        await Promise.all([
          this.storeRow(EVENTS, record),
          this.storeRow(EVENT_PINS, buildEventPin(record)),
        ]);
        return;
      case "comment":
        return this.storeRow(defineComments(record.eventId), record);
      case "logEntry":
        return this.storeRow(LOGBOOK, record);
      case "crisisEntry":
        if (!this.userSync?.canReadCrisis(record.crisisId)) return;
        return this.storeRow(defineCrisisEntries(record.crisisId), record);
      case "crisis":
        return this.storeRow(CRISES, record);
    }
  }

  /** Hides an entry that the server has deleted, without waiting for its tombstone to arrive. */
  async markDeleted<T extends Comment | LogEntry>(
    definition: CollectionDefinition<T>,
    entry: T,
  ): Promise<void> {
    const deletedAt = new Date(this.dependencies.serverClock.getNowMs()).toISOString();
    const collection = this.userSync?.resources.getCollection(definition);
    await collection?.overwriteRow({ ...entry, text: "", media: [], deletedAt });
  }

  private async storeRow<T extends SyncedRow>(
    definition: CollectionDefinition<T>,
    row: T,
  ): Promise<void> {
    const { user } = this.dependencies.session.store.getState();
    if (!hasPermission(user, definition.permission)) return;
    await this.userSync?.resources.getCollection(definition).storeRow(row);
  }

  private followSession({ user, status }: SessionState, previous: SessionState): void {
    if (user && user.id === previous.user?.id) {
      if (user !== previous.user) this.followPermissions(user, previous.user);
      return;
    }
    // A start without a session erases too, in case the app died during a sign-out.
    const hasStartedSignedOut = previous.status === "restoring" && status !== "restoring" && !user;
    if (previous.user || hasStartedSignedOut) this.eraseUserData();
    if (user) this.userSync = new UserSync(user.id, this.cache, this.store, this.dependencies);
  }

  private followPermissions(user: Me, previousUser: Me): void {
    const hasLostAny = previousUser.permissions.some((name) => !hasPermission(user, name));
    const hasGainedAny = user.permissions.some((name) => !hasPermission(previousUser, name));
    if (hasLostAny) this.userSync?.eraseAfterPermissionLoss();
    if (hasGainedAny) void this.syncAll();
  }

  private eraseUserData(): void {
    const { queryClient } = this.dependencies;
    this.stopUserSync();
    this.store.setState(INITIAL_SYNC_STATUS);
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== CONFIG_QUERY_KEY[0],
    });
    queryClient.getMutationCache().clear();
    void this.cache.eraseAll();
    void eraseImageCache();
  }

  private stopUserSync(): void {
    this.userSync?.stopSync();
    this.userSync = null;
  }
}

function buildEventPin(event: TrafficEvent): EventPin {
  const { id, kind, category, title, status, lat, lng, locationLabel, updatedAt } = event;
  return { id, kind, category, title, status, lat, lng, locationLabel, updatedAt };
}
