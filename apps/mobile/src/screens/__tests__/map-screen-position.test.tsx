import { act, fireEvent, screen } from "@testing-library/react-native";

import { NOW_MS } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { createTestDevice } from "../../../test/test-device";

const REGION_CENTRE = { text: "41.8800, -87.6750" };
const USER_POSITION = { text: "41.8850, -87.6450" };
const FIX = { lat: 41.885, lng: -87.645, accuracyMetres: 8, timestampMs: NOW_MS };
const DISTANT_FIX = { ...FIX, lat: 43.04, lng: -87.91 };
const PANNED_BOUNDS = { west: -87.72, south: 41.9, east: -87.7, north: 41.92 };

function renderMapWith(location) {
  const device = createTestDevice();
  Object.assign(device.location, location);
  return renderApp({ device });
}

function getMap() {
  return screen.getByLabelText("Traffic map");
}

describe("on opening", () => {
  it("centres on a position inside the area", async () => {
    await renderMapWith({ fix: FIX });

    expect(getMap()).toHaveAccessibilityValue(USER_POSITION);
  });

  it.each([
    ["location is denied", { permission: "denied" }],
    ["the user is far away", { fix: DISTANT_FIX }],
    ["no fix arrives", { fix: null }],
  ])("centres on the area when %s", async (_, location) => {
    await renderMapWith(location);

    expect(getMap()).toHaveAccessibilityValue(REGION_CENTRE);
  });

  it("leaves the camera alone when the first fix arrives after a pan", async () => {
    const { device } = await renderMapWith({ fix: null });
    fireEvent(getMap(), "boundsChange", PANNED_BOUNDS);

    act(() => device.location.emitFix(FIX));

    expect(getMap()).not.toHaveAccessibilityValue(USER_POSITION);
  });
});

describe("Show my position", () => {
  it("asks for permission, then centres on the position", async () => {
    await renderMapWith({ permission: "undetermined", fix: FIX });

    await pressControl("Show my position");

    expect(getMap()).toHaveAccessibilityValue(USER_POSITION);
  });

  it("centres on a fix that arrives later, even after a pan", async () => {
    const { device } = await renderMapWith({ fix: null });
    fireEvent(getMap(), "boundsChange", PANNED_BOUNDS);
    await pressControl("Show my position");

    act(() => device.location.emitFix(FIX));

    expect(getMap()).toHaveAccessibilityValue(USER_POSITION);
  });

  it("leads to the phone's settings when location is denied", async () => {
    const { device } = await renderMapWith({ permission: "denied" });

    await pressControl("Show my position");

    expect(device.dialogs.settingsOpenCount).toBe(1);
  });

  it("says when the phone's location is off", async () => {
    const { device } = await renderMapWith({
      watchPosition: () => Promise.reject(new Error("Location is off")),
    });

    await pressControl("Show my position");

    expect(device.dialogs.confirmations).toMatchObject([{ title: "Location is turned off" }]);
  });

  it("says when the user is outside the area", async () => {
    await renderMapWith({ fix: DISTANT_FIX });

    await pressControl("Show my position");

    expect(screen.getByText("You are outside the supervised area")).toBeOnTheScreen();
  });
});

describe("Report here", () => {
  it("opens the form at an accurate position", async () => {
    await renderMapWith({ fix: FIX });

    await pressControl("Report here");

    expect(screen.getByText("Your position, within 8 m")).toBeOnTheScreen();
  });

  it("opens the pin picker at the map's centre without a position", async () => {
    await renderMapWith({ permission: "denied" });
    fireEvent(getMap(), "boundsChange", PANNED_BOUNDS);

    await pressControl("Report here");

    expect(screen.getByLabelText("Map for placing the pin")).toHaveAccessibilityValue({
      text: "41.9100, -87.7100",
    });
  });
});
