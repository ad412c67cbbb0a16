import { useCallback, useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { Draft, DraftValues } from "../schemas/draft";
import { ignoreFailure } from "../utils/ignore-failure";
import { useServices } from "./use-services";

export interface DraftAutosave {
  /** Rejects if the draft cannot be stored. */
  saveDraft: () => Promise<void>;
  /** Stores the draft as interrupted while `openPicker` runs, as Android may then kill the app. */
  runPicker: <T>(openPicker: () => Promise<T>) => Promise<T>;
}

/** Stores the form's values in `draft` after every change. */
export function useDraftAutosave(
  draft: Draft,
  { getValues, subscribe }: UseFormReturn<DraftValues>,
): DraftAutosave {
  const { drafts } = useServices();
  const isPickerOpen = useRef(false);

  const saveDraft = useCallback(
    () => drafts.saveDraft({ ...draft, values: getValues(), isPickerOpen: isPickerOpen.current }),
    [drafts, draft, getValues],
  );
  // The values are still in the form, and both Send and Keep draft report a storage failure.
  const saveSilently = useCallback(() => ignoreFailure(saveDraft()), [saveDraft]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: saveSilently }),
    [subscribe, saveSilently],
  );

  async function runPicker<T>(openPicker: () => Promise<T>): Promise<T> {
    isPickerOpen.current = true;
    await saveSilently();
    try {
      return await openPicker();
    } finally {
      isPickerOpen.current = false;
      void saveSilently();
    }
  }

  return { saveDraft, runPicker };
}
