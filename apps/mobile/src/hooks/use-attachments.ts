import { useEffect, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import type { PickedMedia } from "../adapters/types";
import type { DraftValues } from "../schemas/draft";
import type { Attachment } from "../schemas/submission";
import { appendPickedMedia } from "../services/drafts";
import { prepareAttachment, removeAttachmentFiles } from "../services/media-preparation";
import { playHaptic } from "../utils/haptics";
import { getMediaRefusalMessage } from "../utils/media-refusal-message";
import { useConfig } from "./use-config";
import { useAdapters } from "./use-services";

export interface Attachments extends Pick<DraftValues, "attachments" | "pickedMedia"> {
  remainingCount: number;
  /** The fraction that is compressed of each picked video, by id. */
  compressionFractions: Record<string, number>;
  /** Why the last pick, or a part of it, was not attached. */
  refusalMessages: string[];
  addMedia: (pickMedia: () => Promise<PickedMedia[]>) => Promise<void>;
  cancelPickedMedia: (pickedId: string) => void;
  removeAttachment: (attachment: Attachment) => void;
}

/** Turns the form's picked media into attachments, one at a time and in the order picked. */
export function useAttachments(submissionId: string): Attachments {
  const { files, mediaProcessor } = useAdapters();
  const { limits } = useConfig();
  const { control, getValues, setValue, getFieldState, trigger } = useFormContext<DraftValues>();
  const [attachments, pickedMedia] = useWatch({ control, name: ["attachments", "pickedMedia"] });
  const [compressionFractions, setCompressionFractions] = useState<Record<string, number>>({});
  const [refusalMessages, setRefusalMessages] = useState<string[]>([]);
  const remainingCount = limits.maxMediaCount - attachments.length - pickedMedia.length;
  const nextPickedId = pickedMedia[0]?.id;

  useEffect(() => {
    const picked = getValues("pickedMedia").find(({ id }) => id === nextPickedId);
    if (!picked) return;
    let isCancelled = false;

    prepareAttachment(picked, {
      files,
      mediaProcessor,
      limits,
      submissionId,
      onProgress: (fraction) => setCompressionFractions({ [picked.id]: fraction }),
    }).then(
      (attachment) => {
        if (isCancelled) return removeAttachmentFiles(files, attachment);
        setValue("attachments", [...getValues("attachments"), attachment]);
        setValue("pickedMedia", getValues("pickedMedia").slice(1));
      },
      (error: unknown) => {
        if (isCancelled) return;
        playHaptic("error");
        const message = getMediaRefusalMessage(error, picked.kind, limits);
        setRefusalMessages((messages) => [...new Set([...messages, message])]);
        setValue("pickedMedia", getValues("pickedMedia").slice(1));
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [nextPickedId, files, mediaProcessor, limits, submissionId, getValues, setValue]);

  async function addMedia(pickMedia: () => Promise<PickedMedia[]>): Promise<void> {
    setRefusalMessages([]);
    try {
      const picked = await pickMedia();
      if (picked.length > remainingCount) {
        const message = `The limit is ${limits.maxMediaCount} photos and videos, so the rest were left out.`;
        setRefusalMessages([message]);
      }
      setValue("pickedMedia", appendPickedMedia(getValues(), picked.slice(0, remainingCount)));
      // A comment or entry without text is valid once it has media.
      if (getFieldState("text").invalid) await trigger("text");
    } catch {
      setRefusalMessages(["The camera or library could not be opened. Try again."]);
    }
  }

  function cancelPickedMedia(pickedId: string): void {
    setValue(
      "pickedMedia",
      getValues("pickedMedia").filter(({ id }) => id !== pickedId),
    );
  }

  function removeAttachment(attachment: Attachment): void {
    setRefusalMessages([]);
    const others = getValues("attachments").filter(({ id }) => id !== attachment.id);
    setValue("attachments", others, { shouldValidate: true });
    void removeAttachmentFiles(files, attachment);
  }

  return {
    attachments,
    pickedMedia,
    remainingCount,
    compressionFractions,
    refusalMessages,
    addMedia,
    cancelPickedMedia,
    removeAttachment,
  };
}
