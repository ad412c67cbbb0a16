import { createStore, type StoreApi } from "zustand/vanilla";

import type { OutboxItem } from "../schemas/outbox-item";

export interface OutboxState {
  /** The items of every user of this phone, oldest first. Read them with `selectUserItems`. */
  items: OutboxItem[];
  /** The owner of each stored item that this version of the app cannot parse. */
  unreadableItemOwnerIds: string[];
  /** The fraction sent of each file in flight, by attachment id. Apart, because it changes often. */
  uploadFractions: Record<string, number>;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>(() => ({
    items: [],
    unreadableItemOwnerIds: [],
    uploadFractions: {},
  }));
}

export function selectUserItems(state: OutboxState, userId: string | undefined): OutboxItem[] {
  return state.items.filter((item) => item.userId === userId);
}

/** Returns the unsent report that `item` comments on, which has to reach the server first. */
export function findUnsentParent(item: OutboxItem, items: OutboxItem[]): OutboxItem | undefined {
  const { payload } = item;
  return payload.type === "comment" ? items.find(({ id }) => id === payload.eventId) : undefined;
}
