import { isApiError } from "../../api/errors";
import type { OutboxAttachment, OutboxItem } from "../../schemas/outbox-item";

/** The delay after the first, second, third and fourth attempt. The fifth is the last. */
const RETRY_DELAYS_MS = [10_000, 30_000, 120_000, 600_000];
export const MAX_ATTEMPTS = RETRY_DELAYS_MS.length + 1;

const AUTHENTICATION_RETRY_DELAY_MS = 10_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export const FILE_MISSING_CODE = "file_missing";

export class FileMissingError extends Error {
  constructor(fileName: string) {
    super(`Attachment file "${fileName}" is not in the file store`);
    this.name = "FileMissingError";
  }
}

function getErrorCode(error: unknown): string | null {
  if (error instanceof FileMissingError) return FILE_MISSING_CODE;
  return isApiError(error) ? error.code : null;
}

function isAuthenticationFailure(error: unknown): boolean {
  return isApiError(error) && (error.code === "session_ended" || error.status === 401);
}

/** Whether repeating the same request cannot succeed. */
function isPermanentFailure(error: unknown): boolean {
  if (error instanceof FileMissingError) return true;
  if (!isApiError(error) || error.status === null || error.code === "media_missing") return false;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

function resetUploads(
  attachments: OutboxAttachment[],
  fromState: OutboxAttachment["uploadState"],
): OutboxAttachment[] {
  return attachments.map((attachment) =>
    attachment.uploadState === fromState ? { ...attachment, uploadState: "pending" } : attachment,
  );
}

/** Returns the changes that put `item` back in the queue, due at once, with no attempt used. */
export function getRequeueChanges(item: OutboxItem): Partial<OutboxItem> {
  return {
    state: "queued",
    nextAttemptAtMs: null,
    lastError: null,
    attachments: resetUploads(item.attachments, "failed"),
  };
}

/** Returns the changes to `item` after a send that rejected with `error`. */
export function getFailureChanges(
  item: OutboxItem,
  error: unknown,
  { nowMs, wasSuspended }: { nowMs: number; wasSuspended: boolean },
): Partial<OutboxItem> {
  if (isAuthenticationFailure(error)) {
    return { ...getRequeueChanges(item), nextAttemptAtMs: nowMs + AUTHENTICATION_RETRY_DELAY_MS };
  }
  const isPermanent = isPermanentFailure(error);
  if (wasSuspended && !isPermanent) return getRequeueChanges(item);

  const code = getErrorCode(error);
  const delayMs = isPermanent ? undefined : RETRY_DELAYS_MS[item.attempts];
  return {
    state: delayMs === undefined ? "failed" : "queued",
    attempts: item.attempts + 1,
    nextAttemptAtMs: delayMs === undefined ? null : nowMs + delayMs,
    lastError: { code, message: String(error) },
    // The server does not say which of the files it has purged.
    attachments:
      code === "media_missing" ? resetUploads(item.attachments, "uploaded") : item.attachments,
  };
}
