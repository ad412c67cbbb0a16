import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildEvent, buildMedia } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import {
  listTexts,
  pushChange,
  renderTab,
  setConnected,
  submitReport,
} from "../../../test/record-screens";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function selectStatus(label: string) {
  await pressControl(/^Status:/);
  await pressControl(label, "radio");
}

describe("the list", () => {
  it("reads a row as one sentence", async () => {
    const media = [buildMedia(), buildMedia(), buildMedia({ kind: "video", durationSec: 24 })];
    device.server.events.put(buildEvent({ status: "inProgress", media, commentCount: 4 }));

    await renderTab("Events", device);

    const name =
      "Accident, Now, Kennedy Expy, In progress, Incident, 2 photos and 1 video, 4 comments";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("puts the newest update first", async () => {
    device.server.events.put(
      buildEvent({ title: "Older event" }),
      buildEvent({ title: "Newer event" }),
    );

    await renderTab("Events", device);

    expect(listTexts(/er event$/)).toEqual(["Newer event", "Older event"]);
  });

  it("removes an event when the centre closes it", async () => {
    const event = buildEvent();
    device.server.events.put(event);
    await renderTab("Events", device);

    await pushChange(() => device.server.events.put({ ...event, status: "closed" }));

    expect(screen.getByText("No current events")).toBeOnTheScreen();
  });

  it("reloads when pulled down", async () => {
    await renderTab("Events", device);
    device.server.silenceSockets();
    device.server.events.put(buildEvent());

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await advanceTime(1_000);

    expect(screen.getByRole("button", { name: /^Accident, / })).toBeOnTheScreen();
  });
});

describe("without rows", () => {
  it("shows a skeleton while loading", async () => {
    device.server.delay("GET /events", 5_000);

    await renderTab("Events", device);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("says that there are no current events", async () => {
    await renderTab("Events", device);

    expect(screen.getByText("No current events")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    device.server.events.put(buildEvent());
    device.server.refuse("GET /events", 503, "service_unavailable");
    await renderTab("Events", device);
    device.server.clearFaults();

    await pressControl("Retry");

    expect(screen.getByRole("button", { name: /^Accident, / })).toBeOnTheScreen();
  });

  it("says that nothing is saved when offline without a cache", async () => {
    device.network.setConnected(false);

    await renderTab("Events", device);

    expect(screen.getByText("Not available offline")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  beforeEach(async () => {
    device.server.events.put(
      buildEvent({ title: "Closed event", status: "closed" }),
      buildEvent({ title: "Reported event", status: "reported" }),
      buildEvent({ title: "Measure event", kind: "measure", category: "roadworks" }),
    );
    await renderTab("Events", device);
  });

  it("lists one kind", async () => {
    await pressControl("Measures", "radio");

    expect(listTexts(/ event$/)).toEqual(["Measure event"]);
  });

  it("lists one status", async () => {
    await selectStatus("Reported");

    expect(listTexts(/ event$/)).toEqual(["Reported event"]);
  });

  it("loads closed events from the server", async () => {
    await selectStatus("Closed");

    expect(listTexts(/ event$/)).toEqual(["Closed event"]);
  });

  it("lists every current event again on Clear filters", async () => {
    await selectStatus("In progress");

    await pressControl("Clear filters");

    expect(listTexts(/ event$/)).toEqual(["Measure event", "Reported event"]);
  });
});

describe("offline", () => {
  beforeEach(async () => {
    device.server.events.put(buildEvent());
    await renderTab("Events", device);
    await setConnected(device, false);
  });

  it("keeps the cached rows", () => {
    expect(screen.getByRole("button", { name: /^Accident, / })).toBeOnTheScreen();
  });

  it("shows a row's clock time instead of its age", () => {
    expect(screen.getByText("14:30")).toBeOnTheScreen();
  });

  it("tags an unsent report as pending", async () => {
    await submitReport("Debris");

    expect(screen.getByRole("button", { name: /^Debris, .*, Pending, / })).toBeOnTheScreen();
  });

  it("applies the filters to an unsent report", async () => {
    await submitReport("Debris");

    await pressControl("Measures", "radio");

    expect(screen.getByText("No matching events")).toBeOnTheScreen();
  });

  it("lists a report once, as reported, after it is sent", async () => {
    await submitReport("Debris");

    await setConnected(device, true);
    await advanceTime(1_000);

    expect(screen.getByRole("button", { name: /^Debris, / })).toHaveAccessibleName(/, Reported, /);
  });
});
