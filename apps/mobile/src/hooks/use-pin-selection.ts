import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";

import type { TabScreenProps } from "../navigation/types";
import type { MapPin } from "../utils/map/pin-clusters";
import type { MapCamera } from "./use-map-camera";

const FOCUS_RADIUS_METRES = 600;

interface PinSelection {
  selectedPin: MapPin | undefined;
  selectPin: (pin: MapPin) => void;
  clearSelection: () => void;
}

/**
 * The selection is the Map route's `focusEventId`, so another screen can select a pin too. Such a
 * pin can be anywhere, so the camera zooms in on it; a pressed pin only pans into view.
 */
export function usePinSelection(pins: MapPin[], camera: MapCamera | null): PinSelection {
  const navigation = useNavigation<TabScreenProps<"Map">["navigation"]>();
  const focusEventId = useRoute<TabScreenProps<"Map">["route"]>().params?.focusEventId;
  const selectedPin = pins.find(({ id }) => id === focusEventId);
  const revealedPinId = useRef<string>(undefined);

  const revealSelectedPin = useEffectEvent(() => {
    if (!camera || selectedPin?.id === revealedPinId.current) return;
    revealedPinId.current = selectedPin?.id;
    if (selectedPin) camera.revealPin(selectedPin, FOCUS_RADIUS_METRES);
  });
  const hasCamera = camera !== null;
  useEffect(() => revealSelectedPin(), [selectedPin?.id, hasCamera]);

  const selectPin = useCallback(
    (pin: MapPin) => {
      revealedPinId.current = pin.id;
      navigation.setParams({ focusEventId: pin.id });
      camera?.revealPin(pin);
    },
    [navigation, camera],
  );
  const clearSelection = useCallback(
    () => navigation.setParams({ focusEventId: undefined }),
    [navigation],
  );

  return { selectedPin, selectPin, clearSelection };
}
