import "./leaflet-layout.css";

import L from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import type { Bounds, MapViewProps } from "@gantry/mobile/src/adapters/types";

import { addBasemap, loadBasemap } from "./basemap-layer";
import { LeafletLines, LeafletMarker, LeafletPositionDot } from "./map-features";
import { listenForPresses } from "./press-events";

const CAMERA_ANIMATION_SEC = 0.35;
const SYSTEM_FONT = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, sans-serif";

function fitMap(map: L.Map, bounds: Bounds, bottomInset: number, isAnimated: boolean): void {
  const corners = L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]);
  const options: L.FitBoundsOptions = { paddingBottomRight: [0, bottomInset] };
  if (isAnimated) map.flyToBounds(corners, { ...options, duration: CAMERA_ANIMATION_SEC });
  else map.fitBounds(corners, { ...options, animate: false });
}

function getUncoveredBounds(map: L.Map, bottomInset: number): Bounds {
  const northWest = map.containerPointToLatLng([0, 0]);
  const southEast = map.containerPointToLatLng(map.getSize().subtract([0, bottomInset]));
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** The preview's stand-in for the phone's map. It requests no tiles. */
export function PreviewMapView({ ref, colorScheme, backgroundColor, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const requestedBounds = useRef(props.initialBounds);
  const [map, setMap] = useState<L.Map | null>(null);

  useImperativeHandle(ref, () => ({
    showBounds(bounds, isAnimated) {
      requestedBounds.current = bounds;
      if (map) fitMap(map, bounds, props.bottomInset, isAnimated);
    },
  }));

  const handlePress = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPress?.({ lat, lng }));
  const handleLongPress = useEffectEvent(({ lat, lng }: L.LatLng) =>
    props.onLongPress?.({ lat, lng }),
  );
  const reportBounds = useEffectEvent((movedMap: L.Map) =>
    props.onBoundsChange?.(getUncoveredBounds(movedMap, props.bottomInset)),
  );
  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = L.map(container, {
      renderer: L.canvas({ padding: 0.5 }),
      keyboard: props.isInteractive,
      minZoom: 3,
      maxZoom: 19,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      // Leaflet's timer for the end of this animation throws if the map is removed meanwhile.
      zoomAnimation: false,
    });
    newMap.on("moveend", () => reportBounds(newMap));
    fitMap(newMap, requestedBounds.current, props.bottomInset, false);
    return newMap;
  });

  useEffect(() => {
    const container = containerRef.current!;
    let createdMap: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      // The map of a hidden screen has no size, and could not fit any bounds.
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      createdMap?.invalidateSize();
      createdMap ??= createMap(container);
      setMap(createdMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      // The effects below remove their layers first, so that no redraw outlives the map's canvas.
      queueMicrotask(() => createdMap?.remove());
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    return listenForPresses(map, {
      onPress: (position) => handlePress(position),
      onLongPress: (position) => handleLongPress(position),
    });
  }, [map]);

  useEffect(() => {
    if (!map) return;
    let isCancelled = false;
    let removeBasemap: (() => void) | undefined;
    void loadBasemap().then((basemap) => {
      if (!basemap || isCancelled) return;
      removeBasemap = addBasemap(map, basemap, colorScheme, backgroundColor);
    });
    return () => {
      isCancelled = true;
      removeBasemap?.();
    };
  }, [map, colorScheme, backgroundColor]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      inert={!props.isInteractive}
      style={{
        position: "absolute",
        inset: 0,
        isolation: "isolate",
        outlineOffset: -2,
        background: backgroundColor,
        fontFamily: SYSTEM_FONT,
      }}
    >
      {map && <LeafletLines map={map} lines={props.lines} />}
      {map && props.userPosition && <LeafletPositionDot map={map} position={props.userPosition} />}
      {map &&
        props.markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
