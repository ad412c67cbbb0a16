import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildLogEntry,
  buildMedia,
  buildUser,
  formatServerTime,
  getTimeMinutesAgo,
} from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import {
  buildAuthorship,
  listTexts,
  renderTab,
  setConnected,
  submitEntry,
} from "../../../test/record-screens";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

const DAY_MINUTES = 24 * 60;
const MARKUP_TEXT = "<script>alert(1)</script> 100% _done_ 🚧\nالطريق مغلق";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function buildEntryAt(text: string, time: string) {
  return buildLogEntry({ text, createdAt: formatServerTime(Date.parse(time)) });
}

async function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search the logbook"), text);
  await advanceTime(1_000);
}

async function selectDates(firstDay: string, lastDay: string) {
  await pressControl(/^Date:/);
  fireEvent(screen.getByLabelText("From date"), "change", new Date(`${firstDay}T12:00`));
  fireEvent(screen.getByLabelText("To date"), "change", new Date(`${lastDay}T12:00`));
  await pressControl("Show these dates");
}

describe("the timeline", () => {
  it("groups entries by the phone's day, newest first", async () => {
    device.server.logEntries.put(
      buildEntryAt("Late note", "2027-01-11T23:50:00-06:00"),
      buildEntryAt("Early note", "2027-01-12T00:10:00-06:00"),
    );

    await renderTab("Logbook", device);

    expect(listTexts(/^Today$|^Yesterday$| note$/)).toEqual([
      "Today",
      "Early note",
      "Yesterday",
      "Late note",
    ]);
  });

  it("reads an entry as one sentence", async () => {
    device.server.logEntries.put(buildLogEntry({ text: "Plan 3 started", media: [buildMedia()] }));

    await renderTab("Logbook", device);

    const label = "Control room, 20 min ago, Operations, Plan 3 started, 1 photo";
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it("shows markup, emoji and right-to-left script as text", async () => {
    device.server.logEntries.put(buildLogEntry({ text: MARKUP_TEXT }));

    await renderTab("Logbook", device);

    expect(listTexts(/<script>/)).toEqual([MARKUP_TEXT]);
  });

  it("expands a long entry on Show more", async () => {
    device.server.logEntries.put(buildLogEntry({ text: "Long ".repeat(800) }));
    await renderTab("Logbook", device);

    await pressControl("Show more");

    expect(screen.getByText(/^Long /)).not.toHaveProp("numberOfLines");
  });

  it("shows an entry's position on a map", async () => {
    device.server.logEntries.put(buildLogEntry({ lat: 41.8842, lng: -87.6324 }));
    await renderTab("Logbook", device);

    await pressControl(/^Show position 41.8842/);

    expect(screen.getByRole("heading", { name: "Position of this entry" })).toBeOnTheScreen();
  });

  it("tags an unsent entry as pending", async () => {
    await renderTab("Logbook", device);
    await setConnected(device, false);

    await submitEntry("Field work", "Barrier repaired.");

    expect(screen.getByLabelText("You, just now, Field work, Barrier repaired.")).toBeOnTheScreen();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  it("loads older entries at the end of the list", async () => {
    const entries = Array.from({ length: 250 }, (_, index) =>
      buildLogEntry({ createdAt: getTimeMinutesAgo(index) }),
    );
    device.server.logEntries.put(
      ...entries,
      buildEntryAt("Oldest note", "2026-06-15T12:00:00-05:00"),
    );
    await renderTab("Logbook", device);

    fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");
    await advanceTime(1_000);

    expect(screen.UNSAFE_getByType(FlashList).props.data.at(-1).entry.text).toBe("Oldest note");
  });

  it.each(["maintainer", "trafficManager"] as const)("has no New entry for %s", async (profile) => {
    await renderTab("Logbook", device, buildUser(profile));

    expect(screen.queryByRole("button", { name: "New entry" })).toBeNull();
  });

  it("keeps the filters and offers Retry after a server error", async () => {
    device.server.refuse("GET /logbook", 503, "service_unavailable");

    await renderTab("Logbook", device);

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Search the logbook")).toBeOnTheScreen();
  });
});

describe("the received time", () => {
  async function renderEntry(writtenMinutesAgo: number) {
    const authorship = buildAuthorship(writtenMinutesAgo);
    device.server.logEntries.put(
      buildLogEntry({ ...authorship, receivedAt: getTimeMinutesAgo(0) }),
    );
    await renderTab("Logbook", device);
  }

  it("is left out up to 2 minutes after writing", async () => {
    await renderEntry(2);

    expect(screen.queryByText(/^Received/)).toBeNull();
  });

  it("has its date when the entry was written on another day", async () => {
    await renderEntry(DAY_MINUTES);

    expect(screen.getByText("Received 12 Jan 14:30")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  beforeEach(async () => {
    device.server.logEntries.put(
      buildLogEntry({ text: "Handover note", category: "handover" }),
      buildLogEntry({ text: "100% pump note", createdAt: getTimeMinutesAgo(DAY_MINUTES) }),
      buildEntryAt("Old pump note", "2026-06-15T12:00:00-05:00"),
    );
    await renderTab("Logbook", device);
  });

  it("lists one category", async () => {
    await pressControl(/^Category:/);
    await pressControl("Handover", "radio");

    expect(listTexts(/ note$/)).toEqual(["Handover note"]);
  });

  it("lists yesterday", async () => {
    await pressControl(/^Date:/);
    await pressControl("Yesterday", "radio");

    expect(listTexts(/ note$/)).toEqual(["100% pump note"]);
  });

  it("searches the last 90 days and says so", async () => {
    await searchFor("pump");

    expect(listTexts(/ note$/)).toEqual(["100% pump note"]);
    expect(screen.getByText(/^Searching the last 90 days/)).toBeOnTheScreen();
  });

  it("searches within the chosen dates", async () => {
    await selectDates("2026-06-01", "2026-06-30");

    await searchFor("pump");

    expect(listTexts(/ note$/)).toEqual(["Old pump note"]);
  });

  it("searches for % as a literal character in the cache", async () => {
    await setConnected(device, false);

    await searchFor("%");

    expect(listTexts(/ note$/)).toEqual(["100% pump note"]);
  });

  it("says that a search covers only saved entries while offline", async () => {
    await setConnected(device, false);

    await searchFor("pump");

    expect(screen.getByText(/only entries saved on this phone/)).toBeOnTheScreen();
  });

  it("moves the first day when the last day is set before it", async () => {
    await selectDates("2027-01-10", "2027-01-05");

    expect(screen.getByRole("button", { name: "Date: 5 Jan" })).toBeOnTheScreen();
  });

  it("applies to an unsent entry", async () => {
    await setConnected(device, false);
    await submitEntry("Field work", "Unsent note");

    await searchFor("handover");

    expect(listTexts(/ note$/)).toEqual(["Handover note"]);
  });

  it("lists every entry again on Clear filters", async () => {
    await searchFor("nothing");

    await pressControl("Clear filters");
    await advanceTime(1_000);

    expect(screen.getAllByText(/ note$/)).toHaveLength(3);
  });
});

describe("on the day that clocks go back", () => {
  const DAY_ENTRIES = ["23:50 note", "Second 01:30 note", "First 01:30 note", "00:10 note"];

  beforeEach(() => {
    device.server.logEntries.put(
      buildEntryAt("Second 01:30 note", "2026-11-01T01:30:00-06:00"),
      buildEntryAt("00:10 note", "2026-11-01T00:10:00-05:00"),
      buildEntryAt("23:50 note", "2026-11-01T23:50:00-06:00"),
      buildEntryAt("First 01:30 note", "2026-11-01T01:30:00-05:00"),
    );
  });

  it("lists the entries in their true order under one heading", async () => {
    await renderTab("Logbook", device);

    expect(listTexts(/November| note$/)).toEqual(["Sunday 1 November 2026", ...DAY_ENTRIES]);
  });

  it("filters by all 25 hours of the day", async () => {
    device.server.logEntries.put(buildEntryAt("Next day's note", "2026-11-02T00:00:00-06:00"));
    await renderTab("Logbook", device);

    await selectDates("2026-11-01", "2026-11-01");

    expect(new Set(listTexts(/ note$/))).toEqual(new Set(DAY_ENTRIES));
  });
});
