import { APP_NAME } from "../constants/brand";
import { getErrorCodeMessage } from "../constants/error-messages";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import type { OutboxAttachment, OutboxItem } from "../schemas/outbox-item";
import { FILE_MISSING_CODE, MAX_ATTEMPTS } from "../services/outbox/retry-policy";
import { formatCount } from "./format-count";
import { formatClockTime } from "./format-time";

const COUNTDOWN_LIMIT_SEC = 60;

interface OutboxContext {
  isDeviceConnected: boolean;
  isWaitingForReport: boolean;
  nowMs: number;
}

export function findFailedAttachment(item: OutboxItem): OutboxAttachment | undefined {
  return item.attachments.find(({ uploadState }) => uploadState === "failed");
}

/** Whether the item still has content without the file that failed. */
export function canSendWithoutFailedAttachment(item: OutboxItem): boolean {
  const { payload, attachments } = item;
  if (!findFailedAttachment(item)) return false;
  return payload.type === "event" || payload.text.trim() !== "" || attachments.length > 1;
}

function describeFileError(code: string | null, fileLabel: string): string {
  switch (code) {
    case FILE_MISSING_CODE:
      return `${fileLabel} is no longer on this phone.`;
    case "media_unsupported":
      return `${fileLabel} is damaged or in a format that the control room cannot open.`;
    case "payload_too_large":
      return `${fileLabel} is too large to upload.`;
    case "video_too_long":
      return `${fileLabel} is too long.`;
    default:
      return `${fileLabel} was not uploaded. ${describeError(code, "file")}`;
  }
}

function describeError(code: string | null, noun: string): string {
  switch (code) {
    case "network_error":
    case "invalid_response":
      return "The control room could not be reached.";
    case "timeout":
      return "The connection was too slow.";
    case "service_unavailable":
    case "unexpected_status":
      return "The control room's system had a problem.";
    case "crisis_closed":
      return `The crisis was closed before this ${noun} arrived.`;
    case "not_found":
      return `The control room has no record of what this ${noun} belongs to.`;
    case "permission_denied":
      return `Your profile is no longer allowed to send this ${noun}.`;
    case "media_missing":
      return "Its files have to be uploaded again.";
    default:
      return getErrorCodeMessage(code);
  }
}

/** Returns why the item's last attempt failed, naming the file if an upload did. */
export function getFailureReason(item: OutboxItem): string | null {
  if (!item.lastError) return null;
  const failed = findFailedAttachment(item);
  const { code } = item.lastError;
  if (!failed) return describeError(code, SUBMISSION_LABELS[item.payload.type].noun);
  const kindLabel = failed.kind === "video" ? "Video" : "Photo";
  return describeFileError(code, `${kindLabel} ${item.attachments.indexOf(failed) + 1}`);
}

function formatNextAttempt(nextAttemptAtMs: number, nowMs: number): string {
  const remainingSec = Math.max(Math.ceil((nextAttemptAtMs - nowMs) / 1000), 1);
  return remainingSec <= COUNTDOWN_LIMIT_SEC
    ? `in ${remainingSec} s`
    : `at ${formatClockTime(nextAttemptAtMs)}`;
}

function describeNextStep(item: OutboxItem, context: OutboxContext): string | null {
  const { state, attempts, nextAttemptAtMs, attachments } = item;
  if (state === "failed") {
    return attempts >= MAX_ATTEMPTS ? `Stopped after ${MAX_ATTEMPTS} attempts.` : null;
  }
  if (state === "sending") return `Keep ${APP_NAME} open until this is sent.`;
  if (!context.isDeviceConnected) {
    const hasStarted = attachments.some(({ uploadState }) => uploadState === "uploaded");
    return `${hasStarted ? "Continues" : "Will be sent"} when you are back online.`;
  }
  if (context.isWaitingForReport) return "Will be sent after its report.";
  if (nextAttemptAtMs === null) return "Will be sent after the items before it.";
  const time = formatNextAttempt(nextAttemptAtMs, context.nowMs);
  return `Next attempt ${time} (${attempts + 1} of ${MAX_ATTEMPTS}).`;
}

/** Returns how far the item has got and what happens next, or an empty string. */
export function getProgressMessage(item: OutboxItem, context: OutboxContext): string {
  const fileCount = item.attachments.length;
  const sentCount = item.attachments.filter(({ uploadState }) => uploadState === "uploaded").length;
  const fileProgress =
    sentCount > 0 && item.state !== "failed"
      ? `${sentCount} of ${formatCount(fileCount, "file")} sent.`
      : null;
  return [fileProgress, describeNextStep(item, context)].filter(Boolean).join(" ");
}
