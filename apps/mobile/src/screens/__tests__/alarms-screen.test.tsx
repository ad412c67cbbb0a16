import { fireEvent, screen } from "@testing-library/react-native";

import { buildAlarm, buildAlert, getTimeMinutesAgo } from "../../../test/factories";
import { openTab, pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";
import * as recordText from "../../utils/record-text";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function renderAlarms() {
  await renderApp({ device });
  await openTab("Alarms");
}

async function searchEquipment(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search equipment"), text);
  await advanceTime(1_000);
}

describe("the log", () => {
  it.each([
    ["active", "Signal controller 12, Field, COMM_LOSS, Major, Active since 14:10"],
    ["cleared", "Signal controller 12, Field, COMM_LOSS, Major, Cleared, 14:10 – 14:25"],
  ] as const)("reads an alarm that is %s as one sentence", async (state, expectedLabel) => {
    device.server.alarms.put(buildAlarm({ state }));

    await renderAlarms();

    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  });

  it("shows an alarm as cleared without a refresh", async () => {
    const alarm = buildAlarm();
    device.server.alarms.put(alarm);
    await renderAlarms();

    device.server.alarms.put({ ...alarm, state: "cleared", clearedAt: getTimeMinutesAgo(0) });
    await advanceTime(1_000);

    expect(screen.getByRole("button", { name: /Cleared, 14:10 – 14:30$/ })).toBeOnTheScreen();
  });

  it("says when there are no alarms", async () => {
    await renderAlarms();

    expect(screen.getByText("No alarms")).toBeOnTheScreen();
  });

  it("says when the log could not be loaded", async () => {
    device.server.refuse("GET /alarms", 500, "internal_error");

    await renderAlarms();

    expect(screen.getByText("This could not be loaded")).toBeOnTheScreen();
  });

  it("shows no zero counts before the alarms have loaded", async () => {
    device.server.delay("GET /alarms", 5_000);

    await renderAlarms();

    expect(screen.getByRole("checkbox", { name: "Unknown critical active" })).toBeOnTheScreen();
  });
});

describe("counts and filters", () => {
  beforeEach(async () => {
    device.server.alarms.put(
      buildAlarm({ equipmentName: "Pump", severity: "critical" }),
      buildAlarm({ equipmentName: "Recorder", severity: "major", equipmentKind: "system" }),
      buildAlarm({ equipmentName: "Détecteur", severity: "critical", state: "cleared" }),
    );
    await renderAlarms();
  });

  function getListedNames() {
    return screen.queryAllByText(/^(Pump|Recorder|Détecteur)$/).map((name) => name.props.children);
  }

  it("counts the active alarms by severity", () => {
    expect(screen.getAllByRole("checkbox").map((tile) => tile.props.accessibilityLabel)).toEqual([
      "1 critical active",
      "1 major active",
      "0 minor active",
    ]);
  });

  it("lists what a count counts when it is pressed", async () => {
    await pressControl("1 critical active", "checkbox");

    expect(getListedNames()).toEqual(["Pump"]);
  });

  it("filters by state", async () => {
    await pressControl("Cleared", "radio");

    expect(getListedNames()).toEqual(["Détecteur"]);
  });

  it("filters by equipment kind", async () => {
    await pressControl("Equipment kind: Any kind");
    await pressControl("System", "radio");

    expect(getListedNames()).toEqual(["Recorder"]);
  });

  it("searches by equipment name", async () => {
    await searchEquipment("detec");

    expect(getListedNames()).toEqual(["Détecteur"]);
  });

  it("names a search that matches nothing", async () => {
    await searchEquipment("tunnel");

    expect(screen.getByText("No alarms match “tunnel”")).toBeOnTheScreen();
  });

  it("empties the search on Clear filters", async () => {
    await searchEquipment("tunnel");

    await pressControl("Clear filters");

    expect(screen.getByLabelText("Search equipment")).toHaveDisplayValue("");
  });
});

describe("one piece of equipment's history", () => {
  beforeEach(async () => {
    device.server.alarms.put(
      buildAlarm({ code: "COMM_LOSS" }),
      buildAlarm({ code: "LAMP_OUT", state: "cleared", raisedAt: getTimeMinutesAgo(65) }),
      buildAlarm({ code: "DOOR_OPEN", raisedAt: getTimeMinutesAgo(25 * 60) }),
      buildAlarm({ code: "DISK_FULL", equipmentId: "recorder-2", equipmentName: "Recorder" }),
    );
    await renderAlarms();
    await pressControl(/COMM_LOSS/);
  });

  it("counts the alarms raised in 24 hours", () => {
    expect(screen.getByText("2 alarms raised in the last 24 hours")).toBeOnTheScreen();
  });

  it("leaves out other equipment", () => {
    expect(screen.getByText("LAMP_OUT")).toBeOnTheScreen();
    expect(screen.queryByText(/DISK_FULL/)).toBeNull();
  });

  it("says how long a cleared alarm lasted", () => {
    expect(screen.getByText("Lasted 1 h · Major")).toBeOnTheScreen();
  });
});

it("renders one row, and none of another tab, when one alarm changes", async () => {
  const pump = buildAlarm({ equipmentName: "Pump" });
  device.server.alarms.put(pump, buildAlarm(), buildAlarm());
  device.server.alerts.put(buildAlert());
  await renderApp({ device });
  await openTab("Alerts");
  await openTab("Alarms");
  // Every row builds its spoken label once per render.
  const buildSpokenLabel = jest.spyOn(recordText, "buildSpokenLabel");

  device.server.alarms.put({ ...pump, severity: "critical" });
  await advanceTime(1_000);

  expect(buildSpokenLabel.mock.calls.map(([parts]) => parts[0])).toEqual(["Pump"]);
});
