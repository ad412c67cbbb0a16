import { showToast } from "../components/shared/toast";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import type { OutboxAttachment, OutboxItem } from "../schemas/outbox-item";
import { findUnsentParent } from "../stores/outbox-store";
import { useIsDeviceConnected } from "./use-connection";
import { useDiscardConfirmation } from "./use-discard-confirmation";
import { useServices } from "./use-services";

interface OutboxActions {
  retryItems: (items: OutboxItem[]) => void;
  sendWithoutAttachment: (item: OutboxItem, attachment: OutboxAttachment) => Promise<void>;
  deleteItem: (item: OutboxItem) => Promise<void>;
}

export function useOutboxActions(): OutboxActions {
  const { outbox, adapters } = useServices();
  const isDeviceConnected = useIsDeviceConnected();
  const confirmDeletion = useDiscardConfirmation();

  return {
    retryItems(items) {
      for (const item of items) outbox.retryItem(item.id);
      if (!isDeviceConnected) {
        showToast({ message: "No connection. Sending starts when you are back online." });
      }
    },

    async sendWithoutAttachment(item, { id, kind }) {
      const { noun } = SUBMISSION_LABELS[item.payload.type];
      const isConfirmed = await adapters.dialogs.requestConfirmation({
        title: `Send without this ${kind}?`,
        message: `The ${kind} will be deleted, and the rest of your ${noun} will be sent.`,
        confirmLabel: "Send without it",
        cancelLabel: "Cancel",
      });
      if (isConfirmed) outbox.sendWithoutAttachment(item.id, id);
    },

    deleteItem(item) {
      const { items } = outbox.store.getState();
      const hasComments = items.some((other) => findUnsentParent(other, [item]));
      return confirmDeletion({
        noun: SUBMISSION_LABELS[item.payload.type].noun,
        warning: hasComments ? "Your comments on it cannot be sent without it." : undefined,
        deleteSubmission: () => outbox.deleteItem(item.id),
      });
    },
  };
}
