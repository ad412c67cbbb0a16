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

/** A user has at most one draft for each target. */
export class Drafts {
  constructor(
    private readonly storage: SubmissionStorage,
    private readonly mediaPicker: MediaPicker,
  ) {}

  async listDrafts(userId: string): Promise<Draft[]> {
    // A storage failure must not keep the user from the form. Sending reports it.
    const stored = await this.storage.readDrafts().catch(() => null);
    return stored?.values.filter((draft) => draft.userId === userId) ?? [];
  }

  /** Returns the user's stored draft for `target`, or else a new one, which is not stored yet. */
  async openDraft(userId: string, target: SubmissionTarget): Promise<Draft> {
    const drafts = await this.listDrafts(userId);
    const stored = drafts.find((draft) => getTargetKey(draft.target) === getTargetKey(target));
    if (stored) return stored;
    const id = randomUUID();
    return { version: 1, id, userId, target, values: EMPTY_VALUES, isPickerOpen: false };
  }

  saveDraft(draft: Draft): Promise<void> {
    const shouldKeep = hasDraftContent(draft.values) || draft.isPickerOpen;
    return shouldKeep ? this.storage.writeDraft(draft) : this.storage.removeDraft(draft);
  }

  /** Removes the draft and its files. */
  discardDraft(draft: Draft): Promise<void> {
    return this.storage.removeSubmission(draft);
  }

  /**
   * If the app was killed while the camera or library was open, adds what the user captured to the
   * draft and returns that draft's target. Otherwise returns null.
   */
  async recoverInterruptedDraft(userId: string): Promise<SubmissionTarget | null> {
    const draft = (await this.listDrafts(userId)).find(({ isPickerOpen }) => isPickerOpen);
    if (!draft) return null;
    const recovered = await this.mediaPicker.recoverPendingMedia();
    const values = { ...draft.values, pickedMedia: appendPickedMedia(draft.values, recovered) };
    await this.saveDraft({ ...draft, values, isPickerOpen: false });
    return draft.target;
  }
}

function getTargetKey(target: SubmissionTarget): string {
  if (target.type === "comment") return `comment:${target.eventId}`;
  if (target.type === "crisisEntry") return `crisisEntry:${target.crisisId}`;
  return target.type;
}
