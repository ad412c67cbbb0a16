import { randomUUID } from "expo-crypto";

import type { Adapters, FileStore, PickedMedia } from "../adapters/types";
import type { Config } from "../api/types";
import type { Attachment } from "../schemas/submission";
import type { MediaItem } from "../types/media-item";
import { getAttachmentFileName } from "./submission-storage";

type MediaRefusal =
  | { reason: "tooLong"; durationSec: number }
  | { reason: "tooLarge"; sizeBytes: number }
  | { reason: "unreadable" | "storageFull" };

export class MediaRefusedError extends Error {
  constructor(
    readonly refusal: MediaRefusal,
    options?: ErrorOptions,
  ) {
    super(`Media refused: ${JSON.stringify(refusal)}`, options);
    this.name = "MediaRefusedError";
  }
}

interface PreparationOptions extends Pick<Adapters, "files" | "mediaProcessor"> {
  submissionId: string;
  limits: Config["limits"];
  /** Receives the fraction of a video that has been compressed. */
  onProgress: (fraction: number) => void;
}

interface CompressedMedia {
  uri: string;
  durationSec: number | null;
}

async function compressMedia(
  picked: PickedMedia,
  { mediaProcessor, limits, onProgress }: PreparationOptions,
): Promise<CompressedMedia> {
  if (picked.kind === "photo") {
    // Every photo is re-encoded, because the server cannot read HEIC.
    const uri = await mediaProcessor.compressPhoto(picked.uri, limits.maxPhotoSidePixels);
    return { uri, durationSec: null };
  }

  const durationSec =
    picked.durationSec ?? (await mediaProcessor.measureVideoDurationSec(picked.uri));
  if (!Number.isFinite(durationSec)) throw new MediaRefusedError({ reason: "unreadable" });
  // Rounded, because a camera that stops at the limit writes a few more frames.
  if (Math.round(durationSec) > limits.maxVideoSeconds) {
    throw new MediaRefusedError({ reason: "tooLong", durationSec });
  }
  return { uri: await mediaProcessor.compressVideo(picked.uri, onProgress), durationSec };
}

/** Returns the stored file's size in bytes. */
async function storeFile(files: FileStore, uri: string, fileName: string): Promise<number> {
  try {
    await files.importFile(uri, fileName);
  } catch (cause) {
    await files.removeFile(fileName);
    throw new MediaRefusedError({ reason: "storageFull" }, { cause });
  }
  const sizeBytes = await files.getSizeBytes(fileName);
  if (sizeBytes) return sizeBytes;
  await files.removeFile(fileName);
  throw new MediaRefusedError({ reason: "unreadable" });
}

/** Returns the poster's file name, or null: a video without a poster can still be sent. */
async function storePoster(
  videoUri: string,
  attachmentId: string,
  { files, mediaProcessor, submissionId }: PreparationOptions,
): Promise<string | null> {
  const posterName = getAttachmentFileName(submissionId, `${attachmentId}-poster.jpg`);
  try {
    await files.importFile(await mediaProcessor.createVideoPoster(videoUri), posterName);
    return posterName;
  } catch {
    return null;
  }
}

/** Checks and compresses `picked`, then copies it out of the cache directory, which the system empties. */
export async function prepareAttachment(
  picked: PickedMedia,
  options: PreparationOptions,
): Promise<Attachment> {
  const { files, limits, submissionId } = options;
  const { kind } = picked;
  const id = randomUUID();
  const fileName = getAttachmentFileName(submissionId, `${id}.${kind === "video" ? "mp4" : "jpg"}`);

  const { uri, durationSec } = await compressMedia(picked, options);
  const sizeBytes = await storeFile(files, uri, fileName);
  if (sizeBytes > limits.maxMediaBytes) {
    await files.removeFile(fileName);
    throw new MediaRefusedError({ reason: "tooLarge", sizeBytes });
  }
  const posterName = kind === "video" ? await storePoster(uri, id, options) : null;
  return { id, kind, fileName, posterName, sizeBytes, durationSec };
}

/** Never rejects: a file that remains is removed with its submission. */
export async function removeAttachmentFiles(
  files: FileStore,
  { fileName, posterName }: Attachment,
): Promise<void> {
  const names = posterName ? [fileName, posterName] : [fileName];
  await Promise.allSettled(names.map((name) => files.removeFile(name)));
}

export function toMediaItem({
  id,
  kind,
  durationSec,
  fileName,
  posterName,
}: Attachment): MediaItem {
  return {
    id,
    kind,
    durationSec,
    localFileName: fileName,
    localPosterName: posterName ?? undefined,
  };
}
