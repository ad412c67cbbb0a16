import L from "leaflet";
import { useEffect, useEffectEvent, useState, type MouseEvent } from "react";
import { createPortal } from "react-dom";

import type { Coordinate, MapLine, MapMarker } from "@gantry/mobile/src/adapters/types";

const POSITION_COLOR = "#2563EB";
const BUTTON_STYLE = {
  display: "block",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
};

export function LeafletLines({ map, lines }: { map: L.Map; lines: readonly MapLine[] }) {
  useEffect(() => {
    const polylines = lines.map((line) =>
      L.polyline(
        line.points.map(([lng, lat]) => ({ lat, lng })),
        {
          color: line.color,
          weight: line.width,
          // Simplifying each pass of a retraced line differently would draw it twice.
          smoothFactor: 0,
          interactive: false,
        },
      ),
    );
    const group = L.layerGroup(polylines).addTo(map);
    return () => void group.remove();
  }, [map, lines]);

  return null;
}

export function LeafletMarker({ map, marker }: { map: L.Map; marker: MapMarker }) {
  const [element] = useState(() => document.createElement("div"));
  const { lat, lng } = marker.coordinate;
  const { size } = marker;
  const handlePress = useEffectEvent(() => marker.onPress());

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: "", iconSize: [size, size] });
    const layer = L.marker([lat, lng], { icon, keyboard: false }).addTo(map);
    layer.on("click", () => handlePress());
    return () => void layer.remove();
  }, [map, element, lat, lng, size]);

  // Leaflet takes pointer clicks, since it ignores the one that ends a drag. It would also ignore a
  // keyboard's click after a drag.
  function handleKeyboardClick(event: MouseEvent): void {
    if (event.detail !== 0) return;
    event.stopPropagation();
    marker.onPress();
  }

  return createPortal(
    <button
      type="button"
      aria-label={marker.accessibilityLabel}
      style={BUTTON_STYLE}
      onClick={handleKeyboardClick}
    >
      {marker.view}
    </button>,
    element,
  );
}

export function LeafletPositionDot({ map, position }: { map: L.Map; position: Coordinate }) {
  const { lat, lng } = position;

  useEffect(() => {
    const element = document.createElement("div");
    element.role = "img";
    element.ariaLabel = "Your position";
    element.style.cssText = `width: 14px; height: 14px; border: 3px solid white; border-radius: 50%;
      box-sizing: content-box; background: ${POSITION_COLOR};
      box-shadow: 0 1px 4px #0006, 0 0 0 12px ${POSITION_COLOR}2E`;
    const layer = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: "", iconSize: [20, 20] }),
      zIndexOffset: -1000,
      interactive: false,
      keyboard: false,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lng]);

  return null;
}
