import type { LiveMessage } from "../../api/types";
import { Throttle } from "../../utils/scheduling";
import {
  ALARMS,
  ALERTS,
  defineComments,
  defineCrisisEntries,
  EVENTS,
  LOGBOOK,
} from "./collections";
import type { SyncedRow } from "./row-window";
import type { CollectionDefinition, SyncedCollection } from "./synced-collection";
import type { UserResources } from "./user-resources";

/** Keeps a flood under four list renders a second, while a lone change still shows at once. */
const BATCH_INTERVAL_MS = 300;

type RowsMessage = Extract<LiveMessage, { items: unknown }>;

/** Delivers the rows in live messages to their collections, in batches. */
export class LiveRows {
  private readonly pendingRows = new Map<SyncedCollection<SyncedRow>, SyncedRow[]>();
  private readonly throttle = new Throttle(() => this.deliverRows(), BATCH_INTERVAL_MS);

  constructor(
    private readonly resources: UserResources,
    private readonly canReadCrisis: (crisisId: string) => boolean,
  ) {}

  addMessage(message: RowsMessage): void {
    this.routeRows(message);
    this.throttle.requestRun();
  }

  discardRows(): void {
    this.throttle.cancelPendingRun();
    this.pendingRows.clear();
  }

  private routeRows(message: RowsMessage): void {
    switch (message.type) {
      case "alarm.updated":
        return this.queueRows(ALARMS, message.items);
      case "alert.updated":
        return this.queueRows(ALERTS, message.items);
      case "event.updated":
        return this.queueRows(EVENTS, message.items);
      case "logEntry.updated":
        return this.queueRows(LOGBOOK, message.items);
      case "comment.updated":
        return message.items.forEach((row) => this.queueRows(defineComments(row.eventId), [row]));
      case "crisisEntry.updated":
        return message.items
          .filter((row) => this.canReadCrisis(row.crisisId))
          .forEach((row) => this.queueRows(defineCrisisEntries(row.crisisId), [row]));
    }
  }

  private queueRows<T extends SyncedRow>(definition: CollectionDefinition<T>, rows: T[]): void {
    const collection = this.resources.findCollection<SyncedRow>(definition);
    if (!collection) return;
    this.pendingRows.set(collection, (this.pendingRows.get(collection) ?? []).concat(rows));
  }

  private deliverRows(): void {
    for (const [collection, rows] of this.pendingRows) void collection.receiveRows(rows);
    this.pendingRows.clear();
  }
}
