import type { Unsubscribe } from "../../adapters/types";
import type { Crisis } from "../../api/types";
import type { CacheStorage } from "./cache-storage";
import { ALARMS, ALERTS, CRISES, EVENT_PINS, EVENTS, isThread, LOGBOOK } from "./collections";
import type { SyncedRow } from "./row-window";
import { SyncedCollection, type CollectionDefinition } from "./synced-collection";
import type { ResourceContext, ResourceIdentity, SyncedResource } from "./synced-resource";
import { SyncedTraffic } from "./synced-traffic";

/** What can be done with a resource without knowing the type of its data. */
export type AnyResource = { source: ResourceIdentity } & Pick<
  SyncedResource<unknown>,
  "syncData" | "getError" | "eraseData" | "flushCache" | "stopResource"
>;

/** Everything that one user has on the device. */
export class UserResources {
  readonly crises: SyncedCollection<Crisis>;
  readonly traffic: SyncedTraffic;

  private readonly resourcesByName = new Map<string, AnyResource>();
  private readonly threadUseCounts = new Map<AnyResource, number>();

  constructor(
    private readonly userId: string,
    private readonly cache: CacheStorage,
    private readonly context: ResourceContext,
    onCrisesChange: () => void,
  ) {
    // Caches are read in this order: first what decides the tabs, then what the map draws.
    this.crises = this.addCollection(CRISES, { ...context, onStateChange: onCrisesChange });
    this.getCollection(EVENT_PINS);
    this.traffic = new SyncedTraffic(cache.getTrafficEntry(), context);
    this.resourcesByName.set(getResourceName(this.traffic.source), this.traffic);
    this.getCollection(ALERTS);
    this.getCollection(EVENTS);
    this.getCollection(ALARMS);
    this.getCollection(LOGBOOK);
  }

  getCollection<T extends SyncedRow>(definition: CollectionDefinition<T>): SyncedCollection<T> {
    return this.findCollection(definition) ?? this.addCollection(definition, this.context);
  }

  /** Undefined for a thread that has not been opened since the app started. */
  findCollection<T extends SyncedRow>(
    definition: CollectionDefinition<T>,
  ): SyncedCollection<T> | undefined {
    return this.resourcesByName.get(getResourceName(definition)) as SyncedCollection<T> | undefined;
  }

  /** Counts `thread` among `listResourcesInUse` until the returned function is called. */
  retainThread(thread: AnyResource): Unsubscribe {
    const addUses = (count: number): void => {
      this.threadUseCounts.set(thread, (this.threadUseCounts.get(thread) ?? 0) + count);
    };
    addUses(1);
    return () => addUses(-1);
  }

  listResources(): AnyResource[] {
    return [...this.resourcesByName.values()];
  }

  listResourcesInUse(): AnyResource[] {
    return this.listResources().filter(
      (resource) => !isThread(resource.source) || this.threadUseCounts.get(resource),
    );
  }

  private addCollection<T extends SyncedRow>(
    definition: CollectionDefinition<T>,
    context: ResourceContext,
  ): SyncedCollection<T> {
    const name = getResourceName(definition);
    const cacheEntry = isThread(definition)
      ? this.cache.getThreadEntry(this.userId, name)
      : this.cache.getEntry(this.userId, name);
    const collection = new SyncedCollection(definition, cacheEntry, context);
    this.resourcesByName.set(name, collection);
    return collection;
  }
}

function getResourceName({ key }: ResourceIdentity): string {
  return key.join("/");
}
