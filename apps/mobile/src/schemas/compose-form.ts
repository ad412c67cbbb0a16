import type { Config } from "../api/types";
import { formatCount } from "../utils/format-count";
import { draftValuesSchema } from "./draft";
import type { SubmissionTarget } from "./submission";

type TargetType = SubmissionTarget["type"];

/** The server counts Unicode code points, where `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function getTextLimit(type: TargetType, limits: Config["limits"]): number {
  if (type === "event") return limits.maxDescriptionLength;
  return type === "comment" ? limits.maxCommentLength : limits.maxEntryLength;
}

export function getTextLengthError(text: string, limit: number): string | undefined {
  const excessCount = countCodePoints(text) - limit;
  return excessCount > 0 ? `Shorten this by ${formatCount(excessCount, "character")}.` : undefined;
}

/** Returns the rules that a draft must meet to be sent. The messages are shown to the user. */
export function createComposeSchema(
  type: TargetType,
  limits: Config["limits"],
): typeof draftValuesSchema {
  return draftValuesSchema.superRefine((values, context) => {
    function addError(field: keyof typeof values, message: string): void {
      context.addIssue({ code: "custom", path: [field], message });
    }

    if (type !== "comment" && values.category === null) addError("category", "Choose a category.");
    if (type === "event" && values.position === null) {
      addError("position", "Drop a pin to show where this is.");
    }

    const lengthError = getTextLengthError(values.text, getTextLimit(type, limits));
    if (lengthError) addError("text", lengthError);

    const mediaCount = values.attachments.length + values.pickedMedia.length;
    if (mediaCount > limits.maxMediaCount) {
      addError("attachments", `Keep at most ${limits.maxMediaCount} photos and videos.`);
    }
    if (type !== "event" && values.text.trim() === "" && mediaCount === 0) {
      addError("text", "Write something, or add a photo or video.");
    }
  });
}
