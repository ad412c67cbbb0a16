import { act, fireEvent, screen } from "@testing-library/react-native";

import { enterText, openReportForm } from "../../../test/compose";
import { buildEvent, getTimeMinutesAgo, NOW_MS } from "../../../test/factories";
import { openTab, pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";
import type { PositionFix } from "../../adapters/types";

const LOCATING_TIMEOUT_MS = 8_000;

function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return { lat: 41.885, lng: -87.645, accuracyMetres: 8, timestampMs: Date.now(), ...overrides };
}

function createDeviceWithLocation(location: Partial<TestDevice["location"]>): TestDevice {
  const device = createTestDevice();
  Object.assign(device.location, location);
  return device;
}

/** Opens the form from the Events list, which passes no map centre. */
async function openFormFromEvents(device: TestDevice): Promise<void> {
  await renderApp({ device });
  await openTab("Events");
  await pressControl(/^Report/);
}

async function placePin(lat: number, lng: number): Promise<void> {
  fireEvent(screen.getByLabelText("Map for placing the pin"), "press", { lat, lng });
  await pressControl("Use this position");
}

async function sendAccident(device: TestDevice) {
  await pressControl("Accident", "radio");
  await pressControl("Send report");
  return device.server.events.list()[0];
}

describe("with GPS", () => {
  it("shows the position and its accuracy", async () => {
    await openReportForm();

    expect(screen.getByText("Your position, within 8 m")).toBeOnTheScreen();
  });

  it("asks for the permission the first time", async () => {
    await openFormFromEvents(createDeviceWithLocation({ permission: "undetermined" }));

    expect(screen.getByText("Your position, within 8 m")).toBeOnTheScreen();
  });

  it("takes a more accurate fix of the same spot", async () => {
    const device = createTestDevice();
    device.location.fix = buildFix({ accuracyMetres: 40 });
    await openReportForm({ device });

    act(() => device.location.emitFix(buildFix({ accuracyMetres: 5 })));

    expect(screen.getByText("Your position, within 5 m")).toBeOnTheScreen();
  });

  it("keeps the pin when a new fix arrives after it", async () => {
    const { device } = await openReportForm();
    await pressControl(/Adjust position$/);
    await placePin(41.89, -87.64);

    act(() => device.location.emitFix(buildFix({ accuracyMetres: 3 })));
    const event = await sendAccident(device);

    expect(event?.lat).toBeCloseTo(41.89, 5);
    expect(event?.lng).toBeCloseTo(-87.64, 5);
  });

  it("starts from a point that was long-pressed on the map", async () => {
    const { device } = await renderApp();

    fireEvent(screen.getByLabelText(/^(Traffic map|Map of)/), "longPress", {
      lat: 41.9,
      lng: -87.7,
    });
    await advanceTime();

    expect(await sendAccident(device)).toMatchObject({ lat: 41.9, lng: -87.7 });
  });
});

describe("without a good fix", () => {
  it("shows that it is locating", async () => {
    await openFormFromEvents(createDeviceWithLocation({ fix: null }));

    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
  });

  it.each([
    ["is accurate to 2,000 m", { accuracyMetres: 2_000 }, /^GPS is only accurate to 2(\.0)? km/],
    ["has no accuracy", { accuracyMetres: null }, "GPS is not accurate enough here."],
    ["is 10 minutes old", { timestampMs: NOW_MS - 600_000 }, "No GPS signal here."],
    ["never comes", null, "No GPS signal here."],
  ])("says why it needs a pin when the fix %s", async (_, overrides, reason) => {
    const device = createTestDevice();
    device.location.fix = device.location.lastKnownFix = overrides && buildFix(overrides);
    await openFormFromEvents(device);

    await advanceTime(LOCATING_TIMEOUT_MS);

    expect(screen.getByText("Pin required")).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it("says when the location service is off", async () => {
    const device = createTestDevice();
    jest.spyOn(device.location, "watchPosition").mockRejectedValue(new Error("Location is off"));

    await openFormFromEvents(device);

    expect(screen.getByText("Location is turned off on this phone.")).toBeOnTheScreen();
  });

  it("does not repeat the prompt after Android's first refusal", async () => {
    const device = createDeviceWithLocation({ permission: "undetermined" });
    const prompt = jest.spyOn(device.location, "requestPermission").mockResolvedValue("denied");
    await openFormFromEvents(device);

    act(() => device.setAppState("active"));
    await advanceTime();

    expect(prompt).toHaveBeenCalledTimes(1);
  });

  it("takes an accurate fix that comes after the timeout", async () => {
    const device = createDeviceWithLocation({ fix: null });
    await openFormFromEvents(device);
    await advanceTime(LOCATING_TIMEOUT_MS);

    act(() => device.location.emitFix(buildFix()));

    expect(screen.getByText("Your position, within 8 m")).toBeOnTheScreen();
  });

  it("does not open the pin picker over a user who is typing", async () => {
    await openReportForm({ device: createDeviceWithLocation({ fix: null }) });
    await enterText("Description", "Lorry on the");

    await advanceTime(LOCATING_TIMEOUT_MS);

    expect(screen.queryByRole("button", { name: "Use this position" })).toBeNull();
  });
});

describe("with the permission denied", () => {
  it("sends nothing without a pin", async () => {
    const device = createDeviceWithLocation({ permission: "denied" });
    await openFormFromEvents(device);

    expect(await sendAccident(device)).toBeUndefined();
    expect(screen.getByText("Drop a pin to show where this is.")).toBeOnTheScreen();
  });

  it("says that location access is off", async () => {
    await openFormFromEvents(createDeviceWithLocation({ permission: "denied" }));

    expect(screen.getByText("Location access is off.")).toBeOnTheScreen();
  });

  it("links to the phone's settings", async () => {
    const device = createDeviceWithLocation({ permission: "denied" });
    await openFormFromEvents(device);

    await pressControl("Settings");

    expect(device.dialogs.settingsOpenCount).toBe(1);
  });

  it("locates once the user returns with the permission granted", async () => {
    const device = createDeviceWithLocation({ permission: "denied" });
    await openFormFromEvents(device);

    device.location.permission = "granted";
    act(() => device.setAppState("active"));
    await advanceTime();

    expect(screen.getByText("Your position, within 8 m")).toBeOnTheScreen();
  });

  it("opens the pin picker at the centre of the map", async () => {
    const device = createDeviceWithLocation({ permission: "denied" });
    await openReportForm({ device });

    await pressControl("Use this position");
    const event = await sendAccident(device);

    expect(event?.lat).toBeCloseTo(41.88, 2);
    expect(event?.lng).toBeCloseTo(-87.675, 2);
  });

  it("returns from the pin picker to the form on going back", async () => {
    await openReportForm({ device: createDeviceWithLocation({ permission: "denied" }) });

    await pressControl("Back");

    expect(screen.getByRole("button", { name: "Drop a pin" })).toBeOnTheScreen();
  });
});

describe("a similar event", () => {
  async function openFormNearEvent(lat: number): Promise<void> {
    const device = createTestDevice();
    const createdAt = getTimeMinutesAgo(28);
    device.server.events.put(buildEvent({ lat, lng: -87.645, createdAt, description: "Two cars" }));
    await openReportForm({ device });
  }

  it("is pointed out within 150 m", async () => {
    await openFormNearEvent(41.8858);

    expect(screen.getByText(/^Accident reported (89|90) m away at 14:02$/)).toBeOnTheScreen();
  });

  it("is not pointed out at 170 m", async () => {
    await openFormNearEvent(41.88653);

    expect(screen.queryByText(/^Accident reported/)).toBeNull();
  });

  it("opens from its notice", async () => {
    await openFormNearEvent(41.8858);

    await pressControl("View");

    expect(screen.getByText("Two cars")).toBeOnTheScreen();
  });
});
