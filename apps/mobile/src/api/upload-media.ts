import type { UploadPart } from "../adapters/types";
import { ApiError } from "./errors";
import type { ApiRequest } from "./http-client";
import type { Media, MediaKind } from "./types";

const UPLOAD_STALL_TIMEOUT_MS = 30_000;

export interface MediaUpload {
  id: string;
  kind: MediaKind;
  sizeBytes: number;
  file: UploadPart;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A large video can take minutes on a weak link, so only a lack of progress times out. */
export async function uploadMedia(
  sendRequest: (request: ApiRequest) => Promise<Media>,
  upload: MediaUpload,
  { signal, onProgress }: UploadOptions,
): Promise<Media> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  if (signal?.aborted) abortUpload();
  signal?.addEventListener("abort", abortUpload);

  try {
    return await sendRequest({
      method: "POST",
      url: "/media",
      data: buildForm(upload),
      timeout: 0,
      signal: controller.signal,
      isExpectedBody: (body) => body.id === upload.id,
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        if (progress !== undefined) onProgress?.(progress);
      },
    });
  } catch (error) {
    const hasStalled = error instanceof ApiError && error.code === "cancelled" && !signal?.aborted;
    if (!hasStalled) throw error;
    const message = `Upload of media ${upload.id} made no progress for ${UPLOAD_STALL_TIMEOUT_MS} ms`;
    throw new ApiError("timeout", message);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener("abort", abortUpload);
  }
}

function buildForm({ id, kind, sizeBytes, file }: MediaUpload): FormData {
  const form = new FormData();
  form.append("id", id);
  form.append("kind", kind);
  form.append("sizeBytes", String(sizeBytes));
  // React Native's FormData also accepts `{uri, name, type}`, which the DOM types do not declare.
  form.append("file", file as Blob);
  return form;
}
