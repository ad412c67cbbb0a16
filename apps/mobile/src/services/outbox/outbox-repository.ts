import type { OutboxItem } from "../../schemas/outbox-item";
import { createOutboxStore } from "../../stores/outbox-store";
import { ignoreFailure } from "../../utils/ignore-failure";
import type { SubmissionStorage } from "../submission-storage";

/** Keeps the outbox store and its stored copy in step. */
export class OutboxRepository {
  readonly store = createOutboxStore();

  constructor(private readonly storage: SubmissionStorage) {}

  /** Adds the stored items to any that were submitted after an earlier call had failed. */
  async loadItems(): Promise<void> {
    const { values, unreadable } = await this.storage.readOutboxItems();
    const loadedItems = values.filter(({ id }) => !this.getItem(id)).map(resetTransientState);
    this.store.setState(({ items }) => ({
      items: [...loadedItems, ...items].sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
      unreadableItemOwnerIds: unreadable.map(({ userId }) => userId),
    }));
  }

  getItem(itemId: string): OutboxItem | undefined {
    return this.store.getState().items.find((item) => item.id === itemId);
  }

  /** Resolves once the item is stored. Adding an id that is already in the outbox does nothing. */
  async addItem(item: OutboxItem): Promise<void> {
    const isAdded = await this.storage.addOutboxItem(item);
    if (isAdded) this.store.setState(({ items }) => ({ items: [...items, item] }));
  }

  updateItem(itemId: string, getChanges: (item: OutboxItem) => Partial<OutboxItem>): void {
    const current = this.getItem(itemId);
    if (!current) return;
    const updated = { ...current, ...getChanges(current) };
    // If this write fails, a restart repeats requests that the server treats as idempotent.
    void ignoreFailure(this.storage.updateOutboxItem(updated));
    this.store.setState(({ items }) => ({
      items: items.map((item) => (item === current ? updated : item)),
    }));
  }

  /** Rejects, keeping the item, if it cannot be removed from storage. */
  async removeItem(itemId: string): Promise<void> {
    const item = this.getItem(itemId);
    if (!item) return;
    await this.storage.removeSubmission(item);
    this.store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  }

  /** `fraction` is null when the upload has ended. */
  setUploadFraction(attachmentId: string, fraction: number | null): void {
    const uploadFractions = { ...this.store.getState().uploadFractions };
    if (fraction === null) delete uploadFractions[attachmentId];
    else uploadFractions[attachmentId] = fraction;
    this.store.setState({ uploadFractions });
  }
}

/** A request or retry timer does not outlive its process. */
function resetTransientState(item: OutboxItem): OutboxItem {
  return item.state === "failed" ? item : { ...item, state: "queued", nextAttemptAtMs: null };
}
