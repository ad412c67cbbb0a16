import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "../components/shared/toast";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import { selectUserItems } from "../stores/outbox-store";
import { formatCount } from "../utils/format-count";
import { playHaptic } from "../utils/haptics";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** A success never hides a failure: it mentions the items that are still in the outbox. */
function confirmArrival(subject: string, failedCount: number): void {
  const message = `${subject} reached the control room.`;
  if (failedCount === 0) return showToast({ message, tone: "success" });
  showToast({
    message: `${message} The outbox still has ${formatCount(failedCount, "failed item")}.`,
  });
}

/**
 * Tells the user, on any screen, when a submission arrives or fails, and reopens a form that the
 * system killed while the camera was open. Mount it once.
 */
export function useSubmissionNotices(): void {
  const navigation = useNavigation();
  const { outbox, drafts } = useServices();
  const userId = useSession().user?.id;

  useEffect(() => {
    if (!userId) return;
    drafts.recoverInterruptedDraft(userId).then(
      (target) => target && navigation.navigate("Compose", { target }),
      // The draft is still listed in the outbox.
      () => undefined,
    );
  }, [drafts, userId, navigation]);

  useEffect(() => {
    let sentCount = 0;
    return outbox.subscribeToOutcomes((item, outcome) => {
      const { noun } = SUBMISSION_LABELS[item.payload.type];
      const remainingItems = selectUserItems(outbox.store.getState(), userId);
      const isBatchFinished = remainingItems.every(({ state }) => state === "failed");

      if (outcome === "failed") {
        playHaptic("error");
        if (navigation.getState()?.routes.at(-1)?.name !== "Outbox") {
          showToast({ message: `Your ${noun} was not sent. It is in the outbox.`, tone: "error" });
        }
      } else {
        sentCount += 1;
        const subject = sentCount > 1 ? `${sentCount} items` : `Your ${noun}`;
        if (isBatchFinished) confirmArrival(subject, remainingItems.length);
      }
      if (isBatchFinished) sentCount = 0;
    });
  }, [outbox, userId, navigation]);
}
