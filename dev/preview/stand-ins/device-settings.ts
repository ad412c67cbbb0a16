import type { Coordinate } from "@gantry/mobile/src/adapters/types";

const STORAGE_KEY = "gantry.preview.device";

export type PermissionSetting = "granted" | "denied";

/** What a real phone's sensors and settings would report. The panel and the tests write it. */
export interface DeviceSettings {
  position: (Coordinate & { accuracyMetres: number | null }) | null;
  locationPermission: PermissionSetting;
  cameraPermission: PermissionSetting;
  libraryPermission: PermissionSetting;
}

export const DEFAULT_POSITION = { lat: 41.8887, lng: -87.6476, accuracyMetres: 8 };

const DEFAULT_SETTINGS: DeviceSettings = {
  position: DEFAULT_POSITION,
  locationPermission: "granted",
  cameraPermission: "granted",
  libraryPermission: "granted",
};

export function readDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") };
}

export function writeDeviceSettings(settings: DeviceSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
