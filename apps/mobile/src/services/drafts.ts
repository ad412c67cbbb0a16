import { randomUUID } from "expo-crypto";

import type { MediaPicker, PickedMedia } from "../adapters/types";
import type { Draft, DraftValues } from "../schemas/draft";
import type { SubmissionTarget } from "../schemas/submission";
import type { SubmissionStorage } from "./submission-storage";

const EMPTY_VALUES: DraftValues = {
  category: null,
  text: "",
  position: null,
  attachments: [],
  pickedMedia: [],
};

/** A user has at most one draft for each target. */
export interface Drafts {
  listDrafts(userId: string): Promise<Draft[]>;
  /** Returns the user's stored draft for `target`, or else a new one, which is not stored yet. */
  openDraft(userId: string, target: SubmissionTarget): Promise<Draft>;
  saveDraft(draft: Draft): Promise<void>;
  /** Removes the draft and its files. */
  discardDraft(draft: Draft): Promise<void>;
  /**
   * If the app was killed while the camera or library was open, adds what the user captured to the
   * draft and returns that draft's target. Otherwise returns null.
   */
  recoverInterruptedDraft(userId: string): Promise<SubmissionTarget | null>;
}

/** A position alone is not content: the form fills it in by itself. */
export function hasDraftContent({
  category,
  text,
  attachments,
  pickedMedia,
}: DraftValues): boolean {
  return category !== null || text.trim() !== "" || attachments.length + pickedMedia.length > 0;
}

export function appendPickedMedia(
  { pickedMedia }: DraftValues,
  picked: PickedMedia[],
): DraftValues["pickedMedia"] {
  return [...pickedMedia, ...picked.map((media) => ({ ...media, id: randomUUID() }))];
}

function getTargetKey(target: SubmissionTarget): string {
  if (target.type === "comment") return `comment:${target.eventId}`;
  if (target.type === "crisisEntry") return `crisisEntry:${target.crisisId}`;
  return target.type;
}

export function createDrafts(storage: SubmissionStorage, mediaPicker: MediaPicker): Drafts {
  async function listDrafts(userId: string): Promise<Draft[]> {
    // A storage failure must not keep the user from the form. Sending reports it.
    const stored = await storage.readDrafts().catch(() => null);
    return stored?.values.filter((draft) => draft.userId === userId) ?? [];
  }

  function saveDraft(draft: Draft): Promise<void> {
    const isWorthKeeping = hasDraftContent(draft.values) || draft.isPickerOpen;
    return isWorthKeeping ? storage.writeDraft(draft) : storage.removeDraft(draft);
  }

  return {
    listDrafts,
    saveDraft,
    discardDraft: storage.removeSubmission,

    async openDraft(userId, target) {
      const drafts = await listDrafts(userId);
      const stored = drafts.find((draft) => getTargetKey(draft.target) === getTargetKey(target));
      if (stored) return stored;
      const id = randomUUID();
      return { version: 1, id, userId, target, values: EMPTY_VALUES, isPickerOpen: false };
    },

    async recoverInterruptedDraft(userId) {
      const draft = (await listDrafts(userId)).find(({ isPickerOpen }) => isPickerOpen);
      if (!draft) return null;
      const recovered = await mediaPicker.recoverPendingMedia();
      const values = { ...draft.values, pickedMedia: appendPickedMedia(draft.values, recovered) };
      await saveDraft({ ...draft, values, isPickerOpen: false });
      return draft.target;
    },
  };
}
