import { formatClockTime, formatDate, getDayKey } from "./format-time";

const LATE_RECEIPT_THRESHOLD_MS = 2 * 60_000;

interface RecordTimes {
  createdAt: string;
  receivedAt: string;
}

/** Whether a record from a phone reached the centre late enough for both times to be shown. */
export function isReceivedLate({ createdAt, receivedAt }: RecordTimes): boolean {
  return Date.parse(receivedAt) - Date.parse(createdAt) > LATE_RECEIPT_THRESHOLD_MS;
}

/** Returns "14:50", or "9 Jan 14:50" when the record was written on another day. */
export function formatReceiptTime({ createdAt, receivedAt }: RecordTimes, nowMs: number): string {
  const time = formatClockTime(receivedAt);
  const isSameDay = getDayKey(receivedAt) === getDayKey(createdAt);
  return isSameDay ? time : `${formatDate(receivedAt, nowMs)} ${time}`;
}

/** Joins the non-empty parts of a row into the one sentence that a screen reader speaks. */
export function buildSpokenLabel(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}
