import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { buildCrisis, getTimeMinutesAgo, NOW_MS } from "../../../../test/factories";
import { pressControl, TAB_ROLE } from "../../../../test/navigation";
import { renderApp } from "../../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../../test/test-device";

const ANY_BANNER = /^(Crisis open ·|Offline,|Updating…|No data from the centre)/;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

/** Leaves a cache from 14:30 on the device. */
async function runAndQuit() {
  const { unmount } = await renderApp({ device });
  await advanceTime(10_000);
  unmount();
}

async function renderWithBothBanners() {
  device.server.crises.put(buildCrisis());
  await renderApp({ device });
  await act(async () => device.network.setConnected(false));
}

it("shows no banner while the data is current", async () => {
  await renderApp({ device });

  expect(screen.queryByText(ANY_BANNER)).toBeNull();
});

describe("offline", () => {
  it("gives the time of the data", async () => {
    await renderApp({ device });

    await act(async () => device.network.setConnected(false));
    await advanceTime(600_000);

    expect(screen.getByText("Offline, showing data from 14:30")).toBeOnTheScreen();
  });

  it("adds the date when the data is not from today", async () => {
    await runAndQuit();
    jest.setSystemTime(NOW_MS + 24 * 3_600_000);
    device.network.setConnected(false);

    await renderApp({ device });

    expect(screen.getByText("Offline, showing data from 12 Jan 14:30")).toBeOnTheScreen();
  });

  it("says when nothing has been saved", async () => {
    device.network.setConnected(false);

    await renderApp({ device });

    expect(screen.getByText("Offline, no data saved yet")).toBeOnTheScreen();
  });
});

it("marks cached data as updating until the first sync", async () => {
  await runAndQuit();
  device.server.delay("*", 5_000);

  await renderApp({ device });

  expect(screen.getByText("Updating…")).toBeOnTheScreen();
});

describe("when the centre's feed stops", () => {
  beforeEach(async () => {
    device.server.centreLastSeenAt = getTimeMinutesAgo(0);
    await renderApp({ device });
  });

  it("says nothing for the first 5 minutes", async () => {
    await advanceTime(290_000);

    expect(screen.queryByText(ANY_BANNER)).toBeNull();
  });

  it("gives the time of the last contact after 5 minutes", async () => {
    await advanceTime(320_000);

    expect(screen.getByText("No data from the centre since 14:30")).toBeOnTheScreen();
  });

  it("removes the banner when the feed returns", async () => {
    await advanceTime(320_000);

    device.server.centreLastSeenAt = undefined;
    await advanceTime(15_000);

    expect(screen.queryByText(ANY_BANNER)).toBeNull();
  });
});

describe("during a crisis", () => {
  it("puts the crisis banner above the offline banner", async () => {
    await renderWithBothBanners();

    const [firstBanner, secondBanner] = screen.getAllByText(ANY_BANNER);
    expect(firstBanner).toHaveTextContent("Crisis open · River flooding");
    expect(secondBanner).toHaveTextContent("Offline, showing data from 14:30");
  });

  it("opens the Crisis tab from the banner on any screen", async () => {
    await renderWithBothBanners();
    await pressControl("Profile");

    await pressControl("Crisis open: River flooding");

    expect(screen.getByRole(TAB_ROLE, { name: "Crisis" })).toBeSelected();
  });

  it("does not let the banner leave a form", async () => {
    await renderWithBothBanners();

    await pressControl("Report here");

    expect(screen.getByText("Crisis open · River flooding")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Crisis open/ })).toBeNull();
  });

  it("speaks each banner once", async () => {
    const announce = jest.mocked(
      Platform.OS === "ios"
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility,
    );
    announce.mockClear();
    await renderWithBothBanners();

    await pressControl("Profile");

    const announcements = announce.mock.calls.filter(([text]) => text.startsWith("Crisis open"));
    expect(announcements).toHaveLength(1);
  });
});

describe("with 200% text", () => {
  it("lets the offline banner wrap, so that its time is never cut off", async () => {
    await renderWithBothBanners();

    expect(screen.getByText(/^Offline,/).props.numberOfLines).toBeUndefined();
  });

  it("limits both banners to 135%, which leaves room for the content", async () => {
    await renderWithBothBanners();

    const limits = screen.getAllByText(ANY_BANNER).map((text) => text.props.maxFontSizeMultiplier);
    expect(limits).toEqual([1.35, 1.35]);
  });

  it("keeps tab labels at their size, so that six fit in 320 pt", async () => {
    await renderWithBothBanners();

    expect(screen.getByText("Logbook")).toHaveProp("allowFontScaling", false);
  });
});
