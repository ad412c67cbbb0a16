import dayjs from "dayjs";

/** An ISO 8601 string or epoch milliseconds. All formats use the phone's time zone and 24 hours. */
type Instant = string | number;

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function isSameDay(first: Instant, second: Instant): boolean {
  return getDayKey(first) === getDayKey(second);
}

function formatWithYearIfOther(time: Instant, nowMs: number, template: string): string {
  const isThisYear = dayjs(time).year() === dayjs(nowMs).year();
  return dayjs(time).format(isThisYear ? template : `${template} YYYY`);
}

function getElapsedMinutes(time: Instant, nowMs: number): number {
  return dayjs(nowMs).diff(time, "minute");
}

/** "2027-01-10" */
export function getDayKey(time: Instant): string {
  return dayjs(time).format("YYYY-MM-DD");
}

/** "14:05" */
export function formatClockTime(time: Instant): string {
  return dayjs(time).format("HH:mm");
}

/** "9 Jan", or "9 Jan 2026" in another year. */
export function formatDate(time: Instant, nowMs: number): string {
  return formatWithYearIfOther(time, nowMs, "D MMM");
}

/** "14:05" today, otherwise "9 Jan 14:05". */
export function formatDateTime(time: Instant, nowMs: number): string {
  const clockTime = formatClockTime(time);
  return isSameDay(time, nowMs) ? clockTime : `${formatDate(time, nowMs)} ${clockTime}`;
}

/** "13:10 – 14:31". The end has a date only when the range crosses midnight. */
export function formatTimeRange(start: Instant, end: Instant, nowMs: number): string {
  const endDate = isSameDay(start, end) ? "" : `${formatDate(end, nowMs)} `;
  return `${formatDateTime(start, nowMs)} – ${endDate}${formatClockTime(end)}`;
}

/** "Now", "3 min", and the time itself after an hour. */
export function formatAge(time: Instant, nowMs: number): string {
  const minutes = getElapsedMinutes(time, nowMs);
  if (minutes < 1) return "Now";
  return minutes < MINUTES_PER_HOUR ? `${minutes} min` : formatDateTime(time, nowMs);
}

/** Completes a sentence: "just now", "3 min ago", "at 13:05" or "on 9 Jan at 13:05". */
export function formatTimeAgo(time: Instant, nowMs: number): string {
  const minutes = getElapsedMinutes(time, nowMs);
  if (minutes < 1) return "just now";
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  const atClockTime = `at ${formatClockTime(time)}`;
  return isSameDay(time, nowMs) ? atClockTime : `on ${formatDate(time, nowMs)} ${atClockTime}`;
}

/** "Today", "Yesterday" or "Friday 8 January". */
export function formatDayHeading(time: Instant, nowMs: number): string {
  if (isSameDay(time, nowMs)) return "Today";
  if (isSameDay(time, dayjs(nowMs).subtract(1, "day").valueOf())) return "Yesterday";
  return formatWithYearIfOther(time, nowMs, "dddd D MMMM");
}

/** The two largest units: "44 min", "1 h 44 min" or "2 d 3 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  if (totalMinutes < 1) return "under 1 min";

  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/** "0:24" */
export function formatVideoDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
