import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Bounds, Coordinate, MapViewHandle } from "../../adapters/types";
import type { EventKind } from "../../api/types";
import { useConfig } from "../../hooks/use-config";
import type { GpsState } from "../../hooks/use-report-position";
import { spacing } from "../../theme";
import {
  formatCoordinate,
  getBoundsAround,
  getBoundsCentre,
  isInsideBounds,
} from "../../utils/geo";
import { TrafficMap } from "../map/traffic-map";
import { AppText } from "../shared/app-text";
import { BottomBar } from "../shared/bottom-bar";
import { Button } from "../shared/button";
import { IconButton } from "../shared/icon-button";
import { CentrePin } from "./centre-pin";
import { GpsProblemNotice } from "./gps-problem-notice";

const STREET_RADIUS_METRES = 200;
const DISTRICT_RADIUS_METRES = 700;

interface PinPickerProps {
  /** The report's current position, if it has one. */
  position: Coordinate | null;
  /** Where the user was looking on the Map screen. */
  mapCentre: Coordinate | undefined;
  kind: EventKind;
  category: string | null;
  gps: GpsState;
  onConfirm: (pin: Coordinate) => void;
}

/** The pin stays in the centre and the map moves under it, so the thumb never hides the spot. */
export function PinPicker({
  position,
  mapCentre,
  kind,
  category,
  gps,
  onConfirm,
}: PinPickerProps): ReactElement {
  const { mapRegion } = useConfig();
  const { fix } = gps;
  const map = useRef<MapViewHandle>(null);
  const [initialBounds] = useState<Bounds>(() => {
    if (position) return getBoundsAround(position, STREET_RADIUS_METRES);
    const centre = mapCentre ?? fix;
    return centre ? getBoundsAround(centre, DISTRICT_RADIUS_METRES) : mapRegion;
  });
  const [pin, setPin] = useState(() => getBoundsCentre(initialBounds));

  function movePin(coordinate: Coordinate): void {
    setPin({ lat: coordinate.lat, lng: coordinate.lng });
    map.current?.showBounds(getBoundsAround(coordinate, STREET_RADIUS_METRES), true);
  }

  return (
    <View style={styles.fill}>
      {!position && <GpsProblemNotice gps={gps} />}
      <View style={styles.fill}>
        <TrafficMap
          ref={map}
          initialBounds={initialBounds}
          accessibilityLabel="Map for placing the pin"
          onViewportChange={({ bounds }) => setPin(getBoundsCentre(bounds))}
          userPosition={fix}
          onPress={movePin}
        />
        <CentrePin kind={kind} category={category ?? undefined} />
        {fix && (
          <IconButton
            icon="my-location"
            label="Move the pin to my position"
            variant="floating"
            onPress={() => movePin(fix)}
            style={styles.locateButton}
          />
        )}
      </View>
      <BottomBar>
        <View style={styles.caption}>
          <AppText variant="bodyStrong">Move the map to place the pin</AppText>
          <AppText
            variant="caption"
            color={isInsideBounds(pin, mapRegion) ? "textSecondary" : "amber"}
          >
            {formatCoordinate(pin)}
            {!isInsideBounds(pin, mapRegion) && " · Outside the supervised area"}
          </AppText>
        </View>
        <Button label="Use this position" icon="check" onPress={() => onConfirm(pin)} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locateButton: { position: "absolute", right: spacing.lg, top: spacing.md },
  caption: { gap: 2, marginBottom: spacing.xs },
});
