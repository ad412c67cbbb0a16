import dayjs from "dayjs";

import { formatDate } from "./format-time";

/** How far back a search looks when no dates are chosen. */
export const SEARCH_DAY_COUNT = 90;

export const DATE_PRESETS = {
  today: { label: "Today", firstDaysAgo: 0, lastDaysAgo: 0 },
  yesterday: { label: "Yesterday", firstDaysAgo: 1, lastDaysAgo: 1 },
  week: { label: "Last 7 days", firstDaysAgo: 6, lastDaysAgo: 0 },
  month: { label: "Last 30 days", firstDaysAgo: 29, lastDaysAgo: 0 },
};

export type DatePreset = keyof typeof DATE_PRESETS;

/** Calendar days in the phone's time zone, both included, each given by any time within it. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

/** A preset moves with the current day; a range is fixed. */
export type DateFilter = DatePreset | DayRange;

export function getDayRange(filter: DateFilter, nowMs: number): DayRange {
  if (typeof filter !== "string") {
    return filter;
  }
  const { firstDaysAgo, lastDaysAgo } = DATE_PRESETS[filter];
  return {
    firstDay: dayjs(nowMs).subtract(firstDaysAgo, "day").toDate(),
    lastDay: dayjs(nowMs).subtract(lastDaysAgo, "day").toDate(),
  };
}

/** Returns `from` (included) and `to` (excluded) as local midnights: a day may last 23 or 25 hours. */
export function getTimeBounds(filter: DateFilter, nowMs: number): { from: string; to: string } {
  const { firstDay, lastDay } = getDayRange(filter, nowMs);
  return {
    from: dayjs(firstDay).startOf("day").toISOString(),
    to: dayjs(lastDay).add(1, "day").startOf("day").toISOString(),
  };
}

export function getSearchStart(nowMs: number): string {
  return dayjs(nowMs).subtract(SEARCH_DAY_COUNT, "day").startOf("day").toISOString();
}

/** Returns "Today", "9 Jan" or "2 Jan – 9 Jan". */
export function formatDateFilter(filter: DateFilter, nowMs: number): string {
  if (typeof filter === "string") {
    return DATE_PRESETS[filter].label;
  }
  const firstDate = formatDate(filter.firstDay.getTime(), nowMs);
  const lastDate = formatDate(filter.lastDay.getTime(), nowMs);
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}
