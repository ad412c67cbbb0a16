import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinate } from "../adapters/types";
import { ClusterSheet } from "../components/map/cluster-sheet";
import { MapBottomControls } from "../components/map/map-bottom-controls";
import { MapNotice } from "../components/map/map-notice";
import { MapToolbar } from "../components/map/map-toolbar";
import { PinSummary } from "../components/map/pin-summary";
import { TrafficMap } from "../components/map/traffic-map";
import { usePinMarkers } from "../components/map/use-pin-markers";
import { InlineSheet } from "../components/shared/app-sheet";
import { FLOATING_BUTTON_CLEARANCE } from "../components/shared/floating-button";
import { Screen } from "../components/shared/screen";
import { useConfig } from "../hooks/use-config";
import { useMapCamera } from "../hooks/use-map-camera";
import { NO_PIN_FILTERS, useMapPins } from "../hooks/use-map-pins";
import { useMapPosition } from "../hooks/use-map-position";
import { usePinSelection } from "../hooks/use-pin-selection";
import { usePermission } from "../hooks/use-session";
import type { TabScreenProps } from "../navigation/types";
import { spacing } from "../theme";
import { getBoundsCentre } from "../utils/geo";
import { playHaptic } from "../utils/haptics";
import { getExpansionBounds, type MapPin } from "../utils/map/pin-clusters";

export function MapScreen({ navigation }: TabScreenProps<"Map">) {
  const { mapRegion } = useConfig();
  const canReport = usePermission("events:write");
  const [filters, setFilters] = useState(NO_PIN_FILTERS);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [listedPins, setListedPins] = useState<MapPin[]>([]);

  const { mapRef, camera, setViewport } = useMapCamera();
  const { allPins, filteredPins, status } = useMapPins(filters);
  const { selectedPin, selectPin, clearSelection } = usePinSelection(allPins, camera);
  const { position, isLocationBlocked, showMyPosition } = useMapPosition(camera, !!selectedPin);

  const openCluster = useCallback(
    (pins: MapPin[]) => {
      clearSelection();
      const bounds = getExpansionBounds(pins);
      if (bounds) camera?.showBounds(bounds);
      else setListedPins(pins);
    },
    [camera, clearSelection],
  );
  const markers = usePinMarkers({
    pins: filteredPins,
    selectedPin,
    viewport: camera?.viewport,
    onPinPress: selectPin,
    onClusterPress: openCluster,
  });

  function closeOverlays(): void {
    clearSelection();
    setIsLegendOpen(false);
  }

  function reportHere(): void {
    const mapCentre = getBoundsCentre(camera?.viewport.bounds ?? mapRegion);
    closeOverlays();
    navigation.navigate("Compose", { target: { type: "event" }, mapCentre });
  }

  function reportAt(pin: Coordinate): void {
    playHaptic("impact");
    closeOverlays();
    navigation.navigate("Compose", { target: { type: "event" }, pin });
  }

  return (
    <Screen title="Map">
      <View style={styles.content}>
        <TrafficMap
          ref={mapRef}
          initialBounds={mapRegion}
          accessibilityLabel="Traffic map"
          markers={markers}
          userPosition={position}
          bottomInset={FLOATING_BUTTON_CLEARANCE}
          onViewportChange={setViewport}
          onPress={closeOverlays}
          onLongPress={canReport ? reportAt : undefined}
        />
        <View style={styles.overlay}>
          <MapToolbar
            filters={filters}
            onFiltersChange={setFilters}
            isLocationBlocked={isLocationBlocked}
            onLocatePress={showMyPosition}
          />
          <MapNotice
            pinStatus={status}
            hasNoMatch={allPins.length > 0 && filteredPins.length === 0}
            onClearFilters={() => setFilters(NO_PIN_FILTERS)}
          />
          {!selectedPin && (
            <MapBottomControls
              isLegendOpen={isLegendOpen}
              onLegendPress={() => setIsLegendOpen(!isLegendOpen)}
              onReportPress={reportHere}
            />
          )}
        </View>
        {selectedPin && (
          <InlineSheet isOpen onClose={clearSelection} accessibilityLabel="Event summary">
            <PinSummary pin={selectedPin} userPosition={position} onClose={clearSelection} />
          </InlineSheet>
        )}
        <ClusterSheet pins={listedPins} onSelect={selectPin} onClose={() => setListedPins([])} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: "absolute", inset: 0, gap: spacing.sm, pointerEvents: "box-none" },
});
