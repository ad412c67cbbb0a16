import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import type { Draft } from "../schemas/draft";
import type { SubmissionTarget } from "../schemas/submission";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

interface OpenDraft {
  /** Null while it is read from storage. */
  draft: Draft | null;
  /** Discards the draft and opens an empty one. */
  startAgain: () => Promise<void>;
}

/** Opens the signed-in user's draft for `target`. */
export function useOpenDraft(target: SubmissionTarget): OpenDraft {
  const { drafts } = useServices();
  const userId = useSession().user?.id;
  const [draft, setDraft] = useState<Draft | null>(null);

  useEffect(() => {
    if (userId) void drafts.openDraft(userId, target).then(setDraft);
  }, [drafts, userId, target]);

  async function startAgain(): Promise<void> {
    if (!draft) return;
    await drafts.discardDraft(draft);
    setDraft(await drafts.openDraft(draft.userId, target));
  }

  return { draft, startAgain };
}

interface SavedDrafts {
  savedDrafts: Draft[];
  deleteDraft: (draft: Draft) => Promise<void>;
}

/** Lists the signed-in user's drafts, and reads them again each time the screen comes into view. */
export function useSavedDrafts(): SavedDrafts {
  const { drafts } = useServices();
  const userId = useSession().user?.id;
  const [savedDrafts, setSavedDrafts] = useState<Draft[]>([]);

  const loadDrafts = useCallback(() => {
    if (userId) void drafts.listDrafts(userId).then(setSavedDrafts);
  }, [drafts, userId]);
  useFocusEffect(loadDrafts);

  async function deleteDraft(draft: Draft): Promise<void> {
    await drafts.discardDraft(draft);
    loadDrafts();
  }

  return { savedDrafts, deleteDraft };
}
