import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { Coordinate } from "../adapters/types";
import { showToast } from "../components/shared/toast";
import { APP_NAME } from "../constants/brand";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import { createComposeSchema } from "../schemas/compose-form";
import type { Draft, DraftValues } from "../schemas/draft";
import { playHaptic } from "../utils/haptics";
import { useConfig } from "./use-config";
import { useConnectionStatus } from "./use-connection";
import { useDraftAutosave, type DraftAutosave } from "./use-draft-autosave";
import { useServices } from "./use-services";

/** Each action resolves to whether it succeeded. A failure sets the form's root error. */
interface ComposeForm extends Pick<DraftAutosave, "runPicker"> {
  form: UseFormReturn<DraftValues>;
  sendValues: (values: DraftValues) => Promise<boolean>;
  keepDraft: () => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
}

function getInitialValues({ values }: Draft, pin: Coordinate | undefined): DraftValues {
  // The phone may have moved since the draft was stored, so its position becomes a pin.
  const point = pin ?? values.position;
  return { ...values, position: point && { lat: point.lat, lng: point.lng, accuracyMetres: null } };
}

function getQueuedMessage(noun: string, isOffline: boolean, hasMedia: boolean): string {
  if (isOffline) return `Saved. Your ${noun} will be sent when you are back online.`;
  return hasMedia ? `Sending. Keep ${APP_NAME} open until this is sent.` : `Sending your ${noun}.`;
}

/** The shared form's state, stored in `draft` as it changes. `pin` is a point chosen on the map. */
export function useComposeForm(draft: Draft, pin: Coordinate | undefined): ComposeForm {
  const { outbox, drafts } = useServices();
  const { limits } = useConfig();
  const isOffline = useConnectionStatus() === "offline";
  const { noun } = SUBMISSION_LABELS[draft.target.type];
  const form = useForm<DraftValues>({
    resolver: zodResolver(createComposeSchema(draft.target.type, limits)),
    defaultValues: getInitialValues(draft, pin),
    shouldFocusError: false,
  });
  const { saveDraft, runPicker } = useDraftAutosave(draft, form);
  const saveFailureMessage = `This ${noun} could not be saved. Free up space on your phone and try again.`;

  async function runStorageWrite(write: Promise<void>, failureMessage: string): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      playHaptic("error");
      form.setError("root", { message: failureMessage });
      return false;
    }
  }

  async function sendValues(values: DraftValues): Promise<boolean> {
    const isQueued = await runStorageWrite(
      outbox.submitDraft({ ...draft, values }),
      saveFailureMessage,
    );
    if (!isQueued) return false;
    playHaptic("success");
    showToast({ message: getQueuedMessage(noun, isOffline, values.attachments.length > 0) });
    return true;
  }

  async function keepDraft(): Promise<boolean> {
    const isSaved = await runStorageWrite(saveDraft(), saveFailureMessage);
    if (isSaved) showToast({ message: "Draft kept in the outbox. It has not been sent." });
    return isSaved;
  }

  function discardDraft(): Promise<boolean> {
    const failureMessage = `This ${noun} could not be discarded. Try again.`;
    return runStorageWrite(drafts.discardDraft(draft), failureMessage);
  }

  return { form, runPicker, sendValues, keepDraft, discardDraft };
}
