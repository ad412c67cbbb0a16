import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { Adapters, Unsubscribe } from "../../adapters/types";
import type { Api } from "../../api/endpoints";
import { hasStatus, isServerError, isUnreachableError } from "../../api/errors";
import type { LiveMessage, Permission } from "../../api/types";
import type { Connectivity } from "../connectivity";
import type { ServerClock } from "../server-clock";
import { hasPermission, type Session } from "../session";
import { eraseImageCache, type CacheStorage } from "./cache-storage";
import { CRISES, defineCrisisEntries, EVENT_PINS } from "./collections";
import { LiveRows } from "./live-rows";
import type { SyncedRow } from "./row-window";
import { SyncScheduler } from "./sync-scheduler";
import { SyncStatusRecorder, type SyncStatus } from "./sync-status";
import type { CollectionDefinition } from "./synced-collection";
import { UserResources, type AnyResource } from "./user-resources";

const FEED_STATUS_PERMISSION: Permission = "alerts:read";

export interface SyncDependencies {
  adapters: Adapters;
  api: Api;
  connectivity: Connectivity;
  queryClient: QueryClient;
  serverClock: ServerClock;
  session: Session;
}

type RequestName = "user" | "feedStatus";

/** Keeps one signed-in user's data current, and within what that user may read. */
export class UserSync {
  readonly resources: UserResources;

  private readonly status: SyncStatusRecorder;
  private readonly scheduler: SyncScheduler;
  private readonly liveRows: LiveRows;
  private readonly unsubscribeFromQueries: Unsubscribe;
  /** Why each request that belongs to no resource failed the last time, if it did. */
  private readonly requestErrors = new Map<RequestName, unknown>();
  private resumeCount = 0;
  private openCrisis: { id: string; releaseEntries: Unsubscribe } | null = null;

  constructor(
    userId: string,
    private readonly cache: CacheStorage,
    statusStore: StoreApi<SyncStatus>,
    private readonly dependencies: SyncDependencies,
  ) {
    const { api, queryClient, serverClock } = dependencies;
    const lastSyncEntry = cache.getEntry(userId, "last-sync");
    this.status = new SyncStatusRecorder(statusStore, lastSyncEntry, serverClock);
    const onSyncError = (error: unknown): void => this.handleSyncError(error);
    const context = { api, queryClient, serverClock, onSyncError };
    this.resources = new UserResources(userId, cache, context, () => this.followOpenCrisis());
    this.liveRows = new LiveRows(this.resources, (crisisId) => this.canReadCrisis(crisisId));
    this.scheduler = new SyncScheduler(dependencies, this.status, {
      onSyncDue: () => void this.syncAll(),
      onMessage: (message) => this.handleLiveMessage(message),
      onResume: () => this.handleResume(),
      onBackground: () => this.resources.listResources().forEach((each) => each.flushCache()),
    });
    // A search or a page of history that fails to load must not pass for the end of its list.
    this.unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      const { error } = event.action;
      if (isServerError(error) || isUnreachableError(error)) this.status.recordFailure();
    });
    this.eraseForbiddenResources();
    this.scheduler.startScheduling();
  }

  stopSync(): void {
    this.status.stopRecording();
    this.unsubscribeFromQueries();
    this.scheduler.stopScheduling();
    this.liveRows.discardRows();
    for (const resource of this.resources.listResources()) resource.stopResource();
  }

  /** Fetches the changes to the profile and to everything in use. Never rejects. */
  async syncAll(): Promise<void> {
    const { resumeCount } = this;
    await Promise.all([
      this.reloadUser(),
      this.trackRequest("feedStatus", this.loadFeedStatus()),
      ...this.resources.listResourcesInUse().map((resource) => this.syncResource(resource)),
    ]);
    // Responses that waited while the app was suspended say nothing about the present.
    if (resumeCount !== this.resumeCount || this.hasSyncFailure()) return;
    this.status.recordSuccess();
    void this.dependencies.queryClient.refetchQueries({
      type: "active",
      predicate: (query) => query.state.status === "error",
    });
  }

  async syncResource(resource: AnyResource, options?: { isReload: boolean }): Promise<void> {
    if (this.isPermitted(resource.source.permission)) await resource.syncData(options);
  }

  /** Syncs a thread now, and keeps it in sync until the returned function is called. */
  followThread<T extends SyncedRow>(definition: CollectionDefinition<T>): Unsubscribe {
    const thread = this.resources.getCollection(definition);
    void this.syncResource(thread);
    return this.resources.retainThread(thread);
  }

  /** An entry can still arrive after its crisis has closed, on a slow socket or in a retry. */
  canReadCrisis(crisisId: string): boolean {
    return !this.isExternalUser() || crisisId === this.openCrisis?.id;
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

  private handleResume(): void {
    this.resumeCount += 1;
    this.status.recordResume();
    this.resources.traffic.updateStaleness();
  }

  private handleLiveMessage(message: LiveMessage): void {
    switch (message.type) {
      case "ready":
        break;
      case "heartbeat":
        this.status.recordHeartbeat();
        if (this.isPermitted(FEED_STATUS_PERMISSION)) {
          this.status.recordCentreContact(message.centreLastSeenAt);
        }
        break;
      case "crisis.changed":
        void this.syncResource(this.resources.crises);
        void this.reloadUser();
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
    const id = this.resources.crises.getData().rows.find(CRISES.isCurrent)?.id;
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

  private reloadUser(): Promise<void> {
    return this.trackRequest("user", this.dependencies.session.reloadUser());
  }

  private async loadFeedStatus(): Promise<void> {
    if (!this.isPermitted(FEED_STATUS_PERMISSION)) return;
    const { centreLastSeenAt } = await this.dependencies.api.getFeedStatus();
    this.status.recordCentreContact(centreLastSeenAt);
  }

  private async trackRequest(name: RequestName, request: Promise<void>): Promise<void> {
    try {
      await request;
      this.requestErrors.delete(name);
    } catch (error) {
      this.requestErrors.set(name, error);
      this.handleSyncError(error);
    }
  }

  private handleSyncError(error: unknown): void {
    if (isSyncFailure(error)) this.status.recordFailure();
    if (hasStatus(error, 403)) void this.reloadUser();
  }

  /** Reads the latest outcomes, because a live message can start a request during a longer sync. */
  private hasSyncFailure(): boolean {
    const resourceErrors = this.resources.listResourcesInUse().map((each) => each.getError());
    return [...this.requestErrors.values(), ...resourceErrors].some(isSyncFailure);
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
