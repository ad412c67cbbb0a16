import type { Unsubscribe } from "../../adapters/types";
import type { Draft } from "../../schemas/draft";
import type { OutboxItem } from "../../schemas/outbox-item";
import { payloadSchema } from "../../schemas/submission";
import type { OutboxStore } from "../../stores/outbox-store";
import type { ServerClock } from "../server-clock";
import type { SubmissionStorage } from "../submission-storage";
import { OutboxRepository } from "./outbox-repository";
import { OutboxSender, type OutcomeListener, type SenderDependencies } from "./outbox-sender";
import { getRequeueChanges } from "./retry-policy";

const LOAD_RETRY_DELAY_MS = 10_000;

/** Holds each submission on the device until the server has acknowledged it. */
export class Outbox {
  readonly store: OutboxStore;

  private readonly repository: OutboxRepository;
  private readonly sender: OutboxSender;
  private readonly serverClock: ServerClock;
  private readonly outcomeListeners = new Set<OutcomeListener>();
  private loadRetryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: SubmissionStorage, dependencies: Omit<SenderDependencies, "repository">) {
    this.repository = new OutboxRepository(storage);
    this.store = this.repository.store;
    this.serverClock = dependencies.serverClock;
    this.sender = new OutboxSender({ ...dependencies, repository: this.repository }, (...outcome) =>
      this.outcomeListeners.forEach((listener) => listener(...outcome)),
    );
  }

  /** Never rejects: while storage cannot be read, it tries again in the background. */
  async startSending(): Promise<void> {
    this.sender.startSending();
    await this.loadStoredItems();
  }

  stopSending(): void {
    clearTimeout(this.loadRetryTimer);
    this.sender.stopSending();
  }

  /** Reports each item that the server has acknowledged or that has failed for good. */
  subscribeToOutcomes(listener: OutcomeListener): Unsubscribe {
    this.outcomeListeners.add(listener);
    return () => this.outcomeListeners.delete(listener);
  }

  /** Queues a valid draft, and resolves once it is stored. Rejects, keeping the draft, otherwise. */
  async submitDraft(draft: Draft): Promise<void> {
    await this.repository.addItem(createItem(draft, this.serverClock.getNowMs()));
    this.sender.sendDueItems();
  }

  /** Sends the item as soon as possible. A failed item gets all its attempts again. */
  retryItem(itemId: string): void {
    if (this.isSending(itemId)) return;
    this.sender.cancelSend(itemId);
    this.repository.updateItem(itemId, (item) => ({
      ...getRequeueChanges(item),
      attempts: item.state === "failed" ? 0 : item.attempts,
    }));
    this.sender.sendDueItems();
  }

  /** Drops the file that could not be uploaded, then retries the item. */
  sendWithoutAttachment(itemId: string, attachmentId: string): void {
    if (this.isSending(itemId)) return;
    this.repository.updateItem(itemId, ({ attachments }) => ({
      attachments: attachments.filter(({ id }) => id !== attachmentId),
    }));
    this.retryItem(itemId);
  }

  async deleteItem(itemId: string): Promise<void> {
    await this.repository.removeItem(itemId);
    this.sender.cancelSend(itemId);
    this.sender.sendDueItems();
  }

  private isSending(itemId: string): boolean {
    return this.repository.getItem(itemId)?.state === "sending";
  }

  private async loadStoredItems(): Promise<void> {
    try {
      await this.repository.loadItems();
    } catch {
      this.loadRetryTimer = setTimeout(() => void this.loadStoredItems(), LOAD_RETRY_DELAY_MS);
    }
    this.sender.sendDueItems();
  }
}

function createItem({ id, userId, target, values }: Draft, nowMs: number): OutboxItem {
  return {
    version: 1,
    id,
    userId,
    payload: payloadSchema.parse({ ...values, ...target }),
    attachments: values.attachments.map((attachment) => ({
      ...attachment,
      uploadState: "pending",
    })),
    createdAt: new Date(nowMs).toISOString(),
    state: "queued",
    attempts: 0,
    nextAttemptAtMs: null,
    lastError: null,
  };
}
