import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { Adapters, Unsubscribe } from "../../adapters/types";
import type { Api } from "../../api/endpoints";
import { hasStatus, isServerError } from "../../api/errors";
import type { LiveMessage, Permission } from "../../api/types";
import type { Connectivity } from "../connectivity";
import { LiveSocket } from "../live-socket";
import type { ServerClock } from "../server-clock";
import { hasPermission, type Session } from "../session";
import { ignoreFailure } from "../stored-value";
import { eraseImageCache, type CacheStorage } from "./cache-storage";
import { defineCrisisEntries, EVENT_PINS } from "./collections";
import { LiveRows } from "./live-rows";
import type { SyncedRow } from "./row-window";
import { SyncStatusRecorder, type SyncStatus } from "./sync-status";
import type { CollectionDefinition } from "./synced-collection";
import { UserResources, type AnyResource } from "./user-resources";

const POLL_INTERVAL_MS = 30_000;
const FEED_STATUS_PERMISSION: Permission = "alerts:read";

export interface SyncDependencies {
  adapters: Adapters;
  api: Api;
  connectivity: Connectivity;
  queryClient: QueryClient;
  serverClock: ServerClock;
  session: Session;
}

/** Keeps one signed-in user's data current: live while the socket is up, and by polling otherwise. */
export class UserSync {
  readonly resources: UserResources;

  private readonly status: SyncStatusRecorder;
  private readonly socket: LiveSocket;
  private readonly liveRows: LiveRows;
  private readonly subscriptions: Unsubscribe[];
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private openCrisis: { id: string; releaseEntries: Unsubscribe } | null = null;

  constructor(
    userId: string,
    private readonly cache: CacheStorage,
    private readonly statusStore: StoreApi<SyncStatus>,
    private readonly dependencies: SyncDependencies,
  ) {
    const { adapters, api, connectivity, queryClient, serverClock, session } = dependencies;
    const lastSyncEntry = cache.getEntry(userId, "last-sync");
    this.status = new SyncStatusRecorder(statusStore, lastSyncEntry, serverClock);
    const onSyncError = (error: unknown): void => this.handleSyncError(error);
    const context = { api, queryClient, serverClock, onSyncError };
    this.resources = new UserResources(userId, cache, context, () => this.followOpenCrisis());
    this.liveRows = new LiveRows(this.resources);
    this.socket = new LiveSocket(adapters, session, {
      onStateChange: (liveState) => this.status.recordLiveState(liveState),
      onMessage: (message) => this.handleLiveMessage(message),
    });
    const unsubscribeFromConnectivity = connectivity.store.subscribe((state, previous) => {
      const hasLinkChanged = state.isDeviceConnected !== previous.isDeviceConnected;
      if (hasLinkChanged || state.isForeground !== previous.isForeground) this.followConnectivity();
    });
    // History that fails to load must not pass for the end of its list.
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      if (isServerError(event.action.error)) this.status.recordFailure();
    });
    this.subscriptions = [unsubscribeFromConnectivity, unsubscribeFromQueries];
    this.eraseForbiddenResources();
    this.followConnectivity();
  }

  stopSync(): void {
    this.status.stopRecording();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.socket.closeConnection();
    this.liveRows.discardRows();
    clearInterval(this.pollTimer);
    for (const resource of this.resources.listResources()) resource.stopResource();
  }

  /** Fetches the changes to the profile and to everything in use. Never rejects. */
  async syncAll(): Promise<void> {
    const { queryClient, session } = this.dependencies;
    const errors = await Promise.all([
      this.reportErrorOf(session.reloadUser()),
      this.reportErrorOf(this.loadFeedStatus()),
      ...this.resources.listResourcesInUse().map((resource) => this.syncResource(resource)),
    ]);
    if (errors.some(isSyncFailure)) return;
    this.status.recordSuccess();
    void queryClient.refetchQueries({
      type: "active",
      predicate: (query) => query.state.status === "error",
    });
  }

  /** Resolves to the error, or to null. */
  async syncResource(resource: AnyResource, options?: { isReload: boolean }): Promise<unknown> {
    return this.isPermitted(resource.source.permission) ? resource.syncData(options) : null;
  }

  /** Syncs a thread now, and keeps it in sync until the returned function is called. */
  followThread<T extends SyncedRow>(definition: CollectionDefinition<T>): Unsubscribe {
    const thread = this.resources.getCollection(definition);
    void this.syncResource(thread);
    return this.resources.retainThread(thread);
  }

  eraseAfterPermissionLoss(): void {
    if (this.isExternalUser()) {
      this.eraseCrisisAccess();
      void this.syncResource(this.resources.crises);
      return;
    }
    this.eraseForbiddenResources();
    this.eraseThreadsAndImages();
  }

  private followConnectivity(): void {
    const { isDeviceConnected, isForeground } = this.dependencies.connectivity.store.getState();
    clearInterval(this.pollTimer);
    if (isDeviceConnected && isForeground) this.socket.openConnection();
    else this.socket.closeConnection();

    if (!isForeground) {
      for (const resource of this.resources.listResources()) resource.flushCache();
      return;
    }
    this.status.recordResume();
    this.resources.traffic.updateStaleness();
    this.pollTimer = setInterval(() => this.pollUnlessLive(), POLL_INTERVAL_MS);
    void this.syncAll();
  }

  private pollUnlessLive(): void {
    const { phase, liveState } = this.statusStore.getState();
    const { isServerReachable } = this.dependencies.connectivity.store.getState();
    if (liveState !== "connected" || phase !== "current" || !isServerReachable) void this.syncAll();
  }

  private handleLiveMessage(message: LiveMessage): void {
    switch (message.type) {
      case "ready":
        void this.syncAll();
        break;
      case "heartbeat":
        this.status.recordHeartbeat();
        if (this.isPermitted(FEED_STATUS_PERMISSION)) {
          this.status.recordCentreContact(message.centreLastSeenAt);
        }
        break;
      case "crisis.changed":
        void this.syncResource(this.resources.crises);
        void this.reportErrorOf(this.dependencies.session.reloadUser());
        break;
      case "traffic.changed":
        void this.syncResource(this.resources.traffic);
        break;
      case "pin.changed":
        void this.syncResource(this.resources.getCollection(EVENT_PINS));
        break;
      default:
        this.liveRows.addMessage(message);
    }
  }

  /** The open crisis's logbook is always synced, so that it can be read offline. */
  private followOpenCrisis(): void {
    const id = this.resources.crises.getData().rows.find(({ status }) => status === "open")?.id;
    if (id === this.openCrisis?.id) return;
    const hasAccessEnded = this.isExternalUser() && this.openCrisis !== null;
    this.openCrisis?.releaseEntries();
    // This does not wait for `/me`, which shows no change if another crisis has opened since.
    if (hasAccessEnded) this.eraseCrisisAccess();
    this.openCrisis = id
      ? { id, releaseEntries: this.followThread(defineCrisisEntries(id)) }
      : null;
    if (hasAccessEnded && id) void this.syncAll();
  }

  private eraseCrisisAccess(): void {
    this.liveRows.discardRows();
    for (const resource of this.resources.listResources()) {
      if (resource !== this.resources.crises) resource.eraseData();
    }
    this.eraseThreadsAndImages();
  }

  private eraseForbiddenResources(): void {
    for (const resource of this.resources.listResources()) {
      if (!this.isPermitted(resource.source.permission)) resource.eraseData();
    }
  }

  private eraseThreadsAndImages(): void {
    void this.cache.eraseThreads();
    void eraseImageCache();
  }

  private async loadFeedStatus(): Promise<void> {
    if (!this.isPermitted(FEED_STATUS_PERMISSION)) return;
    const { centreLastSeenAt } = await this.dependencies.api.getFeedStatus();
    this.status.recordCentreContact(centreLastSeenAt);
  }

  private async reportErrorOf(work: Promise<void>): Promise<unknown> {
    try {
      await work;
      return null;
    } catch (error) {
      this.handleSyncError(error);
      return error;
    }
  }

  private handleSyncError(error: unknown): void {
    if (isSyncFailure(error)) this.status.recordFailure();
    if (hasStatus(error, 403)) void ignoreFailure(this.dependencies.session.reloadUser());
  }

  private isExternalUser(): boolean {
    return this.dependencies.session.store.getState().user?.profile === "external";
  }

  private isPermitted(permission: Permission): boolean {
    return hasPermission(this.dependencies.session.store.getState().user, permission);
  }
}

/** A 403 or 404 is a current answer, so it does not make the rest of the data out of date. */
function isSyncFailure(error: unknown): boolean {
  return error !== null && !hasStatus(error, 403) && !hasStatus(error, 404);
}
