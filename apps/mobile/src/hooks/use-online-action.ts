import { useState } from "react";

import type { ConfirmationRequest } from "../adapters/types";
import { getErrorMessage } from "../constants/error-messages";
import { playHaptic } from "../utils/haptics";
import { useIsDeviceConnected } from "./use-connection";
import { useAdapters } from "./use-services";

interface OnlineAction {
  confirmation: ConfirmationRequest;
  /** Shown instead of the confirmation while there is no connection. */
  offlineMessage: string;
  /** The title above the reason when `perform` rejects. */
  failureTitle: string;
  perform: () => Promise<unknown>;
}

interface OnlineActionRunner {
  /** Resolves to true if the action succeeded. Never rejects: a failure is shown in a dialog. */
  runAction: (action: OnlineAction) => Promise<boolean>;
  isRunning: boolean;
}

/** Runs a write that needs a confirmation and a connection, and is never queued in the outbox. */
export function useOnlineAction(): OnlineActionRunner {
  const { dialogs } = useAdapters();
  const isDeviceConnected = useIsDeviceConnected();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: OnlineAction): Promise<boolean> {
    if (!isDeviceConnected) {
      await dialogs.showMessage("You are offline", action.offlineMessage);
      return false;
    }
    if (!(await dialogs.requestConfirmation(action.confirmation))) {
      return false;
    }

    setIsRunning(true);
    try {
      await action.perform();
      playHaptic("success");
      return true;
    } catch (error) {
      playHaptic("error");
      void dialogs.showMessage(action.failureTitle, getErrorMessage(error));
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
