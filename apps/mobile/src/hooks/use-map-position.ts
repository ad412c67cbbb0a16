import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import type { Coordinate, SettingsPage } from "../adapters/types";
import { showToast } from "../components/shared/toast";
import { APP_NAME } from "../constants/brand";
import {
  expandBounds,
  getBoundsAround,
  getBoundsCentre,
  getDistanceMetres,
  isInsideBounds,
} from "../utils/geo";
import { useConfig } from "./use-config";
import type { MapCamera } from "./use-map-camera";
import { usePosition } from "./use-position";
import { useAdapters } from "./use-services";

const DISTRICT_RADIUS_METRES = 3000;
const STREET_RADIUS_METRES = 600;
/** Staff just outside the region, on its approach roads, still count as inside. */
const REGION_MARGIN_FRACTION = 0.1;
/** A camera this close to the region's centre has not been moved by the user. */
const UNMOVED_CAMERA_METRES = 200;

interface MapPosition {
  position: Coordinate | null;
  isLocationBlocked: boolean;
  showMyPosition: () => Promise<void>;
}

/** Centres the map on the first fix inside the region, and afterwards on request. */
export function useMapPosition(camera: MapCamera | null, hasSelection: boolean): MapPosition {
  const { dialogs } = useAdapters();
  const { mapRegion } = useConfig();
  const { permission, fix, isUnavailable, requestPermission } = usePosition({
    isEnabled: useIsFocused(),
  });
  const isFixRequested = useRef(false);

  function isInRegion(position: Coordinate): boolean {
    return isInsideBounds(position, expandBounds(mapRegion, REGION_MARGIN_FRACTION));
  }

  function showRequestedFix(position: Coordinate): void {
    if (isInRegion(position)) {
      camera?.showBounds(getBoundsAround(position, STREET_RADIUS_METRES));
    } else {
      camera?.showBounds(mapRegion);
      showToast({ message: "You are outside the supervised area" });
    }
  }

  const handleFirstFix = useEffectEvent(() => {
    if (!fix || !camera) return;
    if (isFixRequested.current) {
      isFixRequested.current = false;
      return showRequestedFix(fix);
    }
    const centre = getBoundsCentre(camera.viewport.bounds);
    const isUnmoved = getDistanceMetres(centre, getBoundsCentre(mapRegion)) < UNMOVED_CAMERA_METRES;
    if (isUnmoved && !hasSelection && isInRegion(fix)) {
      camera.showBounds(getBoundsAround(fix, DISTRICT_RADIUS_METRES));
    }
  });
  const canCentre = fix !== null && camera !== null;
  useEffect(() => handleFirstFix(), [canCentre]);

  async function offerSettings(page: SettingsPage, title: string, message: string): Promise<void> {
    camera?.showBounds(mapRegion);
    const request = { title, message, confirmLabel: "Open Settings", cancelLabel: "Not now" };
    if (await dialogs.requestConfirmation(request)) await dialogs.openSystemSettings(page);
  }

  async function showMyPosition(): Promise<void> {
    if (fix) return showRequestedFix(fix);
    if (permission === "denied") {
      return offerSettings(
        "app",
        `${APP_NAME} cannot use your location`,
        "Allow location in Settings to see where you are on the map.",
      );
    }
    if (isUnavailable) {
      return offerSettings(
        "location",
        "Location is turned off",
        "Turn on your phone’s location to see where you are on the map.",
      );
    }
    isFixRequested.current = true;
    if (permission === "granted") showToast({ message: "Finding your position…" });
    else await requestPermission();
  }

  return {
    position: fix,
    isLocationBlocked: permission === "denied" || isUnavailable,
    showMyPosition,
  };
}
