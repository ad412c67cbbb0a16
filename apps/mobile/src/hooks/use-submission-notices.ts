import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "../components/shared/toast";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import { selectUserItems } from "../stores/outbox-store";
import { playHaptic } from "../utils/haptics";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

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

  useEffect(
    () =>
      outbox.subscribeToOutcomes((item, outcome) => {
        const { noun } = SUBMISSION_LABELS[item.payload.type];
        if (outcome === "failed") {
          playHaptic("error");
          showToast({ message: `Your ${noun} was not sent. It is in the outbox.`, tone: "error" });
        } else if (selectUserItems(outbox.store.getState(), userId).length === 0) {
          // Only the last item confirms, so that a success never hides a failure.
          showToast({ message: `Your ${noun} reached the control room.`, tone: "success" });
        }
      }),
    [outbox, userId],
  );
}
