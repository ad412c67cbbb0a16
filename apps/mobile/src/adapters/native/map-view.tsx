import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { type LatLng, type MapStyleElement, type Region } from "react-native-maps";

import { getBoundsCentre } from "../../utils/geo";
import type { Bounds, Coordinate, MapMarker, MapViewProps } from "../types";
import { MapFeatures } from "./map-features";
import { useMapGeneration } from "./use-map-generation";

const CAMERA_ANIMATION_MS = 350;
/** Apple Maps reports a press on a marker again as a press on the map, after its double-tap delay. */
const MARKER_PRESS_ECHO_MS = 700;

/** Google's own orange motorways and coloured icons would read as traffic levels and pins. */
const MUTED_GOOGLE_STYLE: MapStyleElement[] = [
  { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
  { featureType: "transit", elementType: "labels", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ saturation: -100 }] },
  { featureType: "landscape", elementType: "geometry", stylers: [{ saturation: -60 }] },
];

function convertToRegion(bounds: Bounds): Region {
  const { lat, lng } = getBoundsCentre(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({ ref, isInteractive, colorScheme, ...props }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const deferredBounds = useRef<Bounds>(null);
  const lastMarkerPressAtMs = useRef(-Infinity);
  const [cameraBounds, setCameraBounds] = useState(props.initialBounds);
  const [readyMapKey, setReadyMapKey] = useState<string | null>(null);

  // Android reads `userInterfaceStyle` only when it creates the map.
  const mapKey = `${useMapGeneration()}-${Platform.OS === "android" ? colorScheme : "any"}`;
  const isReady = readyMapKey === mapKey;

  useImperativeHandle(ref, () => ({
    showBounds(bounds, isAnimated) {
      setCameraBounds(bounds);
      const durationMs = isAnimated ? CAMERA_ANIMATION_MS : 0;
      // A map ignores camera commands until it is ready.
      if (isReady) mapRef.current?.animateToRegion(convertToRegion(bounds), durationMs);
      else if (bounds !== cameraBounds) deferredBounds.current = bounds;
    },
  }));

  function handleReady(): void {
    setReadyMapKey(mapKey);
    if (!deferredBounds.current) return;
    mapRef.current?.animateToRegion(convertToRegion(deferredBounds.current), 0);
    deferredBounds.current = null;
  }

  function handleRegionChange(region: Region): void {
    if (!isReady) return;
    const bounds = convertToBounds(region);
    setCameraBounds(bounds);
    props.onBoundsChange?.(bounds);
  }

  function handleMarkerPress(marker: MapMarker): void {
    lastMarkerPressAtMs.current = performance.now();
    marker.onPress();
  }

  function handlePress(position: LatLng): void {
    if (performance.now() - lastMarkerPressAtMs.current < MARKER_PRESS_ECHO_MS) return;
    props.onPress?.(convertToCoordinate(position));
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: props.backgroundColor, pointerEvents: isInteractive ? "auto" : "none" },
      ]}
    >
      <MapView
        key={mapKey}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={convertToRegion(cameraBounds)}
        mapPadding={{ top: 0, right: 0, bottom: props.bottomInset, left: 0 }}
        userInterfaceStyle={colorScheme}
        mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
        customMapStyle={MUTED_GOOGLE_STYLE}
        showsPointsOfInterests={false}
        showsBuildings={false}
        showsIndoors={false}
        showsCompass={false}
        showsUserLocation={props.userPosition !== null}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={handleReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={(event) => handlePress(event.nativeEvent.coordinate)}
        onLongPress={(event) =>
          props.onLongPress?.(convertToCoordinate(event.nativeEvent.coordinate))
        }
      >
        <MapFeatures
          lines={props.lines}
          markers={props.markers}
          onMarkerPress={handleMarkerPress}
        />
      </MapView>
    </View>
  );
}
