import type { ZodType } from "zod";

import type { FileStore, KeyValueStorage } from "../adapters/types";
import { type Draft, draftSchema } from "../schemas/draft";
import { type OutboxItem, outboxItemSchema } from "../schemas/outbox-item";

/*
 * A submission is one storage key, `draft:<id>:<userId>` and then `outbox:<id>:<userId>`, with files
 * named `attachment-<id>_<suffix>`. Ownership is in the names, so a value that cannot be parsed still
 * keeps its files.
 */
const KEY_PATTERN = /^(draft|outbox):([^:]+):(.+)$/;
const FILE_NAME_PATTERN = /^attachment-([^_]+)_/;

type Stage = "draft" | "outbox";

interface SubmissionIdentity {
  id: string;
  userId: string;
}

interface StoredKey extends SubmissionIdentity {
  stage: Stage;
}

export interface StoredValues<T> {
  values: T[];
  /** Corrupt, or written by a newer version of the app. These stay in storage untouched. */
  unreadable: SubmissionIdentity[];
}

export interface SubmissionStorage {
  readDrafts(): Promise<StoredValues<Draft>>;
  readOutboxItems(): Promise<StoredValues<OutboxItem>>;
  /** Does nothing once the submission has been queued or removed. */
  writeDraft(draft: Draft): Promise<void>;
  /** Unlike `removeSubmission`, this lets the draft be written again. */
  removeDraft(draft: Draft): Promise<void>;
  /**
   * Replaces the submission's draft, or resolves to false if its id was queued before. Rejects,
   * keeping the draft, if the item cannot be written.
   */
  addOutboxItem(item: OutboxItem): Promise<boolean>;
  /** Does nothing once the submission has been removed. */
  updateOutboxItem(item: OutboxItem): Promise<void>;
  /** Removes the submission's keys, then its files. */
  removeSubmission(identity: SubmissionIdentity): Promise<void>;
}

export function getAttachmentFileName(submissionId: string, suffix: string): string {
  return `attachment-${submissionId}_${suffix}`;
}

function formatKey(stage: Stage, { id, userId }: SubmissionIdentity): string {
  return `${stage}:${id}:${userId}`;
}

function parseKey(key: string): StoredKey[] {
  const [, stage, id, userId] = KEY_PATTERN.exec(key) ?? [];
  return stage && id && userId ? [{ stage: stage as Stage, id, userId }] : [];
}

export function createSubmissionStorage(
  storage: KeyValueStorage,
  files: FileStore,
): SubmissionStorage {
  const queuedIds = new Set<string>();
  const removedIds = new Set<string>();

  // Operations run in call order, so that a slow write can never undo a later removal.
  let lastOperation: Promise<unknown> | undefined;
  function runInOrder<T>(operation: () => Promise<T>): Promise<T> {
    lastOperation ??= removeLeftovers().catch(() => undefined);
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function listKeys(): Promise<StoredKey[]> {
    return (await storage.getAllKeys()).flatMap(parseKey);
  }

  async function removeFiles(isRemoved: (submissionId: string) => boolean): Promise<void> {
    for (const name of await files.listNames()) {
      const submissionId = FILE_NAME_PATTERN.exec(name)?.[1];
      if (submissionId && isRemoved(submissionId)) await files.removeFile(name);
    }
  }

  /** Completes whatever the previous process left half done: queued drafts and orphan files. */
  async function removeLeftovers(): Promise<void> {
    const keys = await listKeys();
    for (const key of keys) if (key.stage === "outbox") queuedIds.add(key.id);
    for (const key of keys) {
      if (key.stage === "draft" && queuedIds.has(key.id)) {
        await storage.removeItem(formatKey("draft", key));
      }
    }
    const storedIds = new Set(keys.map((key) => key.id));
    await removeFiles((submissionId) => !storedIds.has(submissionId));
  }

  async function readValues<T>(stage: Stage, schema: ZodType<T>): Promise<StoredValues<T>> {
    const result: StoredValues<T> = { values: [], unreadable: [] };
    for (const key of await listKeys()) {
      if (key.stage !== stage || (stage === "draft" && queuedIds.has(key.id))) continue;
      try {
        const text = await storage.getItem(formatKey(stage, key));
        if (text !== null) result.values.push(schema.parse(JSON.parse(text)));
      } catch {
        result.unreadable.push({ id: key.id, userId: key.userId });
      }
    }
    return result;
  }

  function writeValue(stage: Stage, value: Draft | OutboxItem): Promise<void> {
    return storage.setItem(formatKey(stage, value), JSON.stringify(value));
  }

  return {
    readDrafts: () => runInOrder(() => readValues("draft", draftSchema)),
    readOutboxItems: () => runInOrder(() => readValues("outbox", outboxItemSchema)),
    writeDraft: (draft) =>
      runInOrder(async () => {
        if (!queuedIds.has(draft.id) && !removedIds.has(draft.id)) await writeValue("draft", draft);
      }),
    removeDraft: (draft) => runInOrder(() => storage.removeItem(formatKey("draft", draft))),
    addOutboxItem: (item) =>
      runInOrder(async () => {
        if (queuedIds.has(item.id)) return false;
        await writeValue("outbox", item);
        queuedIds.add(item.id);
        // The item is safe from here on. A draft that remains is ignored, and removed with the item.
        await storage.removeItem(formatKey("draft", item)).catch(() => undefined);
        return true;
      }),
    updateOutboxItem: (item) =>
      runInOrder(async () => {
        if (!removedIds.has(item.id)) await writeValue("outbox", item);
      }),
    removeSubmission: (identity) =>
      runInOrder(async () => {
        await storage.removeItem(formatKey("draft", identity));
        await storage.removeItem(formatKey("outbox", identity));
        removedIds.add(identity.id);
        // A file that remains is an orphan, which the next start removes.
        await removeFiles((submissionId) => submissionId === identity.id).catch(() => undefined);
      }),
  };
}
