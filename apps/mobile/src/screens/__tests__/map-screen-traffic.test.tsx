import { screen, within } from "@testing-library/react-native";

import {
  buildTrafficFeature,
  formatServerTime,
  getTimeMinutesAgo,
  NOW_MS,
} from "../../../test/factories";
import { FakeMapView } from "../../../test/fake-map-view";
import { pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice } from "../../../test/test-device";

const MINUTE_MS = 60_000;
const RED = "#EF4444";
const GREEN = "#22C55E";
const GREY = "#9CA3AF";

function buildQueue(overrides) {
  return buildTrafficFeature({ id: "queue", level: "congested", ...overrides });
}

function renderMapWith(segment, device = createTestDevice()) {
  device.server.traffic.put(segment);
  return renderApp({ device });
}

function getLineColors() {
  return screen.queryAllByTestId("map-line").map((line) => line.props.style.backgroundColor);
}

describe("live traffic", () => {
  it("draws a segment in its level's colour", async () => {
    await renderMapWith(buildQueue());

    expect(getLineColors()).toEqual([RED]);
  });

  it("gives the time of the latest reading", async () => {
    await renderMapWith(buildQueue({ measuredAt: getTimeMinutesAgo(1) }));

    expect(screen.getByRole("button", { name: "Legend. Traffic at 14:29" })).toBeOnTheScreen();
  });

  it("recolours a segment whose level changes", async () => {
    const { device } = await renderMapWith(buildQueue());

    device.server.traffic.put(buildQueue({ level: "free" }));
    await advanceTime(MINUTE_MS);

    expect(getLineColors()).toEqual([GREEN]);
  });

  it("re-renders no line for an update that changes no level", async () => {
    const device = createTestDevice();
    device.adapters.MapView = jest.fn(FakeMapView);
    await renderMapWith(buildQueue({ measuredAt: getTimeMinutesAgo(1) }), device);
    device.adapters.MapView.mockClear();

    device.server.traffic.put(buildQueue({ measuredAt: getTimeMinutesAgo(0) }));
    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Traffic at 14:30")).toBeOnTheScreen();
    expect(device.adapters.MapView).not.toHaveBeenCalled();
  });
});

describe("stale traffic", () => {
  it("draws a 20-minute-old reading grey and says why", async () => {
    await renderMapWith(buildQueue({ measuredAt: getTimeMinutesAgo(20) }));

    expect(getLineColors()).toEqual([GREY]);
    expect(screen.getByText("No traffic data since 14:10, so roads are grey")).toBeOnTheScreen();
  });

  it.each([
    [59_000, RED],
    [61_000, GREY],
  ])(
    "draws a 14-minute-old reading, %d ms later and untouched, as %s",
    async (elapsedMs, expected) => {
      await renderMapWith(buildQueue({ measuredAt: getTimeMinutesAgo(14) }));

      await advanceTime(elapsedMs);

      expect(getLineColors()).toEqual([expected]);
    },
  );

  it.each([
    ["fast", -20, 1, RED],
    ["slow", 20, 16, GREY],
  ])(
    "judges age by the server's clock when the phone's is 20 minutes %s",
    async (_, offsetMinutes, ageMinutes, expected) => {
      const device = createTestDevice();
      device.server.clockOffsetMs = offsetMinutes * MINUTE_MS;
      const measuredAt = formatServerTime(NOW_MS + (offsetMinutes - ageMinutes) * MINUTE_MS);

      await renderMapWith(buildQueue({ measuredAt }), device);

      expect(getLineColors()).toEqual([expected]);
    },
  );
});

describe("missing traffic", () => {
  it("says that traffic is loading", async () => {
    const device = createTestDevice();
    device.server.delay("GET /traffic", 5_000);

    await renderMapWith(buildQueue(), device);

    expect(screen.getByText("Loading traffic…")).toBeOnTheScreen();
  });

  it("says when the centre has sent none", async () => {
    await renderApp();

    expect(screen.getByText("No traffic data")).toBeOnTheScreen();
  });

  it("loads the traffic on Retry after a failure", async () => {
    const device = createTestDevice();
    device.server.refuse("GET /traffic", 503, "service_unavailable");
    await renderMapWith(buildQueue(), device);
    device.server.clearFaults();

    await pressControl("Retry");

    expect(getLineColors()).toEqual([RED]);
  });

  it("explains an empty map when offline without a cache", async () => {
    const device = createTestDevice();
    device.network.setConnected(false);

    await renderMapWith(buildQueue(), device);

    expect(screen.getByText("The map will load when you are back online")).toBeOnTheScreen();
  });
});

describe("legend", () => {
  it("is closed after a report, so that it does not cover the new pin", async () => {
    await renderApp();
    await pressControl(/^Legend/);

    await pressControl("Report here");
    await pressControl("Close");

    expect(screen.queryByLabelText("Legend")).toBeNull();
  });

  it("names each level and kind of pin once opened", async () => {
    await renderApp();

    await pressControl(/^Legend/);

    const texts = within(screen.getByLabelText("Legend")).getAllByRole("text");
    expect(texts.map((text) => text.props.children)).toEqual([
      "Free",
      "Dense",
      "Congested",
      "Blocked",
      "Unknown",
      "Incident",
      "Measure",
      "Pending",
      "Grey after 15 minutes without data",
    ]);
  });
});
