import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Unsubscribe } from "../../adapters/types";
import type { OutboxItem } from "../../schemas/outbox-item";
import { selectUserItems } from "../../stores/outbox-store";
import type { Connectivity } from "../connectivity";
import type { ServerClock } from "../server-clock";
import type { Session } from "../session";
import type { SyncService } from "../sync/sync-service";
import { deliverItem, type DeliveryDependencies, getRemainingUploads } from "./deliver-item";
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

/** Decides when each of the signed-in user's items is sent, and records the outcome. */
export interface OutboxSender {
  start(): void;
  stop(): void;
  sendDueItems(): void;
  /** Aborts the item's request and clears its retry timer. */
  cancelSend(itemId: string): void;
  /** Reports each item that the server has acknowledged or that has failed for good. */
  subscribeToOutcomes(listener: OutcomeListener): Unsubscribe;
}

interface ActiveSend {
  controller: AbortController;
  wasSuspended: boolean;
}

export function createOutboxSender(dependencies: SenderDependencies): OutboxSender {
  const { repository, session, connectivity, serverClock, sync } = dependencies;
  const activeSends = new Map<string, ActiveSend>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const outcomeListeners = new Set<OutcomeListener>();
  let subscriptions: Unsubscribe[] = [];
  let isRunning = false;
  let isScreenKeptAwake = false;

  function getUserItems(): OutboxItem[] {
    return selectUserItems(repository.store.getState(), session.store.getState().user?.id);
  }

  function canSend(): boolean {
    const { isDeviceConnected, isForeground } = connectivity.store.getState();
    return isRunning && isDeviceConnected && isForeground;
  }

  function sendDueItems(): void {
    while (canSend()) {
      const item = findNextItem(getUserItems());
      if (!item) break;
      void sendItem(item);
    }
    updateKeepAwake();
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const send: ActiveSend = { controller: new AbortController(), wasSuspended: false };
    const { signal } = send.controller;
    activeSends.set(item.id, send);
    repository.updateItem(item.id, () => ({ ...getRequeueChanges(item), state: "sending" }));

    try {
      const sent = await deliverItem(dependencies, item, signal);
      if (signal.aborted) return;
      // The record enters its list before the item leaves it, so the row never disappears.
      await sync.storeSentRecord(sent);
      if (signal.aborted) return;
      await repository.removeItem(item.id);
      outcomeListeners.forEach((listener) => listener(item, "sent"));
    } catch (error) {
      if (!signal.aborted) recordFailure(item.id, error, send.wasSuspended);
    }
    if (signal.aborted) return;
    activeSends.delete(item.id);
    sendDueItems();
  }

  function recordFailure(itemId: string, error: unknown, wasSuspended: boolean): void {
    const nowMs = serverClock.getNowMs();
    repository.updateItem(itemId, (item) =>
      getFailureChanges(item, error, { nowMs, wasSuspended }),
    );
    const item = repository.getItem(itemId);
    if (item?.state === "failed") outcomeListeners.forEach((listener) => listener(item, "failed"));
    if (!item?.nextAttemptAtMs) return;
    const timer = setTimeout(() => endBackoff([itemId]), item.nextAttemptAtMs - nowMs);
    retryTimers.set(itemId, timer);
  }

  function cancelSend(itemId: string): void {
    activeSends.get(itemId)?.controller.abort();
    activeSends.delete(itemId);
    clearTimeout(retryTimers.get(itemId));
    retryTimers.delete(itemId);
  }

  function endBackoff(itemIds: string[]): void {
    for (const itemId of itemIds) {
      cancelSend(itemId);
      repository.updateItem(itemId, () => ({ nextAttemptAtMs: null }));
    }
    sendDueItems();
  }

  function endEveryBackoff(): void {
    endBackoff([...retryTimers.keys()]);
  }

  function requeueActiveSends(): void {
    for (const itemId of [...activeSends.keys()]) {
      cancelSend(itemId);
      repository.updateItem(itemId, getRequeueChanges);
    }
    updateKeepAwake();
  }

  /** An upload stops when the phone locks. */
  function updateKeepAwake(): void {
    const isUploading = getUserItems().some(
      (item) => activeSends.has(item.id) && getRemainingUploads(item).length > 0,
    );
    if (isUploading === isScreenKeptAwake) return;
    isScreenKeptAwake = isUploading;
    const setKeepAwake = isUploading ? activateKeepAwakeAsync : deactivateKeepAwake;
    // The system refuses while the app has no visible window, and then there is nothing to keep on.
    setKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }

  return {
    sendDueItems,
    cancelSend,

    subscribeToOutcomes(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },

    start() {
      isRunning = true;
      subscriptions = [
        connectivity.subscribeToResume(endEveryBackoff),
        connectivity.store.subscribe(({ isDeviceConnected, isForeground }) => {
          // A request on a lost link can hang until its timeout, which would delay the resend.
          if (!isDeviceConnected) requeueActiveSends();
          if (!isForeground) activeSends.forEach((send) => (send.wasSuspended = true));
        }),
        session.store.subscribe((state, previous) => {
          if (state.user?.id === previous.user?.id) return;
          requeueActiveSends();
          endEveryBackoff();
        }),
      ];
      sendDueItems();
    },

    stop() {
      isRunning = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const itemId of [...activeSends.keys(), ...retryTimers.keys()]) cancelSend(itemId);
      updateKeepAwake();
    },
  };
}
