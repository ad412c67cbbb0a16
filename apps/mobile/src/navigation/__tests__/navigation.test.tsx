import { screen } from "@testing-library/react-native";

import { sendReportOffline } from "../../../test/compose";
import { buildAlarm, buildAlert, buildCrisis, buildUser } from "../../../test/factories";
import { openTab, pressControl, TAB_ROLE } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

const STAFF_TABS = ["Map", "Events", "Alerts", "Alarms", "Logbook"];

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function getTabLabels() {
  return screen
    .queryAllByRole(TAB_ROLE, { name: /^(Map|Events|Alerts|Alarms|Logbook|Crisis)(,|$)/ })
    .map((tab) => tab.props.accessibilityLabel);
}

async function putCrisis(status: "open" | "closed") {
  device.server.crises.put(buildCrisis({ id: "crisis-1", status }));
  await advanceTime(1_000);
}

describe("staff", () => {
  it("have no Crisis tab while no crisis is open", async () => {
    await renderApp({ device });

    expect(getTabLabels()).toEqual(STAFF_TABS);
  });

  it("get the Crisis tab when a crisis opens", async () => {
    await renderApp({ device });

    await putCrisis("open");

    expect(getTabLabels()).toEqual([...STAFF_TABS, "Crisis"]);
  });

  it("lose the Crisis tab when the crisis closes, and are told why", async () => {
    await putCrisis("open");
    await renderApp({ device });

    await putCrisis("closed");

    expect(getTabLabels()).toEqual(STAFF_TABS);
    expect(screen.getByText("Crisis closed: River flooding")).toBeOnTheScreen();
  });
});

describe("an external user", () => {
  const user = buildUser("external");

  it("sees no tabs without a crisis", async () => {
    await renderApp({ device, user });

    expect(screen.getByText("No crisis open")).toBeOnTheScreen();
    expect(getTabLabels()).toEqual([]);
  });

  it.each(["Profile", "Outbox"])("can open %s without a crisis", async (title) => {
    await renderApp({ device, user });

    await pressControl(title);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("gets only Map and Crisis when a crisis opens", async () => {
    await renderApp({ device, user });

    await putCrisis("open");

    expect(getTabLabels()).toEqual(["Map", "Crisis"]);
  });

  it("leaves the entry form when the crisis closes", async () => {
    await putCrisis("open");
    await renderApp({ device, user });
    await openTab("Crisis");
    await pressControl("New entry");

    await putCrisis("closed");

    expect(screen.getByText("No crisis open")).toBeOnTheScreen();
  });

  it("gets the tabs again for a later crisis", async () => {
    await putCrisis("open");
    await renderApp({ device, user });
    await pressControl("Crisis open: River flooding");
    await putCrisis("closed");

    device.server.crises.put(buildCrisis({ id: "crisis-2" }));
    await advanceTime(1_000);

    expect(getTabLabels()).toEqual(["Map", "Crisis"]);
  });
});

describe("badges", () => {
  it("count unacknowledged warning and critical alerts", async () => {
    device.server.alerts.put(
      buildAlert({ severity: "critical" }),
      buildAlert({ severity: "warning" }),
      buildAlert({ severity: "warning", acknowledged: true }),
      buildAlert({ severity: "info" }),
    );

    await renderApp({ device });

    expect(getTabLabels()).toContain("Alerts, 2 not acknowledged");
  });

  it("count active critical alarms", async () => {
    device.server.alarms.put(
      buildAlarm({ severity: "critical" }),
      buildAlarm({ severity: "critical", state: "cleared" }),
      buildAlarm({ severity: "major" }),
    );

    await renderApp({ device });

    expect(getTabLabels()).toContain("Alarms, 1 critical");
  });

  it("count unsent items in the header", async () => {
    await renderApp({ device });

    await sendReportOffline(device);

    expect(screen.getByRole("button", { name: "Outbox, 1 unsent" })).toBeOnTheScreen();
  });
});
