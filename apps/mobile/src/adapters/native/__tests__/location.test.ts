import * as Location from "expo-location";

import { nativeLocation } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it.each([
  [8, 8],
  [null, null],
  [-1, null],
])("reports an accuracy of %s as %s", async (accuracy, accuracyMetres) => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 41.9, longitude: -87.6, accuracy },
    timestamp: 1_000,
  });

  expect(await nativeLocation.getLastKnownFix()).toEqual({
    lat: 41.9,
    lng: -87.6,
    accuracyMetres,
    timestampMs: 1_000,
  });
});

it("stops the GPS when unsubscribed", async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = await nativeLocation.watchPosition(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it("rejects a watch while the location service is disabled", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(nativeLocation.watchPosition(jest.fn())).rejects.toThrow("disabled");
});

it("does not open Android's location settings dialog", async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(Location.watchPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
    expect.any(Function),
  );
});
