import { fireEvent, screen } from "@testing-library/react-native";

import { buildAlarm, buildCrisis, buildEvent, buildTrafficFeature } from "../../test/factories";
import { openTab } from "../../test/navigation";
import { renderApp } from "../../test/render-app";
import { advanceTime, createTestDevice } from "../../test/test-device";

const mockRenderedNames = [];

/** Wraps a component, inside its `memo` if it has one, so that each of its renders is recorded. */
function mockRecordRenders(module, exportName, getName = () => exportName) {
  const component = module[exportName];
  function Recorder(props) {
    mockRenderedNames.push(getName(props));
    return (component.type ?? component)(props);
  }
  return { ...module, [exportName]: component.type ? { ...component, type: Recorder } : Recorder };
}

jest.mock("../components/alarms/alarm-row", () =>
  mockRecordRenders(
    jest.requireActual("../components/alarms/alarm-row"),
    "AlarmRow",
    ({ alarm }) => `AlarmRow ${alarm.id}`,
  ),
);
jest.mock("../components/shared/screen", () =>
  mockRecordRenders(
    jest.requireActual("../components/shared/screen"),
    "Screen",
    ({ title }) => `Screen ${title}`,
  ),
);
jest.mock("../components/shared/record-list", () =>
  mockRecordRenders(jest.requireActual("../components/shared/record-list"), "RecordList"),
);

function takeRenderedNames() {
  return mockRenderedNames.splice(0);
}

/** Sends 5,000 alarms within 10 s, in a message every 50 ms. */
async function floodAlarms(server, afterMessage) {
  for (let index = 0; index < 200; index += 1) {
    server.alarms.put(...Array.from({ length: 25 }, () => buildAlarm()));
    await advanceTime(50);
    afterMessage();
  }
}

it("shows cached content before any network response", async () => {
  const device = createTestDevice();
  device.server.events.put(buildEvent({ title: "Cached accident" }));
  (await renderApp({ device })).unmount();
  device.server.delay("*", 5_000);

  await renderApp({ device, user: null });
  await openTab("Events");

  expect(screen.getByText("Cached accident")).toBeOnTheScreen();
  expect(screen.getByText("Updating…")).toBeOnTheScreen();
});

it("renders one row and no other tab for one alarm update", async () => {
  const device = createTestDevice();
  device.server.alarms.put(
    ...["a", "b", "c"].map((id) => buildAlarm({ id, severity: "critical" })),
  );
  await renderApp({ device });
  for (const name of ["Events", "Alerts", "Logbook", "Alarms"]) await openTab(name);
  await advanceTime(1_000);
  takeRenderedNames();

  device.server.alarms.put(buildAlarm({ id: "b", severity: "critical", state: "cleared" }));
  await advanceTime(1_000);

  expect(takeRenderedNames()).toEqual(["Screen Alarms", "RecordList", "AlarmRow b"]);
});

it("renders the list at most 4 times a second during a flood of 5,000 alarms", async () => {
  const { device } = await renderApp();
  await openTab("Alarms");
  takeRenderedNames();
  const renderTimesMs = [];

  await floodAlarms(device.server, () => {
    const listRenders = takeRenderedNames().filter((name) => name === "RecordList");
    renderTimesMs.push(...listRenders.map(() => Date.now()));
  });

  const countsPerSecond = renderTimesMs.map(
    (startMs) => renderTimesMs.filter((time) => time >= startMs && time < startMs + 1_000).length,
  );
  expect(Math.max(...countsPerSecond)).toBe(4);
});

it("holds a search and its results during a flood", async () => {
  const device = createTestDevice();
  device.server.alarms.put(buildAlarm({ equipmentName: "Tunnel fan 3" }));
  await renderApp({ device });
  await openTab("Alarms");
  fireEvent.changeText(screen.getByLabelText("Search equipment"), "fan");
  await advanceTime(500);

  device.server.alarms.put(...Array.from({ length: 5_000 }, () => buildAlarm()));
  await advanceTime(1_000);

  expect(screen.getByLabelText("Search equipment")).toHaveDisplayValue("fan");
  expect(screen.getByText("Tunnel fan 3")).toBeOnTheScreen();
  expect(screen.queryByText("Signal controller 12")).toBeNull();
});

it("shows the crisis banner without waiting for a batch of alarms", async () => {
  const { device } = await renderApp();
  device.server.alarms.put(buildAlarm());
  device.server.alarms.put(...Array.from({ length: 5_000 }, () => buildAlarm()));

  device.server.crises.put(buildCrisis({ name: "Power cut" }));
  await advanceTime();

  expect(screen.getByRole("button", { name: "Crisis open: Power cut" })).toBeOnTheScreen();
});

it.each([
  ["no level", "free", 0],
  ["a level", "blocked", 1],
])(
  "for a traffic update that changes %s (%s), redraws the lines %i times",
  async (_, level, count) => {
    const device = createTestDevice();
    const drawnLines = new Set();
    const { MapView } = device.adapters;
    device.adapters.MapView = function RecordingMapView(props) {
      drawnLines.add(props.lines);
      return <MapView {...props} />;
    };
    device.server.traffic.put(buildTrafficFeature({ id: "a", level: "free" }));
    await renderApp({ device });
    await advanceTime(1_000);
    const initialCount = drawnLines.size;

    const measuredAt = "2027-01-12T20:30:01.000000Z";
    device.server.traffic.put(buildTrafficFeature({ id: "a", level, measuredAt }));
    await advanceTime(1_000);

    expect(drawnLines.size - initialCount).toBe(count);
  },
);
