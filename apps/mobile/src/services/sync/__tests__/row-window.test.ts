import { buildAlarm, getTimeMinutesAgo } from "../../../../test/factories";
import { ALARMS } from "../collections";
import { mergeIntoWindow, mergeRows, replaceWindow, selectRowsToStore } from "../row-window";

function buildAlarmAt(id, minutesAgo, overrides = {}) {
  const time = getTimeMinutesAgo(minutesAgo);
  return buildAlarm({ id, raisedAt: time, updatedAt: time, ...overrides });
}

const listIds = (rows) => rows.map(({ id }) => id);

describe("mergeRows", () => {
  it.each([
    [4, "cleared"],
    [6, "active"],
  ])("against a 5-minute-old row, a %i-minute-old clearing leaves it %s", (minutesAgo, state) => {
    const incoming = buildAlarmAt("a", minutesAgo, { state: "cleared" });

    const [row] = mergeRows([buildAlarmAt("a", 5)], [incoming], ALARMS);

    expect(row.state).toBe(state);
  });

  it("returns the same array when nothing is new", () => {
    const rows = [buildAlarmAt("a", 5)];

    expect(mergeRows(rows, [buildAlarmAt("a", 5)], ALARMS)).toBe(rows);
  });

  it("keeps the identity of the rows that a new row moves down", () => {
    const oldRow = buildAlarmAt("old", 5);

    const rows = mergeRows([oldRow], [buildAlarmAt("new", 1)], ALARMS);

    expect(rows[1]).toBe(oldRow);
  });
});

describe("mergeIntoWindow", () => {
  it("bounds the cleared rows in memory, and keeps every active one", () => {
    const clearedRows = Array.from({ length: 2_001 }, (_, index) =>
      buildAlarmAt(`cleared-${index}`, index, { state: "cleared" }),
    );
    const window = { rows: [buildAlarmAt("oldest", 9_999)], hasOlder: false };

    const { rows, hasOlder } = mergeIntoWindow(window, clearedRows, ALARMS);

    expect([rows.length, rows.at(-1).id, hasOlder]).toEqual([1_001, "oldest", true]);
  });
});

describe("replaceWindow", () => {
  const loaded = { rows: [], hasOlder: false, syncedUntil: getTimeMinutesAgo(2) };

  it("drops a row that the server no longer lists", () => {
    const window = { rows: [buildAlarmAt("gone", 5)], hasOlder: false };

    expect(replaceWindow(window, loaded, ALARMS).rows).toEqual([]);
  });

  it("keeps a row that arrived live after the server read the list", () => {
    const window = { rows: [buildAlarmAt("live", 1)], hasOlder: false };

    expect(listIds(replaceWindow(window, loaded, ALARMS).rows)).toEqual(["live"]);
  });
});

describe("selectRowsToStore", () => {
  const rows = [
    buildAlarmAt("cleared", 1, { state: "cleared", severity: "critical" }),
    buildAlarmAt("new-minor", 2, { severity: "minor" }),
    buildAlarmAt("old-minor", 3, { severity: "minor" }),
    buildAlarmAt("critical", 4, { severity: "critical" }),
  ];
  const rowBytes = JSON.stringify(rows[1]).length + 10;

  it.each([
    [3, ["critical", "new-minor", "old-minor"], undefined],
    [2, ["critical", "new-minor"], { 0: 1 }],
  ])("with room for %i rows, stores %p and counts %p", (rowCount, expectedIds, omittedCounts) => {
    const stored = selectRowsToStore({ rows, hasOlder: false }, ALARMS, rowCount * rowBytes);

    expect(listIds(stored.rows)).toEqual(expectedIds);
    expect(stored.omittedCounts).toEqual(omittedCounts);
  });
});
