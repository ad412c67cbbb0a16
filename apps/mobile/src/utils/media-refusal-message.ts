import type { Config, MediaKind } from "../api/types";
import { MediaRefusedError } from "../services/media-preparation";
import { formatVideoDuration } from "./format-time";

const BYTES_PER_MEGABYTE = 1024 * 1024;

function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}

/** Tells the user why `prepareAttachment` rejected with `error`, and what to do about it. */
export function getMediaRefusalMessage(
  error: unknown,
  kind: MediaKind,
  limits: Config["limits"],
): string {
  const refusal = error instanceof MediaRefusedError ? error.refusal : null;
  switch (refusal?.reason) {
    case "tooLong":
      return (
        `Videos can be at most ${limits.maxVideoSeconds} s. ` +
        `This one lasts ${formatVideoDuration(refusal.durationSec)}, so trim it or record a shorter one.`
      );
    case "tooLarge":
      return (
        `This ${kind} is still ${formatMegabytes(refusal.sizeBytes)} after compression. ` +
        `The limit is ${formatMegabytes(limits.maxMediaBytes)}, so choose a smaller one.`
      );
    case "storageFull":
      return `This ${kind} could not be saved. Free up space on your phone and try again.`;
    default:
      return `This ${kind} could not be read. Try another one.`;
  }
}
