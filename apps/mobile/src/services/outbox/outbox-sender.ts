import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Unsubscribe } from "../../adapters/types";
import type { OutboxItem } from "../../schemas/outbox-item";
import { selectUserItems } from "../../stores/outbox-store";
import { ignoreFailure } from "../../utils/ignore-failure";
import type { Connectivity } from "../connectivity";
import type { ServerClock } from "../server-clock";
import type { Session } from "../session";
import type { SyncService } from "../sync/sync-service";
import { deliverItem, getRemainingUploads, type DeliveryDependencies } from "./deliver-item";
import { getFailureChanges, getRequeueChanges } from "./retry-policy";
import { findNextItem } from "./send-queue";

const KEEP_AWAKE_TAG = "outbox-upload";

export type OutcomeListener = (item: OutboxItem, outcome: "sent" | "failed") => void;

export interface SenderDependencies extends DeliveryDependencies {
  session: Session;
  connectivity: Connectivity;
  serverClock: ServerClock;
  sync: SyncService;
}

interface ActiveSend {
  controller: AbortController;
  wasSuspended: boolean;
}

/** Decides when each of the signed-in user's items is sent, and records the outcome. */
export class OutboxSender {
  private readonly activeSends = new Map<string, ActiveSend>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;
  private isScreenKeptAwake = false;

  constructor(
    private readonly dependencies: SenderDependencies,
    private readonly onOutcome: OutcomeListener,
  ) {}

  startSending(): void {
    const { connectivity, session } = this.dependencies;
    this.isRunning = true;
    this.subscriptions = [
      connectivity.subscribeToResume(() => this.endEveryBackoff()),
      connectivity.store.subscribe(({ isDeviceConnected, isForeground }) => {
        // A request on a lost link can hang until its timeout, which would delay the resend.
        if (!isDeviceConnected) this.requeueActiveSends();
        if (!isForeground) this.activeSends.forEach((send) => (send.wasSuspended = true));
      }),
      session.store.subscribe((state, previous) => {
        if (state.user?.id === previous.user?.id) return;
        this.requeueActiveSends();
        this.endEveryBackoff();
      }),
    ];
  }

  stopSending(): void {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const itemId of [...this.activeSends.keys(), ...this.retryTimers.keys()]) {
      this.cancelSend(itemId);
    }
    this.updateKeepAwake();
  }

  sendDueItems(): void {
    while (this.canSend()) {
      const item = findNextItem(this.getUserItems());
      if (!item) break;
      void this.sendItem(item);
    }
    this.updateKeepAwake();
  }

  /** Aborts the item's request and clears its retry timer. */
  cancelSend(itemId: string): void {
    this.activeSends.get(itemId)?.controller.abort();
    this.activeSends.delete(itemId);
    clearTimeout(this.retryTimers.get(itemId));
    this.retryTimers.delete(itemId);
  }

  private getUserItems(): OutboxItem[] {
    const { repository, session } = this.dependencies;
    return selectUserItems(repository.store.getState(), session.store.getState().user?.id);
  }

  private canSend(): boolean {
    const { isDeviceConnected, isForeground } = this.dependencies.connectivity.store.getState();
    return this.isRunning && isDeviceConnected && isForeground;
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { repository, sync } = this.dependencies;
    const send: ActiveSend = { controller: new AbortController(), wasSuspended: false };
    const { signal } = send.controller;
    this.activeSends.set(item.id, send);
    repository.updateItem(item.id, () => ({ ...getRequeueChanges(item), state: "sending" }));

    try {
      const sent = await deliverItem(this.dependencies, item, signal);
      if (signal.aborted) return;
      // The record enters its list before the item leaves it, so the row never disappears.
      await sync.storeSentRecord(sent);
      if (signal.aborted) return;
      await repository.removeItem(item.id);
      this.onOutcome(item, "sent");
    } catch (error) {
      if (!signal.aborted) this.recordFailure(item.id, error, send.wasSuspended);
    }
    if (signal.aborted) return;
    this.activeSends.delete(item.id);
    this.sendDueItems();
  }

  private recordFailure(itemId: string, error: unknown, wasSuspended: boolean): void {
    const { repository, serverClock } = this.dependencies;
    const nowMs = serverClock.getNowMs();
    repository.updateItem(itemId, (item) =>
      getFailureChanges(item, error, { nowMs, wasSuspended }),
    );
    const item = repository.getItem(itemId);
    if (item?.state === "failed") this.onOutcome(item, "failed");
    if (!item?.nextAttemptAtMs) return;
    const timer = setTimeout(() => this.endBackoff([itemId]), item.nextAttemptAtMs - nowMs);
    this.retryTimers.set(itemId, timer);
  }

  private endBackoff(itemIds: string[]): void {
    for (const itemId of itemIds) {
      this.cancelSend(itemId);
      this.dependencies.repository.updateItem(itemId, () => ({ nextAttemptAtMs: null }));
    }
    this.sendDueItems();
  }

  private endEveryBackoff(): void {
    this.endBackoff([...this.retryTimers.keys()]);
  }

  private requeueActiveSends(): void {
    for (const itemId of [...this.activeSends.keys()]) {
      this.cancelSend(itemId);
      this.dependencies.repository.updateItem(itemId, getRequeueChanges);
    }
    this.updateKeepAwake();
  }

  /** An upload stops when the phone locks. */
  private updateKeepAwake(): void {
    const isUploading = this.getUserItems().some(
      (item) => this.activeSends.has(item.id) && getRemainingUploads(item).length > 0,
    );
    if (isUploading === this.isScreenKeptAwake) return;
    this.isScreenKeptAwake = isUploading;
    const setKeepAwake = isUploading ? activateKeepAwakeAsync : deactivateKeepAwake;
    // The system refuses while the app has no visible window, and then there is nothing to keep on.
    void ignoreFailure(setKeepAwake(KEEP_AWAKE_TAG));
  }
}
