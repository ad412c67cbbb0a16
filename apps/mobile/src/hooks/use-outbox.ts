import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { OutboxItem } from "../schemas/outbox-item";
import { selectUserItems } from "../stores/outbox-store";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Counts the unsent items of `userId`, which defaults to the signed-in user. */
export function useUnsentCount(userId?: string | null): number {
  const { outbox } = useServices();
  const { user } = useSession();
  return useStore(outbox.store, (state) => selectUserItems(state, userId ?? user?.id).length);
}

/** Returns the signed-in user's unsent items, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  const { outbox } = useServices();
  const { user } = useSession();
  return useStore(
    outbox.store,
    useShallow((state) => selectUserItems(state, user?.id)),
  );
}

/** Counts the signed-in user's stored items that this version of the app cannot parse. */
export function useUnreadableCount(): number {
  const { outbox } = useServices();
  const { user } = useSession();
  return useStore(
    outbox.store,
    (state) => state.unreadableItemOwnerIds.filter((ownerId) => ownerId === user?.id).length,
  );
}

/** Returns the fraction of `item`'s bytes that the server has received. */
export function useUploadProgress(item: OutboxItem): number {
  const { outbox } = useServices();
  return useStore(outbox.store, ({ uploadFractions }) => {
    let sentBytes = 0;
    let totalBytes = 0;
    for (const { id, uploadState, sizeBytes } of item.attachments) {
      sentBytes += sizeBytes * (uploadState === "uploaded" ? 1 : (uploadFractions[id] ?? 0));
      totalBytes += sizeBytes;
    }
    return totalBytes === 0 ? 0 : sentBytes / totalBytes;
  });
}
