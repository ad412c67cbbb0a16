import type { LocationProvider, PositionFix } from "@gantry/mobile/src/adapters/types";

import { readDeviceSettings } from "./device-settings";

const FIX_INTERVAL_MS = 2_000;

function readFix(): PositionFix | null {
  const { position } = readDeviceSettings();
  return position && { ...position, timestampMs: Date.now() };
}

export const previewLocation: LocationProvider = {
  getPermission: async () => readDeviceSettings().locationPermission,
  requestPermission: async () => readDeviceSettings().locationPermission,
  getLastKnownFix: async () => readFix(),
  async watchPosition(onFix) {
    const reportFix = (): void => {
      const fix = readFix();
      if (fix) {
        onFix(fix);
      }
    };
    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
