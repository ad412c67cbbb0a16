import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildAlert, getTimeMinutesAgo } from "../../../test/factories";
import { openTab, pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function renderAlerts() {
  const app = await renderApp({ device });
  await openTab("Alerts");
  return app;
}

describe("the list", () => {
  it("reads each alert as one sentence, most severe first", async () => {
    device.server.alerts.put(
      buildAlert({ severity: "info", message: "Evening plan", acknowledged: true }),
      buildAlert({ severity: "critical", message: "Wrong-way vehicle" }),
      buildAlert({ severity: "warning", message: "Long queue" }),
    );

    await renderAlerts();

    const rows = screen.getAllByRole("button", { name: /Since/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Critical, Since 14:10, Wrong-way vehicle, Travel times, Not acknowledged",
      "Warning, Since 14:10, Long queue, Travel times, Not acknowledged",
      "Info, Since 14:10, Evening plan, Travel times, Acknowledged",
    ]);
  });

  it("shows a skeleton while loading", async () => {
    device.server.delay("GET /alerts", 5_000);

    await renderAlerts();

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("says when no alert is open", async () => {
    await renderAlerts();

    expect(screen.getByText("No open alerts")).toBeOnTheScreen();
    expect(screen.queryByText(/may be out of date/)).toBeNull();
  });

  it("does not present an empty list as all clear while the centre is silent", async () => {
    device.server.centreLastSeenAt = getTimeMinutesAgo(6);

    await renderAlerts();

    expect(screen.getByText(/does not mean that all is clear/)).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    device.server.alerts.put(buildAlert({ message: "Long queue" }));
    device.server.refuse("GET /alerts", 500, "internal_error");
    await renderAlerts();
    device.server.clearFaults();

    await pressControl("Retry");

    expect(screen.getByText("Long queue")).toBeOnTheScreen();
  });

  it("says that nothing is saved when offline without a cache", async () => {
    device.network.setConnected(false);

    await renderAlerts();

    expect(screen.getByText("Not available offline")).toBeOnTheScreen();
  });

  it("shows cached alerts after an offline start", async () => {
    device.server.alerts.put(buildAlert({ message: "Long queue" }));
    const { unmount } = await renderAlerts();
    await advanceTime(10_000);
    unmount();
    device.network.setConnected(false);

    await renderAlerts();

    expect(screen.getByText("Long queue")).toBeOnTheScreen();
  });

  it("shows the spinner during a pull to refresh", async () => {
    await renderAlerts();
    device.server.delay("GET /alerts", 1_000);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  });

  it("filters by severity", async () => {
    device.server.alerts.put(
      buildAlert({ severity: "critical", message: "Wrong-way vehicle" }),
      buildAlert({ severity: "warning", message: "Long queue" }),
    );
    await renderAlerts();

    await pressControl("Critical 1", "radio");

    expect(screen.getByText("Wrong-way vehicle")).toBeOnTheScreen();
    expect(screen.queryByText("Long queue")).toBeNull();
  });

  it("clears a filter that matches nothing", async () => {
    device.server.alerts.put(buildAlert({ severity: "warning", message: "Long queue" }));
    await renderAlerts();
    await pressControl("Info 0", "radio");

    await pressControl("Clear filters");

    expect(screen.getByText("Long queue")).toBeOnTheScreen();
  });
});

describe("the detail", () => {
  async function renderDetail(alert = buildAlert()) {
    device.server.alerts.put(alert);
    await renderAlerts();
    await pressControl(/Since/);
    return alert;
  }

  it("shows the source, the start and the duration", async () => {
    await renderDetail();

    expect(screen.getByLabelText("Source: Travel times")).toBeOnTheScreen();
    expect(screen.getByLabelText("Started: 14:10")).toBeOnTheScreen();
    expect(screen.getByLabelText("Open for: 20 min")).toBeOnTheScreen();
  });

  it.each([
    ["critical", "Critical"],
    ["warning", "Warning"],
    ["info", "Info"],
  ] as const)("names the severity %s", async (severity, expectedLabel) => {
    await renderDetail(buildAlert({ severity }));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("collapses a long message above the facts", async () => {
    await renderDetail(buildAlert({ message: "Long ".repeat(800) }));

    expect(screen.getByText(/^Long /)).toHaveProp("numberOfLines", 6);
  });

  it("expands a long message on Show more", async () => {
    await renderDetail(buildAlert({ message: "Long ".repeat(800) }));

    await pressControl("Show more");

    expect(screen.getByText(/^Long /)).not.toHaveProp("numberOfLines");
  });

  it("shows when the alert expires", async () => {
    await renderDetail(buildAlert({ expiresAt: getTimeMinutesAgo(-30) }));

    expect(screen.getByLabelText("Expires: 15:00")).toBeOnTheScreen();
  });

  it("keeps the duration ticking", async () => {
    await renderDetail();

    await advanceTime(120_000);

    expect(screen.getByLabelText("Open for: 22 min")).toBeOnTheScreen();
  });

  it("shows an acknowledgement live", async () => {
    const alert = await renderDetail();

    device.server.alerts.put({ ...alert, acknowledged: true });
    await advanceTime(1_000);

    expect(screen.getByText("Acknowledged")).toBeOnTheScreen();
  });

  it("says that the alert ended while on screen", async () => {
    const alert = await renderDetail();

    device.server.alerts.put({ ...alert, endedAt: getTimeMinutesAgo(0) });
    await advanceTime(1_000);

    expect(screen.getByText("This alert has ended.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Lasted: 20 min")).toBeOnTheScreen();
  });
});
