import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildCrisis, buildEvent, buildUser } from "../../../test/factories";
import { openTab, pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice } from "../../../test/test-device";

const ACCIDENT = { id: "accident", description: "Two lanes blocked", lat: 41.88, lng: -87.63 };
const ROADWORKS = {
  kind: "measure",
  category: "roadworks",
  title: "Roadworks",
  status: "inProgress",
  lat: 41.9,
  lng: -87.66,
};
const ACCIDENT_PIN = "Accident, Kennedy Expy, Confirmed";
const ROADWORKS_PIN = "Roadworks, Kennedy Expy, In progress";

function renderMapWith(...events) {
  const device = createTestDevice();
  device.server.events.put(...events.map((event) => buildEvent(event)));
  return renderApp({ device });
}

function getMap() {
  return screen.getByLabelText("Traffic map");
}

function getMarkerLabels() {
  const markers = screen.queryAllByRole("button", { name: /, Kennedy Expy, |^Group of/ });
  return markers.map((marker) => marker.props.accessibilityLabel).sort();
}

async function chooseFilter(chipName, optionName) {
  await pressControl(chipName);
  await pressControl(optionName, "radio");
}

afterEach(() => jest.restoreAllMocks());

describe("pins", () => {
  it("shows a pin for each open event", async () => {
    await renderMapWith(ACCIDENT, ROADWORKS);

    expect(getMarkerLabels()).toEqual([ACCIDENT_PIN, ROADWORKS_PIN]);
  });

  it("says when the events could not be loaded", async () => {
    const device = createTestDevice();
    device.server.refuse("GET /map/events", 503, "service_unavailable");

    await renderApp({ device });

    expect(screen.getByText("Events could not be loaded")).toBeOnTheScreen();
  });

  it("shows an unsent report as a pending pin where the map was long-pressed", async () => {
    const { device } = await renderApp();
    act(() => device.network.setConnected(false));
    fireEvent(getMap(), "longPress", { lat: 41.89, lng: -87.65 });
    await advanceTime();

    await pressControl("Debris", "radio");
    await pressControl("Send report");

    expect(
      screen.getByRole("button", { name: "Debris, 41.8900, -87.6500, Pending" }),
    ).toBeOnTheScreen();
  });
});

describe("filters", () => {
  it("keeps the pins of one type", async () => {
    await renderMapWith(ACCIDENT, ROADWORKS);

    await chooseFilter("Event type: All types", "Measures");

    expect(getMarkerLabels()).toEqual([ROADWORKS_PIN]);
  });

  it("keeps the pins of one status", async () => {
    await renderMapWith(ACCIDENT, ROADWORKS);

    await chooseFilter("Status: Any status", "Confirmed");

    expect(getMarkerLabels()).toEqual([ACCIDENT_PIN]);
  });

  it("offers to clear filters that match nothing", async () => {
    await renderMapWith(ACCIDENT);
    await chooseFilter("Status: Any status", "Reported");

    await pressControl("Clear filters");

    expect(getMarkerLabels()).toEqual([ACCIDENT_PIN]);
  });
});

describe("clusters", () => {
  it("groups pins that would overlap", async () => {
    await renderMapWith(ACCIDENT, { ...ROADWORKS, lat: 41.881, lng: -87.631 });

    expect(getMarkerLabels()).toEqual(["Group of 2 events"]);
  });

  it("zooms in on a pressed group until its pins are apart", async () => {
    await renderMapWith(ACCIDENT, { ...ROADWORKS, lat: 41.881, lng: -87.631 });

    await pressControl("Group of 2 events");

    expect(getMarkerLabels()).toEqual([ACCIDENT_PIN, ROADWORKS_PIN]);
  });

  it("reaches one of two events at the same point through a list", async () => {
    await renderMapWith(ACCIDENT, { ...ROADWORKS, lat: 41.88, lng: -87.63 });

    await pressControl("Group of 2 events");
    await pressControl(ROADWORKS_PIN);

    expect(screen.getByRole("heading", { name: "Roadworks" })).toBeOnTheScreen();
  });
});

describe("summary", () => {
  it("says here for an event at the user's position", async () => {
    await renderMapWith({ ...ACCIDENT, lat: 41.885, lng: -87.645 });

    await pressControl(ACCIDENT_PIN);

    expect(screen.getByText("Kennedy Expy · here")).toBeOnTheScreen();
  });

  it("gives the pressed event's location, distance and description", async () => {
    await renderMapWith(ACCIDENT);

    await pressControl(ACCIDENT_PIN);

    expect(screen.getByLabelText("Event summary")).toHaveTextContent(
      /Kennedy Expy · 1.4 km away.*Two lanes blocked/,
    );
  });

  it("leads to the event's detail", async () => {
    await renderMapWith(ACCIDENT);
    await pressControl(ACCIDENT_PIN);

    await pressControl("View details");

    expect(screen.getByRole("button", { name: "Add comment" })).toBeOnTheScreen();
  });

  it("closes on a press on the map", async () => {
    await renderMapWith(ACCIDENT);
    await pressControl(ACCIDENT_PIN);

    fireEvent(getMap(), "press", { lat: 41.9, lng: -87.7 });

    expect(screen.queryByLabelText("Event summary")).not.toBeOnTheScreen();
  });

  it("leaves Android's back button to the detail screen while that is on top", async () => {
    const backHandlers = [];
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
      backHandlers.push(handler);
      return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
    });
    await renderMapWith(ACCIDENT);
    await pressControl(ACCIDENT_PIN);
    await pressControl("View details");

    await act(async () => backHandlers.at(-1)());

    expect(screen.getByLabelText("Event summary")).toBeOnTheScreen();
  });

  it("closes when the centre closes the event", async () => {
    const { device } = await renderMapWith(ACCIDENT);
    await pressControl(ACCIDENT_PIN);

    device.server.events.put(buildEvent({ ...ACCIDENT, status: "closed" }));
    await advanceTime(1_000);

    expect(screen.queryByLabelText("Event summary")).not.toBeOnTheScreen();
  });

  it("opens, with the camera on the event, from the event's detail", async () => {
    await renderMapWith(ACCIDENT);
    await openTab("Events");
    await pressControl(/Accident/);

    await pressControl(/map/i);

    expect(screen.getByLabelText("Event summary")).toBeOnTheScreen();
    expect(getMap()).toHaveAccessibilityValue({ text: "41.8787, -87.6300" });
  });
});

describe("external user", () => {
  async function renderAsExternal() {
    const device = createTestDevice();
    device.server.crises.put(buildCrisis());
    device.server.events.put(buildEvent(ACCIDENT));
    await renderApp({ device, user: buildUser("external") });
  }

  it("gets a summary without the description or a way to the detail", async () => {
    await renderAsExternal();

    await pressControl(ACCIDENT_PIN);

    expect(screen.getByLabelText("Event summary")).not.toHaveTextContent(/Two lanes|View details/);
  });

  it("has no Report here button", async () => {
    await renderAsExternal();

    expect(getMap()).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Report here" })).not.toBeOnTheScreen();
  });

  it("cannot report with a long press", async () => {
    await renderAsExternal();

    fireEvent(getMap(), "longPress", { lat: 41.89, lng: -87.65 });
    await advanceTime();

    expect(screen.queryByText("New event")).not.toBeOnTheScreen();
  });
});
