import type { ZodType } from "zod";

import type { Adapters } from "../adapters/types";
import { draftSchema, type Draft } from "../schemas/draft";
import { outboxItemSchema, type OutboxItem } from "../schemas/outbox-item";
import { ignoreFailure } from "../utils/ignore-failure";
import { TaskQueue } from "../utils/scheduling";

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

interface StoredValues<T> {
  values: T[];
  /** Corrupt, or written by a newer version of the app. These stay in storage untouched. */
  unreadable: SubmissionIdentity[];
}

export function getAttachmentFileName(submissionId: string, suffix: string): string {
  return `attachment-${submissionId}_${suffix}`;
}

/**
 * A submission is one storage key, `draft:<id>:<userId>` and then `outbox:<id>:<userId>`, with files
 * named `attachment-<id>_<suffix>`. Ownership is in the names, so a value that cannot be parsed still
 * keeps its files. Operations run in call order, so a slow write can never undo a later removal.
 */
export class SubmissionStorage {
  private readonly operations = new TaskQueue();
  private readonly queuedIds = new Set<string>();
  private readonly removedIds = new Set<string>();

  constructor(private readonly adapters: Pick<Adapters, "storage" | "files">) {}

  /** Removes what the previous process left: the drafts of queued items, and orphan files. */
  removeLeftovers(): Promise<void> {
    return this.operations.enqueueTask(async () => {
      const keys = await this.listKeys();
      for (const key of keys) if (key.stage === "outbox") this.queuedIds.add(key.id);
      for (const key of keys) {
        if (key.stage === "draft" && this.queuedIds.has(key.id)) await this.removeKey("draft", key);
      }
      const storedIds = new Set(keys.map((key) => key.id));
      await this.removeFiles((submissionId) => !storedIds.has(submissionId));
    });
  }

  readDrafts(): Promise<StoredValues<Draft>> {
    return this.operations.enqueueTask(() => this.readValues("draft", draftSchema));
  }

  readOutboxItems(): Promise<StoredValues<OutboxItem>> {
    return this.operations.enqueueTask(() => this.readValues("outbox", outboxItemSchema));
  }

  /** Does nothing once the submission has been queued or removed. */
  writeDraft(draft: Draft): Promise<void> {
    return this.operations.enqueueTask(async () => {
      if (this.queuedIds.has(draft.id) || this.removedIds.has(draft.id)) return;
      await this.writeValue("draft", draft);
    });
  }

  /** Unlike `removeSubmission`, this lets the draft be written again. */
  removeDraft(draft: Draft): Promise<void> {
    return this.operations.enqueueTask(() => this.removeKey("draft", draft));
  }

  /**
   * Replaces the submission's draft, or resolves to false if its id was queued before. Rejects,
   * keeping the draft, if the item cannot be written.
   */
  addOutboxItem(item: OutboxItem): Promise<boolean> {
    return this.operations.enqueueTask(async () => {
      if (this.queuedIds.has(item.id)) return false;
      await this.writeValue("outbox", item);
      this.queuedIds.add(item.id);
      // The item is safe from here on. A draft that remains is ignored, and removed with the item.
      await ignoreFailure(this.removeKey("draft", item));
      return true;
    });
  }

  /** Does nothing once the submission has been removed. */
  updateOutboxItem(item: OutboxItem): Promise<void> {
    return this.operations.enqueueTask(async () => {
      if (!this.removedIds.has(item.id)) await this.writeValue("outbox", item);
    });
  }

  /** Removes the submission's keys, then its files. */
  removeSubmission(identity: SubmissionIdentity): Promise<void> {
    return this.operations.enqueueTask(async () => {
      await this.removeKey("draft", identity);
      await this.removeKey("outbox", identity);
      this.removedIds.add(identity.id);
      // A file that remains is an orphan, which the next start removes.
      await ignoreFailure(this.removeFiles((submissionId) => submissionId === identity.id));
    });
  }

  private async listKeys(): Promise<StoredKey[]> {
    return (await this.adapters.storage.getAllKeys()).flatMap(parseKey);
  }

  private async readValues<T>(stage: Stage, schema: ZodType<T>): Promise<StoredValues<T>> {
    const result: StoredValues<T> = { values: [], unreadable: [] };
    for (const key of await this.listKeys()) {
      if (key.stage !== stage || (stage === "draft" && this.queuedIds.has(key.id))) continue;
      try {
        const text = await this.adapters.storage.getItem(formatKey(stage, key));
        if (text !== null) result.values.push(schema.parse(JSON.parse(text)));
      } catch {
        result.unreadable.push({ id: key.id, userId: key.userId });
      }
    }
    return result;
  }

  private writeValue(stage: Stage, value: Draft | OutboxItem): Promise<void> {
    return this.adapters.storage.setItem(formatKey(stage, value), JSON.stringify(value));
  }

  private removeKey(stage: Stage, identity: SubmissionIdentity): Promise<void> {
    return this.adapters.storage.removeItem(formatKey(stage, identity));
  }

  private async removeFiles(isRemoved: (submissionId: string) => boolean): Promise<void> {
    const { files } = this.adapters;
    for (const name of await files.listNames()) {
      const submissionId = FILE_NAME_PATTERN.exec(name)?.[1];
      if (submissionId && isRemoved(submissionId)) await files.removeFile(name);
    }
  }
}

function formatKey(stage: Stage, { id, userId }: SubmissionIdentity): string {
  return `${stage}:${id}:${userId}`;
}

function parseKey(key: string): StoredKey[] {
  const [, stage, id, userId] = KEY_PATTERN.exec(key) ?? [];
  return stage && id && userId ? [{ stage: stage as Stage, id, userId }] : [];
}
