import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { AppState, Platform, Text } from "react-native";

import { NativeMapView } from "../map-view";

const mockAnimateToRegion = jest.fn();
const mockOnMapMount = jest.fn();
const mockOnLineRender = jest.fn();

jest.mock("react-native-maps", () => {
  const { useEffect, useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      useEffect(() => void mockOnMapMount(), []);
      return <View {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => {
      mockOnLineRender();
      return <View testID="line" {...props} />;
    },
  };
});

const IS_ANDROID = Platform.OS === "android";
const BOUNDS = { west: 1, south: 40, east: 3, north: 44 };
const REGION = { latitude: 42, longitude: 2, latitudeDelta: 4, longitudeDelta: 2 };
const OTHER_BOUNDS = { west: 5, south: 10, east: 7, north: 12 };
const OTHER_REGION = { latitude: 11, longitude: 6, latitudeDelta: 2, longitudeDelta: 2 };
const PRESS_EVENT = { nativeEvent: { coordinate: { latitude: 41, longitude: 2 } } };
const LINE = {
  id: "line",
  points: [
    [2, 41],
    [3, 42],
  ],
  color: "green",
  width: 3,
  layer: 1,
};

function buildMarker(overrides) {
  const view = <Text>Pin</Text>;
  const coordinate = { lat: 41, lng: 2 };
  return {
    id: "pin",
    coordinate,
    view,
    size: 48,
    accessibilityLabel: "Accident",
    onPress: jest.fn(),
    ...overrides,
  };
}

function getMap() {
  return screen.getByLabelText("Traffic map");
}

function renderMap(initialProps = {}) {
  const listeners = {};
  const navigation = {
    isFocused: () => true,
    addListener: (type, listener) => {
      listeners[type] = listener;
      return () => undefined;
    },
  };
  const buildMap = (props) => (
    <NavigationContext value={navigation}>
      <NativeMapView
        initialBounds={BOUNDS}
        lines={[]}
        markers={[]}
        userPosition={null}
        colorScheme="light"
        backgroundColor="white"
        isInteractive
        bottomInset={72}
        accessibilityLabel="Traffic map"
        {...initialProps}
        {...props}
      />
    </NavigationContext>
  );
  render(buildMap());
  return {
    updateProps: (props) => screen.rerender(buildMap(props)),
    emitNavigationEvent: (type) => act(() => listeners[type]?.()),
  };
}

function renderReadyMap(props) {
  const controls = renderMap(props);
  fireEvent(getMap(), "mapReady");
  return controls;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove: () => undefined });
});

describe("basemap", () => {
  it("is muted, without points of interest or the directions toolbar", () => {
    renderMap();

    expect(getMap().props).toMatchObject({
      mapType: IS_ANDROID ? "standard" : "mutedStandard",
      showsPointsOfInterests: false,
      toolbarEnabled: false,
    });
  });

  it("keeps the legal label above the controls", () => {
    renderMap();

    expect(getMap()).toHaveProp("mapPadding", { top: 0, right: 0, bottom: 72, left: 0 });
  });

  it("takes no gesture when it is not interactive", () => {
    renderMap({ isInteractive: false });

    expect(getMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });

  it("shows the platform's position dot once there is a position", () => {
    renderMap({ userPosition: { lat: 41, lng: 2 } });

    expect(getMap()).toHaveProp("showsUserLocation", true);
  });
});

describe("camera", () => {
  it("reports the region as bounds", () => {
    const onBoundsChange = jest.fn();
    renderReadyMap({ onBoundsChange });

    fireEvent(getMap(), "regionChangeComplete", OTHER_REGION);

    expect(onBoundsChange).toHaveBeenCalledWith(OTHER_BOUNDS);
  });

  it("animates to requested bounds", () => {
    const ref = createRef();
    renderReadyMap({ ref, initialBounds: OTHER_BOUNDS });

    act(() => ref.current.showBounds(BOUNDS, true));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(REGION, 350);
  });

  it("applies bounds requested before the map is ready once it is", () => {
    const ref = createRef();
    renderMap({ ref });
    act(() => ref.current.showBounds(OTHER_BOUNDS, true));

    fireEvent(getMap(), "mapReady");

    expect(mockAnimateToRegion.mock.calls).toEqual([[OTHER_REGION, 0]]);
  });
});

describe("remounting, which only Android needs", () => {
  const expectedMountCount = IS_ANDROID ? 2 : 1;

  it("happens when the colour scheme changes", () => {
    const { updateProps } = renderReadyMap();

    updateProps({ colorScheme: "dark" });

    expect(mockOnMapMount).toHaveBeenCalledTimes(expectedMountCount);
    expect(getMap()).toHaveProp("userInterfaceStyle", "dark");
  });

  it("happens when the screen is focused again", () => {
    const { emitNavigationEvent } = renderReadyMap();

    for (const type of ["focus", "blur", "focus"]) emitNavigationEvent(type);

    expect(mockOnMapMount).toHaveBeenCalledTimes(expectedMountCount);
  });

  it("happens when the app returns to the foreground", () => {
    renderReadyMap();
    const listener = AppState.addEventListener.mock.calls[0]?.[1];

    for (const state of ["background", "active"]) act(() => listener?.(state));

    expect(mockOnMapMount).toHaveBeenCalledTimes(expectedMountCount);
  });

  it("keeps the camera where the user left it", () => {
    const { updateProps } = renderReadyMap();
    fireEvent(getMap(), "regionChangeComplete", OTHER_REGION);

    updateProps({ colorScheme: "dark" });

    expect(getMap()).toHaveProp("initialRegion", OTHER_REGION);
  });
});

describe("lines", () => {
  it("draws a line with its points, colour and width", () => {
    renderMap({ lines: [LINE] });

    expect(screen.getByTestId("line").props).toMatchObject({
      coordinates: [
        { latitude: 41, longitude: 2 },
        { latitude: 42, longitude: 3 },
      ],
      strokeColor: "green",
      strokeWidth: 3,
    });
  });

  it("renders only the new line when the others keep their ids", () => {
    const { updateProps } = renderMap({ lines: [LINE] });
    mockOnLineRender.mockClear();

    updateProps({ lines: [{ ...LINE }, { ...LINE, id: "new" }] });

    expect(mockOnLineRender).toHaveBeenCalledTimes(1);
  });
});

describe("markers", () => {
  it("centres a marker on its coordinate", () => {
    renderMap({ markers: [buildMarker()] });

    expect(screen.getByTestId("marker").props).toMatchObject({
      coordinate: { latitude: 41, longitude: 2 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it("stops tracking a marker's view after its first draw", () => {
    renderMap({ markers: [buildMarker()] });

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByTestId("marker")).toHaveProp("tracksViewChanges", false);
  });

  it("exposes a marker as a labelled button", () => {
    const onPress = jest.fn();
    renderMap({ markers: [buildMarker({ onPress })] });

    fireEvent.press(screen.getByRole("button", { name: "Accident" }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe("presses", () => {
  it.each([
    ["press", "onPress"],
    ["longPress", "onLongPress"],
  ])("reports a %s with its coordinate", (eventName, propName) => {
    const handler = jest.fn();
    renderMap({ [propName]: handler });

    fireEvent(getMap(), eventName, PRESS_EVENT);

    expect(handler).toHaveBeenCalledWith({ lat: 41, lng: 2 });
  });

  it("ignores the map press that follows a marker press", () => {
    const onPress = jest.fn();
    renderMap({ onPress, markers: [buildMarker()] });
    fireEvent.press(screen.getByTestId("marker"));

    act(() => jest.advanceTimersByTime(350));
    fireEvent(getMap(), "press", PRESS_EVENT);

    expect(onPress).not.toHaveBeenCalled();
  });
});
