import { screen } from "@testing-library/react-native";

import { buildAlarm, buildCrisis, buildLogEntry } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import { renderTab, setConnected } from "../../../test/record-screens";
import { createTestDevice, type TestDevice } from "../../../test/test-device";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

describe.each([
  { tab: "Alarms", route: "GET /alarms", rowText: "Tunnel fan 2" },
  { tab: "Logbook", route: "GET /logbook", rowText: "Barrier repaired." },
])("the $tab tab", ({ tab, route, rowText }) => {
  beforeEach(() => {
    device.server.alarms.put(buildAlarm({ equipmentName: "Tunnel fan 2" }));
    device.server.logEntries.put(buildLogEntry({ text: "Barrier repaired." }));
  });

  it("shows a skeleton while loading", async () => {
    device.server.delay(route, 5_000);

    await renderTab(tab, device);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("says that nothing is saved when offline without a cache", async () => {
    device.network.setConnected(false);

    await renderTab(tab, device);

    expect(screen.getByText("Not available offline")).toBeOnTheScreen();
  });

  it("keeps its rows when the connection drops", async () => {
    await renderTab(tab, device);

    await setConnected(device, false);

    expect(screen.getByText(rowText)).toBeOnTheScreen();
  });
});

it("does not claim in the Logbook that no crisis is open before the crises have loaded", async () => {
  device.network.setConnected(false);

  await renderTab("Logbook", device);

  expect(screen.getByRole("button", { name: "Crisis logbook, Not loaded yet" })).toBeOnTheScreen();
});

describe("the Crisis tab", () => {
  beforeEach(() => {
    device.server.crises.put(buildCrisis());
  });

  it("shows a skeleton while its entries load", async () => {
    device.server.delay("GET /crisis/:id/entries", 5_000);

    await renderTab("Crisis", device);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("offers Retry after a server error", async () => {
    device.server.refuse("GET /crisis/:id/entries", 503, "service_unavailable");

    await renderTab("Crisis", device);

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});

describe("the list of crises", () => {
  async function renderCrises() {
    await renderTab("Logbook", device);
    await pressControl(/^Crisis logbook, /);
  }

  it("says when none has been closed", async () => {
    await renderCrises();

    expect(screen.getByRole("heading", { name: "No closed crises" })).toBeOnTheScreen();
  });

  it("does not claim that no crisis is open after a server error", async () => {
    device.server.refuse("GET /crisis", 503, "service_unavailable");

    await renderCrises();

    expect(screen.getByText("This could not be loaded")).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "No crisis open" })).toBeNull();
  });
});
