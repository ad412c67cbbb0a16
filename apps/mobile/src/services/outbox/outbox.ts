import type { Draft } from "../../schemas/draft";
import type { OutboxItem } from "../../schemas/outbox-item";
import { payloadSchema } from "../../schemas/submission";
import type { OutboxStore } from "../../stores/outbox-store";
import type { SubmissionStorage } from "../submission-storage";
import { createOutboxRepository } from "./outbox-repository";
import { createOutboxSender, type OutboxSender, type SenderDependencies } from "./outbox-sender";
import { getRequeueChanges } from "./retry-policy";

interface OutboxDependencies extends Omit<SenderDependencies, "repository"> {
  submissionStorage: SubmissionStorage;
}

export interface Outbox extends Pick<OutboxSender, "stop" | "subscribeToOutcomes"> {
  store: OutboxStore;
  start(): Promise<void>;
  /** Queues a valid draft, and resolves once it is stored. Rejects, keeping the draft, otherwise. */
  submitDraft(draft: Draft): Promise<void>;
  /** Sends the item as soon as possible. A failed item gets all its attempts again. */
  retryItem(itemId: string): void;
  /** Drops the file that could not be uploaded, then retries the item. */
  sendWithoutAttachment(itemId: string, attachmentId: string): void;
  deleteItem(itemId: string): Promise<void>;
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

export function createOutbox({ submissionStorage, ...dependencies }: OutboxDependencies): Outbox {
  const repository = createOutboxRepository(submissionStorage);
  const sender = createOutboxSender({ ...dependencies, repository });

  function retryItem(itemId: string): void {
    if (repository.getItem(itemId)?.state === "sending") return;
    sender.cancelSend(itemId);
    repository.updateItem(itemId, (item) => ({
      ...getRequeueChanges(item),
      attempts: item.state === "failed" ? 0 : item.attempts,
    }));
    sender.sendDueItems();
  }

  return {
    store: repository.store,
    stop: sender.stop,
    subscribeToOutcomes: sender.subscribeToOutcomes,
    retryItem,

    async start() {
      await repository.loadItems();
      sender.start();
    },

    async submitDraft(draft) {
      await repository.addItem(createItem(draft, dependencies.serverClock.getNowMs()));
      sender.sendDueItems();
    },

    sendWithoutAttachment(itemId, attachmentId) {
      if (repository.getItem(itemId)?.state === "sending") return;
      repository.updateItem(itemId, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachmentId),
      }));
      retryItem(itemId);
    },

    async deleteItem(itemId) {
      await repository.removeItem(itemId);
      sender.cancelSend(itemId);
      sender.sendDueItems();
    },
  };
}
