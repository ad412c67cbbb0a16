import { fireEvent, screen, within } from "@testing-library/react-native";

import {
  buildCrisis,
  buildCrisisEntry,
  buildUser,
  getTimeMinutesAgo,
} from "../../../test/factories";
import { openTab, pressControl, TAB_ROLE } from "../../../test/navigation";
import {
  buildAuthorship,
  pushChange,
  renderTab,
  setConnected,
  submitEntry,
} from "../../../test/record-screens";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

const CLOSED_NOTICE = "This crisis is closed and read-only.";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function closeCrisisOnServer() {
  return pushChange(() =>
    device.server.crises.put(buildCrisis({ id: "crisis-1", status: "closed" })),
  );
}

describe("opening a crisis", () => {
  function getSubmitButton() {
    return within(screen.getByLabelText("Open a crisis")).getByRole("button", {
      name: "Open crisis",
    });
  }

  async function submitName(name: string) {
    fireEvent.changeText(screen.getByLabelText("Crisis name"), name);
    fireEvent.press(getSubmitButton());
    await advanceTime(1_000);
  }

  beforeEach(async () => {
    await renderTab("Logbook", device, buildUser("supervisor"));
    await pressControl("Open crisis");
  });

  it("adds the Crisis tab after confirmation", async () => {
    await submitName(" Tunnel fire ");

    expect(device.server.crises.list()).toMatchObject([{ name: "Tunnel fire", status: "open" }]);
    expect(screen.getByRole(TAB_ROLE, { name: "Crisis" })).toBeOnTheScreen();
  });

  it("opens nothing when the confirmation is cancelled", async () => {
    device.dialogs.nextAnswer = false;

    await submitName("Tunnel fire");

    expect(device.server.crises.list()).toEqual([]);
  });

  it.each([
    ["a blank name", "  ", "Give the crisis a name."],
    ["a name over the limit", "x".repeat(121), "Use 120 characters or fewer."],
  ])("refuses %s", async (_, name, expectedError) => {
    await submitName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("is disabled while offline", async () => {
    await setConnected(device, false);

    expect(getSubmitButton()).toBeDisabled();
  });

  it("explains that another crisis is already open", async () => {
    device.server.refuse("POST /crisis", 409, "crisis_already_open");

    await submitName("Tunnel fire");

    expect(device.dialogs.messages).toEqual([
      { title: "Crisis not opened", message: "A crisis is already open." },
    ]);
  });

  it("keeps the typed name when the sheet is closed and opened again", async () => {
    fireEvent.changeText(screen.getByLabelText("Crisis name"), "Tunnel fire");

    await pressControl("Close");
    await pressControl("Open crisis");

    expect(screen.getByLabelText("Crisis name")).toHaveDisplayValue("Tunnel fire");
  });
});

describe("an open crisis", () => {
  beforeEach(() => {
    device.server.crises.put(buildCrisis({ id: "crisis-1" }));
  });

  it("shows its name, opening time and duration", async () => {
    await renderTab("Crisis", device);

    expect(screen.getByRole("heading", { name: "River flooding" })).toBeOnTheScreen();
    expect(screen.getByText("Opened 13:00 · 1 h 30 min")).toBeOnTheScreen();
  });

  it("shows both times of an entry that arrived late", async () => {
    device.server.crisisEntries.put(
      buildCrisisEntry({ ...buildAuthorship(45), receivedAt: getTimeMinutesAgo(0) }),
    );

    await renderTab("Crisis", device);

    expect(screen.getByText("13:45", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText("Received 14:30")).toBeOnTheScreen();
  });

  it("takes an entry from an external user", async () => {
    await renderTab("Crisis", device, buildUser("external"));

    await submitEntry("Request", "Two more crews.");

    expect(screen.getByLabelText("You, just now, Request, Two more crews.")).toBeOnTheScreen();
  });

  it("has no Close crisis button for a field agent", async () => {
    await renderTab("Crisis", device);

    expect(screen.queryByRole("button", { name: "Close crisis" })).toBeNull();
  });

  it("is closed by a supervisor after confirmation", async () => {
    await renderTab("Crisis", device, buildUser("supervisor"));

    await pressControl("Close crisis");

    expect(device.dialogs.confirmations).toMatchObject([{ title: "Close this crisis?" }]);
    expect(device.server.crises.list()).toMatchObject([{ status: "closed" }]);
  });

  it("can be closed while another list fails to sync", async () => {
    device.server.refuse("GET /alarms", 503, "service_unavailable");
    await renderTab("Crisis", device, buildUser("supervisor"));

    await pressControl("Close crisis");

    expect(device.server.crises.get("crisis-1")?.status).toBe("closed");
  });

  it("cannot be closed while offline", async () => {
    await renderTab("Crisis", device, buildUser("supervisor"));
    await setConnected(device, false);

    await pressControl("Close crisis");

    expect(device.dialogs.messages).toEqual([
      { title: "You are offline", message: "You need a connection to close a crisis." },
    ]);
  });

  it("becomes read-only when it closes while staff read it", async () => {
    await renderTab("Crisis", device);

    await closeCrisisOnServer();

    expect(screen.getByText(CLOSED_NOTICE)).toBeOnTheScreen();
  });

  it("leaves staff on another tab where they are when it closes", async () => {
    await renderTab("Crisis", device);
    await openTab("Events");

    await closeCrisisOnServer();

    expect(screen.getByRole(TAB_ROLE, { name: "Events" })).toBeSelected();
  });

  it("leaves an external user's screen when it closes", async () => {
    await renderTab("Crisis", device, buildUser("external"));

    await closeCrisisOnServer();

    expect(screen.getByText("No crisis open")).toBeOnTheScreen();
  });

  it("does not list an unsent entry that was written for an earlier crisis", async () => {
    await renderTab("Crisis", device);
    device.server.refuse("POST /crisis/:id/entries", 409, "crisis_closed");
    await submitEntry("Action", "Pump 2 has stopped.");
    await openTab("Events");
    await closeCrisisOnServer();

    await pushChange(() => device.server.crises.put(buildCrisis({ name: "Tunnel fire" })));
    await openTab("Crisis");

    expect(screen.getByText("No entries yet")).toBeOnTheScreen();
  });

  it("invites the first entry while it has none", async () => {
    await renderTab("Crisis", device);

    expect(screen.getByRole("heading", { name: "No entries yet" })).toBeOnTheScreen();
  });

  it("is reached from the Logbook's crisis row", async () => {
    await renderTab("Logbook", device);

    await pressControl("Crisis logbook, River flooding");
    await pressControl(/^River flooding, .*, open$/);

    expect(screen.getByRole(TAB_ROLE, { name: "Crisis" })).toBeSelected();
  });
});

describe("with no crisis open", () => {
  async function renderCrises() {
    await renderTab("Logbook", device);
    await pressControl("Crisis logbook, No crisis open");
  }

  it("says so", async () => {
    await renderCrises();

    expect(screen.getByRole("heading", { name: "No crisis open" })).toBeOnTheScreen();
  });

  it("has no Open crisis button for a field agent", async () => {
    await renderTab("Logbook", device);

    expect(screen.queryByRole("button", { name: "Open crisis" })).toBeNull();
  });

  it("shows a closed crisis's entries without any way to change them", async () => {
    device.server.crises.put(buildCrisis({ id: "crisis-1", status: "closed" }));
    device.server.crisisEntries.put(
      buildCrisisEntry({ ...buildAuthorship(6), text: "All clear." }),
    );
    await renderCrises();

    await pressControl("River flooding, 13:00 – 14:25 · 1 h 25 min, closed");

    expect(screen.getByText("All clear.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(New entry|Delete)/ })).toBeNull();
  });
});
