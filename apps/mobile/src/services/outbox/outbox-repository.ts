import type { OutboxItem } from "../../schemas/outbox-item";
import { createOutboxStore, type OutboxStore } from "../../stores/outbox-store";
import type { SubmissionStorage } from "../submission-storage";

/** Keeps the outbox store and its stored copy in step. */
export interface OutboxRepository {
  store: OutboxStore;
  loadItems(): Promise<void>;
  getItem(itemId: string): OutboxItem | undefined;
  /** Resolves once the item is stored. Adding an id that is already in the outbox does nothing. */
  addItem(item: OutboxItem): Promise<void>;
  updateItem(itemId: string, getChanges: (item: OutboxItem) => Partial<OutboxItem>): void;
  /** Rejects, keeping the item, if it cannot be removed from storage. */
  removeItem(itemId: string): Promise<void>;
  /** Null when the upload has ended. */
  setUploadFraction(attachmentId: string, fraction: number | null): void;
}

/** A request or retry timer does not outlive its process. */
function resetTransientState(item: OutboxItem): OutboxItem {
  return item.state === "failed" ? item : { ...item, state: "queued", nextAttemptAtMs: null };
}

export function createOutboxRepository(storage: SubmissionStorage): OutboxRepository {
  const store = createOutboxStore();

  function getItem(itemId: string): OutboxItem | undefined {
    return store.getState().items.find((item) => item.id === itemId);
  }

  return {
    store,
    getItem,

    async loadItems() {
      const { values, unreadable } = await storage.readOutboxItems();
      store.setState({
        items: values
          .map(resetTransientState)
          .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
        unreadableItemOwnerIds: unreadable.map(({ userId }) => userId),
      });
    },

    async addItem(item) {
      const isAdded = await storage.addOutboxItem(item);
      if (isAdded) store.setState(({ items }) => ({ items: [...items, item] }));
    },

    updateItem(itemId, getChanges) {
      const current = getItem(itemId);
      if (!current) return;
      const updated = { ...current, ...getChanges(current) };
      // If this write fails, a restart repeats requests that the server treats as idempotent.
      storage.updateOutboxItem(updated).catch(() => undefined);
      store.setState(({ items }) => ({
        items: items.map((item) => (item === current ? updated : item)),
      }));
    },

    async removeItem(itemId) {
      const item = getItem(itemId);
      if (!item) return;
      await storage.removeSubmission(item);
      store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
    },

    setUploadFraction(attachmentId, fraction) {
      const uploadFractions = { ...store.getState().uploadFractions };
      if (fraction === null) delete uploadFractions[attachmentId];
      else uploadFractions[attachmentId] = fraction;
      store.setState({ uploadFractions });
    },
  };
}
