import { showToast } from "../components/shared/toast";
import { useAdapters } from "./use-services";

interface DeletionRequest {
  noun: string;
  /** A further consequence, as a sentence. */
  warning?: string;
  deleteSubmission: () => Promise<void>;
}

/** Returns a function that deletes a draft or an outbox item once the user has confirmed. */
export function useDiscardConfirmation(): (request: DeletionRequest) => Promise<void> {
  const { dialogs } = useAdapters();

  return async ({ noun, warning, deleteSubmission }) => {
    const message = "It has not reached the control room, and it cannot be recovered.";
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete this ${noun}?`,
      message: warning ? `${message} ${warning}` : message,
      confirmLabel: "Delete",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSubmission().catch(() =>
      showToast({ message: `This ${noun} could not be deleted. Try again.`, tone: "error" }),
    );
  };
}
