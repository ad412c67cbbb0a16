import * as Location from "expo-location";

import type { LocationProvider, PositionFix } from "../types";
import { toPermissionState } from "./permission-state";

const FIX_INTERVAL_MS = 2_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
  // Android's dialog pauses the app, and each return to the foreground starts a new watch, so
  // declining the dialog would open it again without end.
  mayShowUserSettingsDialog: false,
};

function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS marks an invalid fix with a negative accuracy.
    accuracyMetres: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
    timestampMs: timestamp,
  };
}

export const nativeLocation: LocationProvider = {
  async getPermission() {
    return toPermissionState(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    return response.granted ? "granted" : "denied";
  },
  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toPositionFix(location);
  },
  async watchPosition(onFix) {
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error("The phone's location service is disabled.");
    }
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      onFix(toPositionFix(location)),
    );
    return () => subscription.remove();
  },
};
