import {
  formatAge,
  formatDateTime,
  formatDayHeading,
  formatDuration,
  formatTimeAgo,
  formatTimeRange,
  formatVideoDuration,
  getDayKey,
} from "../format-time";

// Jest runs in America/Chicago.
const NOW_MS = Date.parse("2027-01-12T14:30:00-06:00");

describe("formatDateTime", () => {
  it.each([
    ["2027-01-12T20:05:00.120000Z", "14:05"],
    ["2027-01-12T06:00:00Z", "00:00"],
    ["2027-01-12T05:59:00Z", "11 Jan 23:59"],
    ["2026-12-31T12:00:00-06:00", "31 Dec 2026 12:00"],
  ])("formats %s in the phone's zone as %s", (time, expected) => {
    expect(formatDateTime(time, NOW_MS)).toBe(expected);
  });
});

describe.each([
  ["2027-01-12T14:31:00-06:00", "Now", "just now"],
  ["2027-01-12T14:29:01-06:00", "Now", "just now"],
  ["2027-01-12T14:29:00-06:00", "1 min", "1 min ago"],
  ["2027-01-12T13:30:01-06:00", "59 min", "59 min ago"],
  ["2027-01-12T13:30:00-06:00", "13:30", "at 13:30"],
  ["2027-01-09T13:05:00-06:00", "9 Jan 13:05", "on 9 Jan at 13:05"],
])("at 14:30, the time %s", (time, expectedAge, expectedTimeAgo) => {
  it(`has the age "${expectedAge}"`, () => {
    expect(formatAge(time, NOW_MS)).toBe(expectedAge);
  });

  it(`reads "${expectedTimeAgo}" in a sentence`, () => {
    expect(formatTimeAgo(time, NOW_MS)).toBe(expectedTimeAgo);
  });
});

describe("formatTimeRange", () => {
  it.each([
    ["2027-01-12T13:10:00-06:00", "2027-01-12T14:20:00-06:00", "13:10 – 14:20"],
    ["2027-01-11T13:10:00-06:00", "2027-01-11T14:20:00-06:00", "11 Jan 13:10 – 14:20"],
    ["2027-01-11T23:10:00-06:00", "2027-01-12T01:20:00-06:00", "11 Jan 23:10 – 12 Jan 01:20"],
  ])("formats %s to %s as %s", (start, end, expected) => {
    expect(formatTimeRange(start, end, NOW_MS)).toBe(expected);
  });
});

describe("formatDayHeading", () => {
  it.each([
    ["2027-01-12T00:00:00-06:00", "Today"],
    ["2027-01-11T23:59:00-06:00", "Yesterday"],
    ["2027-01-08T12:00:00-06:00", "Friday 8 January"],
    ["2026-12-31T12:00:00-06:00", "Thursday 31 December 2026"],
  ])("heads %s with %s", (time, expected) => {
    expect(formatDayHeading(time, NOW_MS)).toBe(expected);
  });

  it("finds yesterday late on a 25-hour day", () => {
    const nowMs = Date.parse("2026-11-01T23:50:00-06:00");

    expect(formatDayHeading("2026-10-31T12:00:00-05:00", nowMs)).toBe("Yesterday");
  });
});

describe("getDayKey", () => {
  it.each([
    "2026-11-01T00:10:00-05:00",
    "2026-11-01T01:30:00-05:00",
    "2026-11-01T01:30:00-06:00",
    "2026-11-01T23:50:00-06:00",
  ])("puts %s in the day that the clocks go back", (time) => {
    expect(getDayKey(time)).toBe("2026-11-01");
  });
});

describe("formatDuration", () => {
  it.each([
    [-5, "under 1 min"],
    [0.9, "under 1 min"],
    [44, "44 min"],
    [60, "1 h"],
    [104, "1 h 44 min"],
    [1440, "1 d"],
    [3070, "2 d 3 h"],
  ])("formats %s minutes as %s", (minutes, expected) => {
    expect(formatDuration(minutes * 60_000)).toBe(expected);
  });
});

describe("formatVideoDuration", () => {
  it.each([
    [4, "0:04"],
    [59.6, "1:00"],
    [90, "1:30"],
  ])("formats %s seconds as %s", (seconds, expected) => {
    expect(formatVideoDuration(seconds)).toBe(expected);
  });
});
